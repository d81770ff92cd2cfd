import {
  EXPERIENCE_BODY_LIMIT,
  type ExperienceInput,
} from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ChipField } from '../../ui/form/ChipField';
import { Field } from '../../ui/form/Field';
import { PostFormScreen } from '../../ui/form/PostFormScreen';
import { TextField } from '../../ui/form/TextField';
import type { PostFormProps } from '../content/PostEditors';
import { AppNameField } from './AppNameField';
import { OutcomeField, TroubleField } from './FollowUpFields';
import { getAgeBandOptions, getGenderOptions } from './labels';
import { StarInput } from './Stars';

const MIN_AGE_GRID_WIDTH = 360;

export function ExperienceForm(props: PostFormProps<ExperienceInput>): ReactNode {
  const { t, i18n } = useLingui();
  const { control } = props.draftForm.form;
  const { width: windowWidth } = useWindowDimensions();
  const labels = {
    appName: t`App you met on`,
    partnerGender: t`Partner's gender`,
    partnerAgeBand: t`Partner's age`,
    satisfaction: t`Satisfaction`,
    body: t`Impressions`,
  };
  return (
    <PostFormScreen {...props} fieldLabels={labels}>
      <AppNameField control={control} label={labels.appName} />
      <ChipField
        control={control}
        name="partnerGender"
        label={labels.partnerGender}
        options={getGenderOptions(i18n)}
      />
      <ChipField
        control={control}
        name="partnerAgeBand"
        label={labels.partnerAgeBand}
        options={getAgeBandOptions(i18n)}
        isGrid={windowWidth >= MIN_AGE_GRID_WIDTH}
      />
      <Controller
        control={control}
        name="satisfaction"
        render={({ field, fieldState }) => (
          <Field
            label={labels.satisfaction}
            hint={t`Stars rate the date, never the person.`}
            error={fieldState.error && t`Choose one`}
          >
            <StarInput label={labels.satisfaction} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="body"
        label={labels.body}
        limit={EXPERIENCE_BODY_LIMIT}
        placeholder={t`Where did you go, what did you talk about, and how did you feel on the way home?`}
        style={styles.body}
      />
      <OutcomeField control={control} />
      <TroubleField control={control} />
    </PostFormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180, maxHeight: 260 } });
