import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDeck,
  getShownId,
  replaceTopics,
  showNext,
  showPrevious,
  showRandom,
} from '../../src/features/talk/deck';

const OPTIONS = { seed: 1, numRuns: 200 };
const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const TOPIC_IDS = ['a', 'b', 'c', 'd', 'e'];

test('shuffle shows no topic twice in a round, however it is mixed with next and previous', () => {
  const move = fc.oneof(fc.constantFrom(showNext, showPrevious), randomValue);
  fc.assert(
    fc.property(fc.array(move, { minLength: 10 }), (moves) => {
      let deck = createDeck(TOPIC_IDS);
      const shownIds = new Set([getShownId(deck)]);
      for (const nextMove of moves) {
        if (shownIds.size === TOPIC_IDS.length) return;
        deck = typeof nextMove === 'number' ? showRandom(deck, nextMove) : nextMove(deck);
        if (typeof nextMove === 'number') expect(shownIds).not.toContain(getShownId(deck));
        shownIds.add(getShownId(deck));
      }
    }),
    OPTIONS,
  );
});

test('shuffle always changes the topic, also between rounds', () => {
  fc.assert(
    fc.property(fc.array(randomValue, { minLength: 12 }), (randomValues) => {
      let deck = createDeck(TOPIC_IDS);
      for (const value of randomValues) {
        const previousId = getShownId(deck);
        deck = showRandom(deck, value);
        expect(getShownId(deck)).not.toBe(previousId);
      }
    }),
    OPTIONS,
  );
});

test('previous returns to the topic shown before a shuffle', () => {
  const deck = showRandom(showNext(createDeck(TOPIC_IDS)), 0.99);

  expect(getShownId(showPrevious(deck))).toBe('b');
});

test('next starts over after the last topic', () => {
  expect(showNext(showNext(createDeck(['a', 'b'])))).toEqual(createDeck(['a', 'b']));
});

test('the shown topic stays when an earlier one is deleted', () => {
  const deck = showNext(createDeck(TOPIC_IDS));

  expect(getShownId(replaceTopics(deck, ['c', 'b']))).toBe('b');
});

test('a remaining topic is shown when the shown one is deleted', () => {
  const deck = showNext(createDeck(TOPIC_IDS));

  expect(getShownId(replaceTopics(deck, ['a', 'c']))).toBe('a');
});
