import {
  experienceEndpoints,
  experienceInputSchema,
  type Experience,
} from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { invalidateEndpoints, type DataSource } from '../../core/data/query-client';
import { usePost } from '../../core/data/use-content';
import { useDraftForm } from '../../core/forms/use-draft-form';
import { useRootNavigation, type ScreenProps } from '../../core/navigation';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { ExperienceForm } from './ExperienceForm';

function storeSavedExperience(source: DataSource, experience: Experience): Experience {
  source.entities.putContents([experience]);
  invalidateEndpoints(source, [
    experienceEndpoints.listExperiences,
    experienceEndpoints.listMyExperiences,
  ]);
  return experience;
}

export function NewExperienceScreen({ navigation }: ScreenProps<'NewExperience'>): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const draftForm = useDraftForm({
    draftKey: 'experience.new',
    schema: experienceInputSchema,
    defaultValues: { body: '' },
    sendValues: async (values, idempotencyKey) =>
      storeSavedExperience(
        account,
        await account.callApi(experienceEndpoints.createExperience, values, { idempotencyKey }),
      ),
    onSent: ({ id }) => navigation.replace('Experience', { id }),
  });
  return (
    <ExperienceForm title={t`Share an experience`} submitLabel={t`Post`} draftForm={draftForm} />
  );
}

export const EditExperienceScreen = observer(function EditExperienceScreen({
  route,
}: ScreenProps<'EditExperience'>): ReactNode {
  const { t } = useLingui();
  const query = usePost('experience', route.params.id);
  if (query.post?.body === undefined)
    return <PostPlaceholder title={t`Edit experience`} query={query} />;
  return <ExperienceEditor key={query.post.id} experience={query.post} />;
});

function ExperienceEditor({ experience }: { experience: Experience }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const { id } = experience;
  const draftForm = useDraftForm({
    draftKey: `experience.${id}`,
    schema: experienceInputSchema,
    defaultValues: experienceInputSchema.cast(experience, { stripUnknown: true }),
    sendValues: async (values) =>
      storeSavedExperience(
        account,
        await account.callApi(experienceEndpoints.updateExperience, { id, ...values }),
      ),
    onSent: () => navigation.popTo('Experience', { id }),
  });
  return <ExperienceForm title={t`Edit experience`} submitLabel={t`Save`} draftForm={draftForm} />;
}
