import { type FastifyInstance, type FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import { findCaller, type Caller } from '../auth/sessions';
import { type Db } from '../db/tables';
import { rateLimits, type Rate } from './rate-limits';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing needs a signed-in caller. */
    access?: 'public' | 'signedInOrDeleted';
    rate?: Rate;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export const PUBLIC = { config: { access: 'public' } } as const;

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}

/** Checks the token and the rate of every request, before any of its body is read. */
export async function guardAccess(api: FastifyInstance, db: Db, rateFactor: number): Promise<void> {
  const spend = await rateLimits(api, rateFactor);
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    const { access, rate = 'signedIn' } = request.routeOptions.config;
    if (access === 'public') return spend('anonymous', request, reply);

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const found = token ? await findCaller(db, token) : 'unauthorized';
    if (typeof found === 'object') {
      request.caller = found;
      return spend(rate, request, reply);
    }
    await spend('anonymous', request, reply);
    if (found !== 'account_deleted' || access !== 'signedInOrDeleted') throw new ApiError(found);
  });
}
