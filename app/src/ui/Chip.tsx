import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles, useIsTextLarge } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

const CELL_PADDING = 3;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the chip fill a grid cell of this width. */
  cellWidth?: DimensionValue;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  cellWidth,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isCell = cellWidth !== undefined;
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isCell && [styles.cell, { width: cellWidth }]]}
    >
      <View style={[styles.chip, isCell && styles.stretched, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          style={[layoutStyles.shrinkable, !isSelected && styles.regular]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Sets the options in equal columns. An option without a value takes a whole row. */
  isGrid?: boolean;
}

/** A choice of one among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isGrid,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const columnWidth = useIsTextLarge() ? '50%' : '25%';

  function getCellWidth(option: ChipOption<Value>): DimensionValue {
    return option.value ? columnWidth : '100%';
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      isWrapping
      style={isGrid ? styles.grid : styles.group}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          cellWidth={isGrid ? getCellWidth(option) : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { columnGap: SPACE.sm },
  grid: { marginHorizontal: -CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
  target: { flexShrink: 1, paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  stretched: { paddingHorizontal: 0 },
  selected: { borderColor: colors.brand, backgroundColor: colors.accentMuted },
  regular: { fontWeight: '400' },
}));
