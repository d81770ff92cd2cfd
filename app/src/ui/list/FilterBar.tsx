import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Chip } from '../Chip';
import { ChoiceSheet, type ChoiceProps } from '../sheet/ChoiceSheet';
import { useSheet } from '../sheet/SheetProvider';
import { createThemedStyles } from '../theme';
import { COLUMN_WIDTH, SPACE } from '../tokens';

/** A row of chips above a list, which scrolls sideways. */
export function FilterBar({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  // A mouse cannot swipe, so a wide window wraps the chips instead.
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.chips, isWide && styles.wrapping]}
    >
      {children}
    </ScrollView>
  );
}

/** Shows a filter's name, or its value once chosen, and opens the options in a sheet. */
export function FilterChip<Value>(choice: ChoiceProps<Value | undefined>): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  const options = [{ value: undefined, label: t`All` }, ...choice.options];
  return (
    <Chip
      role="button"
      label={selectedOption?.label ?? choice.label}
      isSelected={selectedOption !== undefined}
      trailingIcon={ChevronDown}
      onPress={() => openSheet(<ChoiceSheet {...choice} options={options} />)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  wrapping: { flexWrap: 'wrap', width: '100%' },
  chips: { columnGap: SPACE.sm, paddingHorizontal: SPACE.page, paddingVertical: SPACE.xs },
}));
