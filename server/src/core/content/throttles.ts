import { HOUR_MS, MINUTE_MS } from '../clock';
import { createThrottle, type Throttle } from '../throttle';

/** Per-member rate limiters that several features share. */
export type SharedThrottles = Record<'replies' | 'reactions' | 'edits' | 'searches', Throttle>;

export function createSharedThrottles(): SharedThrottles {
  return {
    replies: createThrottle({ maxCount: 120, windowMs: HOUR_MS }),
    reactions: createThrottle({ maxCount: 120, windowMs: MINUTE_MS }),
    edits: createThrottle({ maxCount: 120, windowMs: HOUR_MS }),
    searches: createThrottle({ maxCount: 120, windowMs: MINUTE_MS }),
  };
}
