import type { Spot } from '@atobanashi/contract/features/spots';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, RAISED_SHADOW, SPACE, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { CategoryBadge } from '../CategoryBadge';
import { PIN_LABEL_WIDTH } from './clusters';

// The blue that map apps use for the device's position.
const POSITION_COLOR = '#1A73E8';

export function SpotPin({ spot, showsName }: { spot: Spot; showsName: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={showsName && Platform.OS === 'android' && styles.labelBounds}>
      <View style={styles.target}>
        <View style={styles.ring}>
          <CategoryBadge category={spot.category} />
        </View>
        {spot.featured && (
          <View style={styles.featured}>
            <Icon icon={Crown} size={11} color="onPrimary" fill="onPrimary" />
          </View>
        )}
        {showsName && (
          <View style={styles.labelFrame}>
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {spot.name}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function ClusterPin({ spotCount }: { spotCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.ring, styles.cluster]}>
      <Text variant="label" color="background" maxFontSizeMultiplier={1.3}>
        {spotCount}
      </Text>
    </View>
  );
}

export function PositionDot(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.ring, styles.position]} />;
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
  ring: {
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: RAISED_SHADOW,
  },
  cluster: { backgroundColor: colors.text },
  position: { width: 18, height: 18, backgroundColor: POSITION_COLOR },
  featured: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  // Android draws a marker in a hardware layer, which clips what lies outside its bounds.
  labelBounds: { alignItems: 'center', width: PIN_LABEL_WIDTH, paddingVertical: SPACE.xl },
  labelFrame: {
    position: 'absolute',
    top: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    width: PIN_LABEL_WIDTH,
    pointerEvents: 'none',
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surface,
    fontSize: 12,
    lineHeight: 18,
  },
}));
