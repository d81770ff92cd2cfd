import { MAX_WATCHED_IDS } from '@atobanashi/contract/live';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WatchList } from '../../src/core/data/watch-list';

test('keeps a released id while there is room', () => {
  const watchList = new WatchList();
  watchList.retainId('1');

  watchList.releaseId('1');

  expect(watchList.getIds()).toEqual(['1']);
});

test('holds every retained id within the limit, whatever was retained and released before', () => {
  const reference = fc.record({
    id: fc.noBias(fc.nat(600)).map(String),
    release: fc.constantFrom('never', 'immediately', 'later', 'later', 'later'),
  });

  fc.assert(
    fc.property(
      fc.noBias(fc.array(reference, { minLength: 500, maxLength: 500 })),
      (references) => {
        const watchList = new WatchList();
        for (const { id, release } of references) {
          watchList.retainId(id);
          if (release === 'immediately') watchList.releaseId(id);
        }
        for (const { id, release } of references) if (release === 'later') watchList.releaseId(id);

        const retainedIds = references
          .filter(({ release }) => release === 'never')
          .map(({ id }) => id);
        expect(watchList.getIds()).toEqual(expect.arrayContaining(retainedIds));
        expect(watchList.getIds()).toHaveLength(MAX_WATCHED_IDS);
      },
    ),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
});
