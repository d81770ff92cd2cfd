import type { ExperienceInput, TroubleTag } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import { Row } from '../../ui/Layout';
import { SPACE } from '../../ui/tokens';
import { DateSafetyLink } from '../safety/DateSafetyLink';
import { getOutcomeOptions, getTroubleOptions } from './labels';

interface FollowUpFieldProps {
  control: Control<ExperienceInput>;
}

/** Pressing the selected chip clears the field. */
export function OutcomeField({ control }: FollowUpFieldProps): ReactNode {
  const { t, i18n } = useLingui();
  const { field } = useController({ control, name: 'outcome' });
  const label = t`What came next (optional)`;
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={getOutcomeOptions(i18n)}
        value={field.value}
        onChange={(outcome) => field.onChange(outcome === field.value ? null : outcome)}
      />
    </Field>
  );
}

export function TroubleField({ control }: FollowUpFieldProps): ReactNode {
  const { t, i18n } = useLingui();
  const { field } = useController({ control, name: 'troubleTags' });
  const label = t`Trouble, if there was any (optional)`;
  const tags = field.value ?? [];

  function toggleTag(tag: TroubleTag): void {
    field.onChange(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  }

  return (
    <Field label={label}>
      <Row role="group" aria-label={label} isWrapping style={styles.chips}>
        {getTroubleOptions(i18n).map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={tags.includes(option.value)}
            onPress={() => toggleTag(option.value)}
          />
        ))}
      </Row>
      {tags.includes('scam') && <DateSafetyLink />}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACE.sm } });
