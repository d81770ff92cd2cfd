import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startWatchdog } from '../src/core/database/watchdog';

const TIMEOUT_MS = 2000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startWithProbe(sendProbe: () => Promise<unknown>) {
  const onTimeout = vi.fn();
  const stopWatchdog = startWatchdog({ sendProbe, timeoutMs: TIMEOUT_MS, onTimeout });
  return { onTimeout, stopWatchdog };
}

function resolveAfter(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

test('slow probes that succeed in time cause no timeout', async () => {
  const { onTimeout } = startWithProbe(() => resolveAfter(TIMEOUT_MS - 1));

  await vi.advanceTimersByTimeAsync(10 * TIMEOUT_MS);

  expect(onTimeout).not.toHaveBeenCalled();
});

test.each([
  ['succeeds too late', () => resolveAfter(TIMEOUT_MS + 1)],
  ['fails', () => Promise.reject(new Error('Connection terminated'))],
])('a probe that %s causes one timeout', async (_description, sendProbe) => {
  const { onTimeout } = startWithProbe(sendProbe);

  await vi.advanceTimersByTimeAsync(10 * TIMEOUT_MS);

  expect(onTimeout).toHaveBeenCalledOnce();
});

test('a stopped watchdog causes no timeout', async () => {
  const { onTimeout, stopWatchdog } = startWithProbe(() => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS / 2);

  stopWatchdog();
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(onTimeout).not.toHaveBeenCalled();
});
