import { once } from 'node:events';
import { type IncomingMessage } from 'node:http';
import { Agent, request } from 'node:https';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress, createGunzip } from 'node:zlib';

const DECODERS = { br: createBrotliDecompress, gzip: createGunzip };

/** The body, decoded as it arrives, as a browser does. */
async function contentOf(answer: IncomingMessage) {
  const chunks: Buffer[] = [];
  const decoder = DECODERS[answer.headers['content-encoding']]?.({ chunkSize: 64 * 1024 });
  (decoder ?? answer).on('data', (chunk) => chunks.push(chunk));
  await Promise.all([once(decoder ?? answer, 'end'), decoder && pipeline(answer, decoder)]);
  return Buffer.concat(chunks);
}

/**
 * A `fetch` that trusts one certificate and no other, with every check on; Node's own can be given
 * one only as the process starts. It follows no redirect.
 */
export function trustingFetch(ca: string, agentOptions = {}) {
  const agent = new Agent({ ca, keepAlive: true, ...agentOptions });

  async function send(url: string | URL, init: RequestInit = {}): Promise<Response> {
    const { method, signal, body } = init;
    const headers = {
      'accept-encoding': 'br, gzip',
      ...Object.fromEntries(new Headers(init.headers)),
    };
    const bytes =
      body == null || typeof body === 'string'
        ? body
        : Buffer.from(await new Response(body).arrayBuffer());
    const answer = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { agent, method, headers, signal: signal ?? undefined }, resolve)
        .on('error', reject)
        .end(bytes ?? undefined);
    });
    const content = await contentOf(answer);
    const response = new Response(content.length > 0 ? content : null, {
      status: answer.statusCode,
      headers: answer.headers as Record<string, string>,
    });
    return Object.defineProperty(response, 'url', { value: String(url) });
  }

  return Object.assign(send, { close: () => agent.destroy() });
}
