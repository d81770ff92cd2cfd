import { ApiError } from '@atobanashi/contract/core/errors';

/** Resolves with 'ok', or with the error code that `request` was refused with. */
export async function getOutcome(request: Promise<unknown>) {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code;
  }
}

export function runConcurrently<Result>(
  callCount: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => operation(index)));
}

/** Sends `requestCount` concurrent requests, and returns how many had each outcome. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<unknown>,
) {
  const outcomes = await runConcurrently(requestCount, (index) => getOutcome(sendRequest(index)));
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
