import { ApiError } from '@atobanashi/contract/core/errors';

function createOutageError(): ApiError {
  return new ApiError('unavailable', 'PostgreSQL does not respond', { retryAfterSeconds: 1 });
}

/**
 * A circuit breaker for a PostgreSQL that stops responding but closes no connection. Without it,
 * each request would wait for the full `DATABASE_TIMEOUT_MS`.
 */
export class CircuitBreaker {
  private isOpen = false;
  private readonly pendingRejections = new Set<(error: Error) => void>();

  /** Rejects the operations in progress, and every new one until `close` is called. */
  open(): void {
    this.isOpen = true;
    for (const reject of this.pendingRejections) reject(createOutageError());
  }

  close(): void {
    this.isOpen = false;
  }

  /** An operation that was rejected by `open` is not cancelled, so it may still commit. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isOpen) return Promise.reject(createOutageError());
    return new Promise((resolve, reject) => {
      const result = operation();
      this.pendingRejections.add(reject);
      result.then(resolve, reject).finally(() => this.pendingRejections.delete(reject));
    });
  }
}
