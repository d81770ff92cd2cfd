import type { SpotCategory } from '@atobanashi/contract/features/spots';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../ui/tokens';
import { CATEGORIES } from './categories';

/** A category's icon on its colour. It is decorative: the element around it carries the label. */
export function CategoryBadge({ category }: { category: SpotCategory }): ReactNode {
  const { icon: CategoryIcon, color } = CATEGORIES[category];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
      <CategoryIcon size={19} color="white" strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: RADIUS.full,
  },
});
