import { runInAction } from 'mobx';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from '../../src/core/api';
import { Connectivity } from '../../src/core/connectivity';
import { EntityStore } from '../../src/core/data/entities';
import { createQueryClient, type DataSource } from '../../src/core/data/query-client';
import { restoreSnapshot, startSavingSnapshots, type Snapshot } from '../../src/core/data/snapshot';
import { StoredValue } from '../../src/core/stored-value';
import { createExperience } from './support/content-fixtures';
import { MemoryStore } from './support/memory-store';

const FEED_KEY = ['/experiences', {}];
const FIRST_PAGE = { items: ['2'], nextCursor: '2' };
const PERSISTED_META = { isPersisted: true, holdsContentIds: true };
let connectivity: Connectivity;
let source: DataSource;
let storedSnapshot: StoredValue<Snapshot>;
let stopSaving: () => void;

function createSource(): DataSource {
  return {
    callApi: createApi({ serverUrl: '', connectivity }),
    entities: new EntityStore(),
    queryClient: createQueryClient(),
  };
}

async function loadTwoFeedPages(meta = PERSISTED_META) {
  source.entities.putContents([createExperience({ id: '2' }), createExperience({ id: '1' })]);
  const data = { pages: [FIRST_PAGE, { items: ['1'], nextCursor: null }], pageParams: [null, '2'] };
  await source.queryClient.fetchQuery({ queryKey: FEED_KEY, meta, queryFn: () => data });
}

async function restartApp() {
  const restoredSource = createSource();
  await restoreSnapshot(restoredSource, storedSnapshot);
  return restoredSource;
}

function restartAfterSave() {
  vi.runOnlyPendingTimers();
  return restartApp();
}

beforeEach(() => {
  vi.useFakeTimers();
  connectivity = new Connectivity();
  source = createSource();
  storedSnapshot = new StoredValue(new MemoryStore(), 'snapshot');
  stopSaving = startSavingSnapshots(source, storedSnapshot, connectivity);
});
afterEach(() => vi.useRealTimers());

test('restores the first page and its items only', async () => {
  await loadTwoFeedPages();

  const { queryClient, entities } = await restartAfterSave();

  expect(queryClient.getQueryData(FEED_KEY)).toEqual({ pages: [FIRST_PAGE], pageParams: [null] });
  expect(entities.getAnyContent('2')).toEqual(createExperience({ id: '2' }));
  expect(entities.hasContent('1')).toBe(false);
});

test('restores a list as stale and without the error of its last refetch', async () => {
  await loadTwoFeedPages();
  const queryFn = () => Promise.reject(new Error('Network failed'));
  await source.queryClient.prefetchQuery({
    queryKey: FEED_KEY,
    meta: PERSISTED_META,
    staleTime: 0,
    queryFn,
  });

  const { queryClient } = await restartAfterSave();

  expect(queryClient.getQueryState(FEED_KEY)).toMatchObject({
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});

test('keeps a restored list that no screen has used in the next snapshot', async () => {
  await loadTwoFeedPages();
  const restoredSource = await restartAfterSave();
  startSavingSnapshots(restoredSource, storedSnapshot, connectivity);

  restoredSource.entities.putCounters('2', { replyVersion: 1, replyCount: 1 });

  expect((await restartAfterSave()).entities.getAnyContent('2')).toMatchObject({ replyCount: 1 });
});

test('omits a query that is not persisted', async () => {
  await loadTwoFeedPages({ ...PERSISTED_META, isPersisted: false });

  vi.runOnlyPendingTimers();

  expect(await storedSnapshot.readValue()).toEqual({ queries: [], contents: [] });
});

test('drops an item once it is removed', async () => {
  await loadTwoFeedPages();
  vi.runOnlyPendingTimers();

  source.entities.removeContent('2');

  expect((await restartAfterSave()).entities.hasContent('2')).toBe(false);
});

test('keeps the feed and the 12 most recently opened posts', async () => {
  await loadTwoFeedPages();
  const openedIds = Array.from({ length: 15 }, (_, index) => String(100 + index));
  for (const id of openedIds) {
    vi.advanceTimersByTime(1);
    source.entities.putContents([createExperience({ id })]);
    await source.queryClient.fetchQuery({
      queryKey: ['/experiences/:id', { id }],
      meta: PERSISTED_META,
      queryFn: () => id,
    });
  }

  const { entities } = await restartAfterSave();

  expect(['2', ...openedIds].filter((id) => entities.hasContent(id))).toEqual([
    '2',
    ...openedIds.slice(-12),
  ]);
});

test('saves at once when the app goes to the background', async () => {
  await loadTwoFeedPages();

  runInAction(() => (connectivity.isForeground = false));

  expect((await restartApp()).entities.hasContent('2')).toBe(true);
});

test('cancels a scheduled save when stopped', async () => {
  await loadTwoFeedPages();

  stopSaving();
  vi.runOnlyPendingTimers();

  expect(await storedSnapshot.readValue()).toBeUndefined();
});
