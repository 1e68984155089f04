import rateLimit from '@fastify/rate-limit';
import { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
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

export type Rate = keyof typeof RATES;
type Spend = (rate: Rate, request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const byUser = { keyGenerator: (request: FastifyRequest) => request.caller?.userId ?? '' };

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

  return async (rate, request, reply) => {
    const count = await counters[rate](request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    throw new ApiError('rate_limited');
  };
}
