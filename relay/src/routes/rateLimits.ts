import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { RelayError } from './relayError';

const TIME_WINDOW_MS = 60_000;
/** The counters of the least recently seen addresses are dropped beyond this count. */
const MAX_TRACKED_ADDRESS_COUNT = 50_000;
const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/** Per client address and replica. */
export interface RateLimits {
  readsPerMinute: number;
  writesPerMinute: number;
}

/** A mobile carrier can put a thousand open apps, at about 12 reads a minute, on one address. */
export const DEFAULT_RATE_LIMITS: RateLimits = { readsPerMinute: 12_000, writesPerMinute: 1200 };

export async function registerRateLimits(app: FastifyInstance, limits: RateLimits): Promise<void> {
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: TIME_WINDOW_MS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new RelayError(429, 'RATE_LIMITED', `More than ${max} requests a minute; retry in ${after}`),
  });

  const cache = MAX_TRACKED_ADDRESS_COUNT;
  const limitReads = app.rateLimit({ max: limits.readsPerMinute, cache }).bind(app);
  const limitWrites = app.rateLimit({ max: limits.writesPerMinute, cache }).bind(app);
  app.addHook('onRequest', (request, reply) =>
    READ_METHODS.includes(request.method)
      ? limitReads(request, reply)
      : limitWrites(request, reply),
  );
}
