import rateLimit from '@fastify/rate-limit';
import { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import { ApiError } from '../api-error';
import { HOUR, MINUTE } from '../durations';

/** Counted by each process: for a user when signed in, otherwise for a network address. */
const RATES = {
  anonymous: { max: 300, timeWindow: MINUTE },
  signedIn: { max: 1_200, timeWindow: MINUTE },
  backupUploads: { max: 30, timeWindow: HOUR },
  backupDownloads: { max: 60, timeWindow: HOUR },
  // On its own, so that no flood from another device can keep a user from deleting.
  deletions: { max: 30, timeWindow: MINUTE },
};
const COUNTERS_KEPT = 50_000;
/** Each request can hold a large body or answer in memory for as long as its line is slow. */
const OPEN_REQUESTS_PER_USER = 16;

export type Rate = keyof typeof RATES;
type Spend = (rate: Rate, request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const byUser = { keyGenerator: (request: FastifyRequest) => request.caller?.userId ?? '' };

function refuse(reply: FastifyReply, waitSeconds: number): never {
  reply.header('retry-after', waitSeconds);
  throw new ApiError('rate_limited');
}

/** Answers a function that holds one of a user's places until the answer or its connection ends. */
function places(perUser: number): (userId: string, reply: FastifyReply) => void {
  const taken = new Map<string, number>();
  return (userId, reply) => {
    const count = taken.get(userId) ?? 0;
    if (count >= perUser) refuse(reply, 1);
    taken.set(userId, count + 1);
    finished(reply.raw, () => {
      const left = (taken.get(userId) ?? 1) - 1;
      if (left > 0) taken.set(userId, left);
      else taken.delete(userId);
    });
  };
}

/** Answers a function that counts one request, and refuses it when over its rate. */
export async function rateLimits(api: FastifyInstance, factor: number): Promise<Spend> {
  await api.register(rateLimit, { global: false });
  const counters = Object.fromEntries(
    Object.entries(RATES).map(([rate, { max, timeWindow }]) => {
      const options = { max: Math.ceil(max * factor), timeWindow, cache: COUNTERS_KEPT };
      return [
        rate,
        api.createRateLimit(rate === 'anonymous' ? options : { ...options, ...byUser }),
      ];
    }),
  ) as Record<Rate, ReturnType<FastifyInstance['createRateLimit']>>;

  const takePlace = places(OPEN_REQUESTS_PER_USER * Math.max(1, factor));

  return async (rate, request, reply) => {
    const count = await counters[rate](request);
    if (!count.isAllowed && count.isExceeded) refuse(reply, count.ttlInSeconds);
    if (request.caller && rate !== 'deletions') takePlace(request.caller.userId, reply);
  };
}
