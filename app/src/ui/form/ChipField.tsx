import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { ChipGroup, type ChipOption } from '../Chip';
import { Field } from './Field';

interface ChipFieldProps<Values extends FieldValues, Name extends Path<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  options: ChipOption<PathValue<Values, Name>>[];
  isGrid?: boolean;
}

export function ChipField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  label,
  options,
  isGrid,
}: ChipFieldProps<Values, Name>): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error && t`Choose one`}>
      <ChipGroup
        label={label}
        options={options}
        isGrid={isGrid}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
