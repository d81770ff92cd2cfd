import {
  experienceEndpoints,
  experienceInputSchema,
  type ExperienceInput,
} from '@atobanashi/contract/features/experiences';
import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import type { ScreenProps } from '../../core/navigation';
import { ExistingPostEditor, NewPostEditor, type PostEditorConfig } from '../content/PostEditors';
import { ExperienceForm } from './ExperienceForm';
import { FeedStore } from './feed-store';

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
  const feed = useAccount().getStore(FeedStore);
  return <NewPostEditor config={EDITOR_CONFIG} onPosted={feed.revealPost} />;
}

export function EditExperienceScreen({ route }: ScreenProps<'EditExperience'>): ReactNode {
  return <ExistingPostEditor config={EDITOR_CONFIG} id={route.params.id} />;
}
