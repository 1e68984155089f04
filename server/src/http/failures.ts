import { type ServerErrorCode } from '@tithe/ledger/protocol';
import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { type Socket } from 'node:net';
import { ApiError, STATUS } from '../api-error';

function codeOf(error: FastifyError | ApiError): ServerErrorCode {
  if (error instanceof ApiError) return error.code;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return 'too_large';
  if (statusCode === 404) return 'not_found';
  return statusCode < 500 ? 'bad_request' : 'server_error';
}

/** Whatever went wrong, the caller gets a stable code and nothing more. */
export function answerFailure(
  err: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const code = codeOf(err);
  if (code === 'server_error') request.log.error({ err }, 'request failed');
  else if (err.cause) request.log.warn({ err }, 'request refused');
  if (STATUS[code] === 401) reply.header('www-authenticate', 'Bearer');
  // Set for a streamed answer that failed before its first byte.
  reply.removeHeader('content-encoding');
  reply.code(STATUS[code]).header('cache-control', 'no-store').type('application/json');
  reply.send({ code });
}

/** For bytes that are not HTTP, or headers past Node's limit. */
export function answerUnreadable(error: { code?: string }, socket: Socket): void {
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'bad_request';
  const body = JSON.stringify({ code });
  const head = [
    `HTTP/1.1 ${STATUS[code]} ${STATUS_CODES[STATUS[code]]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Cache-Control: no-store',
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroySoon();
}
