import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChipOption } from './Chip';
import { Text } from './Text';
import { createThemedStyles, useIsTextLarge } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface SegmentTabsProps<Value> {
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the lists of one screen. Labels wrap to fit, or scroll if the text is large. */
export function SegmentTabs<Value>({
  options,
  value,
  onChange,
}: SegmentTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.tabs, !isTextLarge && styles.fitted]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { flexGrow: 1, paddingHorizontal: SPACE.md },
  fitted: { width: '100%' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brand },
}));
