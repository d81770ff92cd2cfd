import {
  experienceEndpoints,
  experienceInputSchema,
  type ExperienceInput,
} from '@atobanashi/contract/features/experiences';
import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { ExistingPostEditor, NewPostEditor, type PostEditorConfig } from '../content/PostEditors';
import { ExperienceForm } from './ExperienceForm';

const EDITOR_CONFIG: PostEditorConfig<ExperienceInput> = {
  kind: 'experience',
  newTitle: msg`Share an experience`,
  editTitle: msg`Edit experience`,
  schema: experienceInputSchema,
  emptyValues: { body: '' },
  Form: ExperienceForm,
  createPost: (callApi, values, idempotencyKey) =>
    callApi(experienceEndpoints.createExperience, values, { idempotencyKey }),
  updatePost: (callApi, values) => callApi(experienceEndpoints.updateExperience, values),
};

export function NewExperienceScreen(): ReactNode {
  return <NewPostEditor config={EDITOR_CONFIG} />;
}

export function EditExperienceScreen({ route }: ScreenProps<'EditExperience'>): ReactNode {
  return <ExistingPostEditor config={EDITOR_CONFIG} id={route.params.id} />;
}
