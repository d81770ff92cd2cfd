import { APP_NAME_LIMIT, type ExperienceInput } from '@atobanashi/contract/features/experiences';
import { getAppGroup, OTHER_APPS } from '@atobanashi/contract/features/matching-apps';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { Column } from '../../ui/Layout';
import { getAppOptions } from './labels';

/** The catalog's apps as chips, and a text field once "Other" is chosen. */
export function AppNameField({
  control,
  label,
}: {
  control: Control<ExperienceInput>;
  label: string;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { field, fieldState } = useController({ control, name: 'appName' });
  // Held as state, so that typing a name that starts like a catalog app keeps the text field open.
  const [isOther, setIsOther] = useState(
    field.value !== undefined && getAppGroup(field.value) === OTHER_APPS,
  );

  function selectApp(appName: string): void {
    if (appName === OTHER_APPS && isOther) return;
    setIsOther(appName === OTHER_APPS);
    field.onChange(appName === OTHER_APPS ? '' : appName);
  }

  return (
    <Column gap="md">
      <Field label={label} error={fieldState.error && !isOther ? t`Choose one` : undefined}>
        <ChipGroup
          label={label}
          options={getAppOptions(i18n)}
          value={isOther ? OTHER_APPS : field.value}
          onChange={selectApp}
        />
      </Field>
      {isOther && (
        <TextField control={control} name="appName" label={t`App name`} limit={APP_NAME_LIMIT} />
      )}
    </Column>
  );
}
