import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChipOption } from './Chip';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface SegmentTabsProps<Value> {
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the lists of one screen. Tabs that do not fit scroll. */
export function SegmentTabs<Value>({
  options,
  value,
  onChange,
}: SegmentTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const barRef = useRef<ScrollView>(null);
  const tabOffsets = useRef<number[]>([]);

  function selectTab(option: ChipOption<Value>, index: number): void {
    // Brings the tab into view, and leaves the end of the previous one visible.
    const x = Math.max(0, (tabOffsets.current[index] ?? 0) - SPACE.xxxl);
    barRef.current?.scrollTo({ x, animated: false });
    onChange(option.value);
  }

  return (
    <ScrollView
      ref={barRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onLayout={({ nativeEvent }) => (tabOffsets.current[index] = nativeEvent.layout.x)}
            onPress={() => selectTab(option, index)}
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
  tab: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brand },
}));
