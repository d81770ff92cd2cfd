import type { GenreIcon } from '@atobanashi/contract/features/talk';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { GENRE_THEMES } from './genre-themes';

const BAND_HEIGHT = 64;
const BADGE_SIZE = 56;

/** Fills its parent with the genre's pattern. */
export function GenrePattern({ icon }: { icon: GenreIcon }): ReactNode {
  const patternId = useId();
  const { color, width, height, path } = GENRE_THEMES[icon].print;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} patternUnits="userSpaceOnUse" width={width} height={height}>
            <Path d={path} fill="none" stroke={color} strokeOpacity={0.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={color} fillOpacity={0.2} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** The top of a card: a patterned band with the genre's icon on its lower edge. */
export function GenreHeader({ icon }: { icon: GenreIcon }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.band}>
        <GenrePattern icon={icon} />
      </View>
      <View style={styles.badge}>
        <Icon icon={GENRE_THEMES[icon].glyph} size={26} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { height: BAND_HEIGHT },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE * 0.6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
