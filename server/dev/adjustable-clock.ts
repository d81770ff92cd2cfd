import type { Clock } from '../src/core/clock';

/** The system time, shifted by `offsetMs`. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }
}
