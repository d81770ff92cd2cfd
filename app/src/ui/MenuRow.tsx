import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** The current setting, shown at the right, or beneath the label if both do not fit. */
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
      <Row isFlexible isWrapping style={styles.texts}>
        <Text color={color} style={layoutStyles.shrinkable}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="textMuted" style={layoutStyles.shrinkable}>
            {value}
          </Text>
        )}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, minHeight: 54, paddingVertical: SPACE.sm },
  texts: { justifyContent: 'space-between', columnGap: SPACE.md },
});
