import { type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** An error's kind and place. Never its message, in which a driver or parser may quote its input. */
function describe(error: Error & { code?: unknown }): Record<string, unknown> {
  const { name, code, message, stack = '', cause } = error;
  const frames = stack.split(message || '\0').at(-1) ?? '';
  return {
    type: name,
    code,
    at: frames.match(/(?<=^ {4}at ).+/gm)?.slice(0, 8),
    cause: cause ? describe(cause as Error) : undefined,
  };
}

/** One JSON object a line, built from a list of what is allowed: no URL, header, body or address. */
export function loggerOptions(level: string, stream: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({ method }) => ({ method }),
      err: (error) => describe(error) as never,
    },
    hooks: {
      // Given no message, the logger would take the error's.
      logMethod([first, message], log) {
        log.call(this, first, message ?? (typeof first === 'string' ? undefined : 'error'));
      },
    },
  };
}

export function logAnswer(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'answered');
  done();
}
