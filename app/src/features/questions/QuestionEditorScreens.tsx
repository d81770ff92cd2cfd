import {
  questionEndpoints,
  questionInputSchema,
  type QuestionInput,
} from '@atobanashi/contract/features/questions';
import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { ExistingPostEditor, NewPostEditor, type PostEditorConfig } from '../content/PostEditors';
import { QuestionForm } from './QuestionForm';

const EDITOR_CONFIG: PostEditorConfig<QuestionInput> = {
  kind: 'question',
  newTitle: msg`Ask a question`,
  editTitle: msg`Edit question`,
  schema: questionInputSchema,
  emptyValues: { title: '', body: '' },
  Form: QuestionForm,
  createPost: (callApi, values, idempotencyKey) =>
    callApi(questionEndpoints.createQuestion, values, { idempotencyKey }),
  updatePost: (callApi, values) => callApi(questionEndpoints.updateQuestion, values),
};

export function NewQuestionScreen(): ReactNode {
  return <NewPostEditor config={EDITOR_CONFIG} />;
}

export function EditQuestionScreen({ route }: ScreenProps<'EditQuestion'>): ReactNode {
  return <ExistingPostEditor config={EDITOR_CONFIG} id={route.params.id} />;
}
