import { getGenreTopics, type TalkLibrary } from '@atobanashi/contract/features/talk';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRootNavigation } from '../../core/navigation';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CardSurface } from './CardSurface';
import { GenreHeader } from './GenreArtwork';
import { formatTopicCount, getGenreName } from './localized-text';

const MIN_CELL_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 6;

/** Returns fewer, wider columns as the system's text size grows. */
function useCellWidth(): `${number}%` {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(Math.min(width, COLUMN_WIDTH) / (MIN_CELL_WIDTH * fontScale));
  return `${100 / Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT)}%`;
}

export function GenreGrid({ library }: { library: TalkLibrary }): ReactNode {
  const { i18n } = useLingui();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const width = useCellWidth();
  return (
    <View style={styles.grid}>
      {library.genres.map((genre) => (
        <Touchable
          key={genre.id}
          aria-label={getGenreName(genre, i18n.locale)}
          onPress={() => navigation.navigate('TalkDeck', { deckId: genre.id })}
          style={[styles.cell, { width }]}
        >
          <CardSurface>
            <GenreHeader icon={genre.icon} />
            <View style={styles.caption}>
              <Text variant="title" isCentered>
                {getGenreName(genre, i18n.locale)}
              </Text>
              <Text variant="caption" color="textMuted" isCentered>
                {formatTopicCount(i18n, getGenreTopics(library, genre.id).length)}
              </Text>
            </View>
          </CardSurface>
        </Touchable>
      ))}
    </View>
  );
}

export function GenreGridSkeleton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const width = useCellWidth();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          <View style={styles.skeleton} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
  caption: { marginTop: -SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md },
  skeleton: { height: 142, borderRadius: RADIUS.sheet, backgroundColor: colors.surfaceMuted },
}));
