import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CategoryBadge } from './CategoryBadge';
import { SpotTags } from './SpotTags';

export function SpotRow({ spot, onPress }: { spot: Spot; onPress(): void }): ReactNode {
  const { t } = useLingui();
  const { likeCount, replyCount: commentCount } = spot;
  return (
    <Touchable onPress={onPress} style={[layoutStyles.row, styles.row]}>
      <CategoryBadge category={spot.category} />
      <Column gap="xs" isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {spot.name}
        </Text>
        <SpotTags spot={spot} />
        {spot.address !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {spot.address}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {t`Likes ${likeCount} · Comments ${commentCount}`}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', gap: SPACE.md } });
