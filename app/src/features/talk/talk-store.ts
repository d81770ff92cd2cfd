import { action, makeObservable, observable } from 'mobx';
import type { Account } from '../../core/account';
import { createDeck, replaceTopics, type Deck } from './deck';

/** The id of the deck of starred topics. Every other deck has its genre's id. */
export const STARRED_DECK_ID = 'starred';
const STARRED_IDS_KEY = 'talk.starredIds';

/** Starred topics, stored on the device, and each deck's progress, kept while the app runs. */
export class TalkStore {
  private readonly decks = observable.map<string, Deck>({}, { deep: false });

  constructor(private readonly account: Account) {
    makeObservable(this, { setDeck: action });
  }

  get starredIds(): string[] {
    return (this.account.storage.getItem(STARRED_IDS_KEY) as string[] | undefined) ?? [];
  }

  setStarred(topicId: string, isStarred: boolean): void {
    const otherIds = this.starredIds.filter((id) => id !== topicId);
    this.account.storage.setItem(STARRED_IDS_KEY, isStarred ? [...otherIds, topicId] : otherIds);
  }

  getDeck(deckId: string, topicIds: string[]): Deck {
    const deck = this.decks.get(deckId);
    return deck ? replaceTopics(deck, topicIds) : createDeck(topicIds);
  }

  setDeck(deckId: string, deck: Deck): void {
    this.decks.set(deckId, deck);
  }
}
