import type { ReactNode } from 'react';
import { ChipGroup, type ChipGroupProps } from '../Chip';
import { Sheet } from './Sheet';
import { useSheet } from './SheetProvider';

export interface ChoiceProps<Value> extends ChipGroupProps<Value> {
  value: Value;
}

/** Picks one option and closes. */
export function ChoiceSheet<Value>({ onChange, ...choice }: ChoiceProps<Value>): ReactNode {
  const { closeSheet } = useSheet();

  function selectValue(value: Value): void {
    closeSheet();
    onChange(value);
  }

  return (
    <Sheet title={choice.label}>
      <ChipGroup {...choice} onChange={selectValue} />
    </Sheet>
  );
}
