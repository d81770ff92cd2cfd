import { useLingui } from '@lingui/react/macro';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../core/context';
import type { ScreenProps } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { createDeck } from './deck';
import { DeckView } from './DeckView';
import { getGenreName } from './localized-text';
import { STARRED_DECK_ID, TalkStore } from './talk-store';
import { useTalkLibrary } from './use-talk-library';

export const DeckScreen = observer(function DeckScreen({
  navigation,
  route,
}: ScreenProps<'TalkDeck'>): ReactNode {
  const { t, i18n } = useLingui();
  const { deckId } = route.params;
  const store = useAccount().getStore(TalkStore);
  const query = useTalkLibrary();
  // Read once, so that a card stays in the starred deck and an accidental unstar can be undone.
  const [starredIds] = useState(store.starredIds);

  const library = query.data;
  const isStarredDeck = deckId === STARRED_DECK_ID;
  const genre = library?.genres.find(({ id }) => id === deckId);
  if (!library || (!genre && !isStarredDeck))
    return <PostPlaceholder title={t`Talk`} query={query} />;

  const title = genre ? getGenreName(genre, i18n.locale) : t`Starred topics`;
  const topicIds = library.topics
    .filter((topic) => (isStarredDeck ? starredIds.includes(topic.id) : topic.genreId === deckId))
    .map((topic) => topic.id);
  if (topicIds.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={isStarredDeck ? Star : MessagesSquare}
          message={
            isStarredDeck
              ? t`Star the topics you like before a date, and they will be waiting here.`
              : t`There are no topics here yet.`
          }
          action={
            <Button
              label={t`Choose a genre`}
              onPress={() => navigation.popTo('Tabs', { screen: 'Talk' })}
            />
          }
        />
      </Screen>
    );
  }

  const deck = store.getDeck(deckId, topicIds);
  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon={RotateCcw}
          label={t`Start the deck over`}
          variant="muted"
          onPress={() => store.setDeck(deckId, createDeck(topicIds))}
        />
      }
    >
      <DeckView
        library={library}
        deck={deck}
        onChange={(changedDeck) => store.setDeck(deckId, changedDeck)}
      />
    </Screen>
  );
});
