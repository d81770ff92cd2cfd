import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { Text } from './Text';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** The current setting, shown at the right. */
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  hasChevron,
  isDestructive,
}: MenuRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable onPress={onPress} style={[layoutStyles.row, styles.row]}>
      <Icon icon={icon} color={color} />
      <Text
        color={color}
        style={value === undefined ? layoutStyles.flexible : layoutStyles.shrinkable}
      >
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, minHeight: 54, paddingVertical: SPACE.sm },
  value: { flex: 1, minWidth: 64, textAlign: 'right' },
});
