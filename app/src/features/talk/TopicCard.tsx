import type { GenreIcon, TalkTopic } from '@atobanashi/contract/features/talk';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useAccount, useApp } from '../../core/context';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CardSurface } from './CardSurface';
import { GenreHeader } from './GenreArtwork';
import { getTopicText } from './localized-text';
import { TalkStore } from './talk-store';

const DEPTH_LABELS = [msg`To break the ice`, msg`Once you've warmed up`, msg`For a deeper talk`];

interface TopicCardProps {
  topic: TalkTopic;
  icon: GenreIcon;
  /** The number of topics in the genre. The topic's order among them gives its depth. */
  genreTopicCount: number;
}

export const TopicCard = observer(function TopicCard({
  topic,
  icon,
  genreTopicCount,
}: TopicCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { platform } = useApp();
  const store = useAccount().getStore(TalkStore);
  const isStarred = store.starredIds.includes(topic.id);
  const depthIndex = Math.floor(((topic.order - 1) / genreTopicCount) * DEPTH_LABELS.length);
  const depthLabel = DEPTH_LABELS[depthIndex];

  function toggleStar(): void {
    platform.playSelectionFeedback();
    store.setStarred(topic.id, !isStarred);
  }

  return (
    <CardSurface isFramed role="article">
      <GenreHeader icon={icon} />
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.body}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.topic}
        >
          {getTopicText(topic, i18n.locale)}
        </Text>
      </ScrollView>
      <Row gap="sm" style={styles.footer}>
        <Row gap="xs">
          {DEPTH_LABELS.map((label, index) => (
            <View key={label.id} style={[styles.dot, index <= depthIndex && styles.filledDot]} />
          ))}
        </Row>
        <Text variant="caption" color="textMuted" style={layoutStyles.flexible}>
          {depthLabel && t(depthLabel)}
        </Text>
        <Touchable
          role="checkbox"
          aria-label={t`Star this topic`}
          aria-checked={isStarred}
          onPress={toggleStar}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size={24}
            color={isStarred ? 'starOutline' : 'outline'}
            fill={isStarred ? 'star' : undefined}
          />
        </Touchable>
      </Row>
    </CardSurface>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // A browser resets `touch-action` at each scroller, and would cancel a horizontal drag there.
  scroller: { flex: 1, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  topic: { fontSize: 23, lineHeight: 38 },
  footer: {
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  filledDot: { backgroundColor: colors.textMuted },
  star: { alignItems: 'center', marginRight: -SPACE.sm },
}));
