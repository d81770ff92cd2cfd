/** Progress through one round of a deck. In a round, each topic is drawn once. */
export interface Deck {
  /** Every topic, from light to deep. Never empty. */
  topicIds: string[];
  /** The topics drawn in this round, in the order of drawing. Never empty. */
  drawnIds: string[];
  /** The index of the shown topic in `drawnIds`. */
  index: number;
}

export function createDeck(topicIds: string[]): Deck {
  return { topicIds, drawnIds: topicIds.slice(0, 1), index: 0 };
}

export function getShownId({ drawnIds, index }: Deck): string | undefined {
  return drawnIds[index];
}

/** Carries the progress of `deck` over to `topicIds`, after topics were added or removed. */
export function replaceTopics(deck: Deck, topicIds: string[]): Deck {
  const remainingIds = new Set(topicIds);
  const drawnIds = deck.drawnIds.filter((id) => remainingIds.has(id));
  if (drawnIds.length === 0) return createDeck(topicIds);
  const earlierIds = deck.drawnIds.slice(0, deck.index).filter((id) => remainingIds.has(id));
  return { topicIds, drawnIds, index: Math.min(earlierIds.length, drawnIds.length - 1) };
}

function getUndrawnIds(deck: Deck): string[] {
  const drawnIds = new Set(deck.drawnIds);
  return deck.topicIds.filter((id) => !drawnIds.has(id));
}

function drawTopic(deck: Deck, id: string): Deck {
  return { ...deck, drawnIds: [...deck.drawnIds, id], index: deck.drawnIds.length };
}

export function showPrevious(deck: Deck): Deck {
  return { ...deck, index: Math.max(deck.index - 1, 0) };
}

/** Steps forward through the drawn topics, then draws the lightest undrawn one, then starts over. */
export function showNext(deck: Deck): Deck {
  if (deck.index < deck.drawnIds.length - 1) return { ...deck, index: deck.index + 1 };
  const [id] = getUndrawnIds(deck);
  return id === undefined ? createDeck(deck.topicIds) : drawTopic(deck, id);
}

/** Draws an undrawn topic, or starts a new round if there is none. `randomValue` is in [0, 1). */
export function showRandom(deck: Deck, randomValue: number): Deck {
  const pickId = (ids: string[]): string | undefined => ids[Math.floor(randomValue * ids.length)];
  const undrawnId = pickId(getUndrawnIds(deck));
  if (undrawnId !== undefined) return drawTopic(deck, undrawnId);
  const firstId = pickId(deck.topicIds.filter((id) => id !== getShownId(deck)));
  return firstId === undefined ? deck : { ...deck, drawnIds: [firstId], index: 0 };
}
