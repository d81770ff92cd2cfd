import { ApiError } from '@atobanashi/contract/core/errors';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

export interface Throttle {
  /** Counts `weight` uses by `key`, one by default. Rejects with `slow_down` past the limit. */
  consumePoint(key: string, weight?: number): Promise<void>;
}

/** Returns a rate limiter that counts in this process. For a limit across processes, see `Quota`. */
export function createThrottle(limit: { maxCount: number; windowMs: number }): Throttle {
  const limiter = new RateLimiterMemory({
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
  return {
    async consumePoint(key, weight = 1) {
      await limiter.consume(key, weight).catch((refusal: RateLimiterRes) => {
        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
        throw new ApiError('slow_down', 'Slow down', { retryAfterSeconds });
      });
    },
  };
}
