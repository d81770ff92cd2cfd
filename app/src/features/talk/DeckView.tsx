import { getGenreTopics, type TalkLibrary } from '@atobanashi/contract/features/talk';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useApp } from '../../core/context';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { CardSurface } from './CardSurface';
import { getShownId, showNext, showPrevious, showRandom, type Deck } from './deck';
import { GenrePattern } from './GenreArtwork';
import { getTopicText } from './localized-text';
import { SwipeCard } from './SwipeCard';
import { TopicCard } from './TopicCard';

const CARD_BACK_ANGLES = ['-3.5deg', '2.5deg'];
const MAX_CARD_WIDTH = 380;

interface DeckViewProps {
  library: TalkLibrary;
  deck: Deck;
  onChange(deck: Deck): void;
}

export function DeckView({ library, deck, onChange }: DeckViewProps): ReactNode {
  const { t, i18n } = useLingui();
  const { platform } = useApp();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const topic = library.topics.find(({ id }) => id === getShownId(deck));
  const genre = library.genres.find(({ id }) => id === topic?.genreId);
  const hasPrevious = deck.index > 0;
  const hasOtherTopics = deck.topicIds.length > 1;

  function changeDeck(changedDeck: Deck): void {
    platform.playSelectionFeedback();
    onChange(changedDeck);
  }
  const goToPrevious = (): void => changeDeck(showPrevious(deck));
  const goToNext = (): void => changeDeck(showNext(deck));

  const handleKeyPress = useLatestCallback((key: string) => {
    if (key === 'ArrowLeft') goToPrevious();
    if (key === 'ArrowRight') goToNext();
  });
  useEffect(
    () => (isFocused ? platform.watchKeyPresses(handleKeyPress) : undefined),
    [isFocused, platform, handleKeyPress],
  );

  const topicText = topic && getTopicText(topic, i18n.locale);
  useEffect(() => {
    // iOS has no live regions.
    if (topicText && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(topicText);
  }, [topicText]);

  if (!topic || !genre) return null;
  return (
    <GestureHandlerRootView style={styles.container}>
      <View aria-live="polite" style={styles.stack}>
        {CARD_BACK_ANGLES.map((rotate) => (
          <CardSurface
            key={rotate}
            isFramed
            style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
          >
            <GenrePattern icon={genre.icon} />
          </CardSurface>
        ))}
        <SwipeCard
          key={`${deck.index}:${topic.id}`}
          isMotionReduced={isMotionReduced}
          onSwipeLeft={hasOtherTopics ? goToNext : undefined}
          onSwipeRight={hasPrevious ? goToPrevious : undefined}
        >
          <TopicCard
            topic={topic}
            icon={genre.icon}
            genreTopicCount={getGenreTopics(library, genre.id).length}
          />
        </SwipeCard>
      </View>
      <Column gap="md" style={styles.controls}>
        <Text variant="caption" color="textMuted" isCentered>
          {`${deck.index + 1} / ${deck.topicIds.length}`}
        </Text>
        <Row gap="sm">
          <IconButton
            icon={ArrowLeft}
            label={t`Previous topic`}
            isDisabled={!hasPrevious}
            onPress={goToPrevious}
          />
          <Column isFlexible>
            <Button
              icon={Shuffle}
              label={t`Shuffle`}
              isDisabled={!hasOtherTopics}
              onPress={() => changeDeck(showRandom(deck, Math.random()))}
            />
          </Column>
          <IconButton
            icon={ArrowRight}
            label={t`Next topic`}
            isDisabled={!hasOtherTopics}
            onPress={goToNext}
          />
        </Row>
      </Column>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.page,
    overflow: 'hidden',
  },
  stack: { flex: 1, width: '100%', maxWidth: MAX_CARD_WIDTH, maxHeight: 480 },
  controls: { width: '100%', maxWidth: MAX_CARD_WIDTH },
});
