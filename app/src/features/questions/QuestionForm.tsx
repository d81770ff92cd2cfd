import {
  QUESTION_BODY_LIMIT,
  QUESTION_TITLE_LIMIT,
  type QuestionInput,
} from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipField } from '../../ui/form/ChipField';
import { PostFormScreen } from '../../ui/form/PostFormScreen';
import { TextField } from '../../ui/form/TextField';
import type { PostFormProps } from '../content/PostEditors';
import { SimilarQuestions } from '../search/SimilarQuestions';
import { getCategoryOptions } from './labels';

export function QuestionForm(props: PostFormProps<QuestionInput>): ReactNode {
  const { t, i18n } = useLingui();
  const { control } = props.draftForm.form;
  const typedTitle = useWatch({ control, name: 'title' });
  const labels = { category: t`Category`, title: t`Title`, body: t`Details (optional)` };
  return (
    <PostFormScreen {...props} fieldLabels={labels}>
      <ChipField
        control={control}
        name="category"
        label={labels.category}
        options={getCategoryOptions(i18n)}
      />
      <TextField
        control={control}
        name="title"
        label={labels.title}
        limit={QUESTION_TITLE_LIMIT}
        isWrapping
        placeholder={t`When should I ask for a second date?`}
      />
      {props.isNewPost && <SimilarQuestions typedTitle={typedTitle} />}
      <TextField
        control={control}
        name="body"
        label={labels.body}
        limit={QUESTION_BODY_LIMIT}
        placeholder={t`What has happened so far, and what are you unsure about?`}
        style={styles.body}
      />
    </PostFormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 150, maxHeight: 260 } });
