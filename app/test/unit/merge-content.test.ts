import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { AnyContent } from '../../src/core/data/content-types';
import { mergeContent, mergeCounters } from '../../src/core/data/merge-content';
import { AUTHOR, createExperience } from './support/content-fixtures';

interface CopyState {
  version: number;
  replyVersion: number;
  reactionVersion: number;
  hasBody: boolean;
  hasAuthor: boolean;
}

const copyStateArbitrary = fc.record({
  version: fc.integer({ min: 1, max: 4 }),
  replyVersion: fc.nat(3),
  reactionVersion: fc.nat(3),
  hasBody: fc.boolean(),
  hasAuthor: fc.boolean(),
});

/** Each field follows from the version that covers it, as on the server. */
function createCopy({
  version,
  replyVersion,
  reactionVersion,
  hasBody,
  hasAuthor,
}: CopyState): AnyContent {
  return createExperience({
    version,
    excerpt: `excerpt ${version}`,
    ...(hasBody && { body: `body ${version}` }),
    author: hasAuthor ? AUTHOR : null,
    replyVersion,
    replyCount: replyVersion % 3,
    reactionVersion,
    reactionCounts: { like: reactionVersion % 2, laugh: 0, empathy: 0, cheer: 0 },
    myReactions: reactionVersion % 2 === 1 ? ['like'] : [],
  });
}

test('copies merged in any order give the newest of each part', () => {
  fc.assert(
    fc.property(fc.array(copyStateArbitrary, { minLength: 1 }), (states) => {
      const version = Math.max(...states.map((state) => state.version));
      const expectedContent = createCopy({
        version,
        replyVersion: Math.max(...states.map((state) => state.replyVersion)),
        reactionVersion: Math.max(...states.map((state) => state.reactionVersion)),
        hasBody: states.some((state) => state.hasBody && state.version === version),
        hasAuthor: states.every((state) => state.hasAuthor),
      });

      expect(states.map(createCopy).reduce(mergeContent)).toEqual(expectedContent);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("live counts keep the member's own reactions", () => {
  const reactionCounts = { like: 2, laugh: 0, empathy: 0, cheer: 0 };

  const merged = mergeCounters(createExperience({ myReactions: ['like'] }), {
    reactionVersion: 2,
    reactionCounts,
  });

  expect(merged).toMatchObject({ reactionCounts, myReactions: ['like'] });
});
