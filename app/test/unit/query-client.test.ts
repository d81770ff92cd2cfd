import { setImmediate } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { createQueryClient } from '../../src/core/data/query-client';

/** Observes a query whose data is the number of the request that loaded it. */
function observeQuery() {
  const queryClient = createQueryClient();
  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: ['/replies', {}],
    queryFn: async () => ++requestCount,
  });
  const unsubscribe = observer.subscribe(() => {});
  onTestFinished(unsubscribe);
  return { queryClient, observer, unsubscribe };
}

test('invalidations during a first fetch cause one more request after it', async () => {
  const { queryClient, observer } = observeQuery();

  void queryClient.invalidateQueries();
  void queryClient.invalidateQueries();
  await setImmediate();

  expect(observer.getCurrentResult().data).toBe(2);
});

test('an invalidation after a fetch causes one request', async () => {
  const { queryClient, observer } = observeQuery();
  await setImmediate();

  await queryClient.invalidateQueries();
  await setImmediate();

  expect(observer.getCurrentResult().data).toBe(2);
});

test('a query that left the screen during its fetch stays invalidated', async () => {
  const { queryClient, observer, unsubscribe } = observeQuery();
  unsubscribe();

  void queryClient.invalidateQueries();
  await setImmediate();

  expect(observer.getCurrentQuery().state).toMatchObject({ data: 1, isInvalidated: true });
});
