import { experienceEndpoints } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContentIds } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { OpenHomeButton } from '../content/OpenHomeButton';
import { ExperienceCard } from './ExperienceCard';
import { ShareExperienceButton } from './ShareExperienceButton';

export const MyExperienceList = observer(function MyExperienceList(): ReactNode {
  const { t } = useLingui();
  return (
    <PagedList
      query={useContentIds(experienceEndpoints.listMyExperiences, {})}
      renderItem={(id) => <ExperienceCard id={id} />}
      emptyState={
        <EmptyState
          icon={NotebookPen}
          message={t`Your experiences will be collected here.`}
          action={<ShareExperienceButton />}
        />
      }
    />
  );
});

export const LikedExperienceList = observer(function LikedExperienceList(): ReactNode {
  const { t } = useLingui();
  return (
    <PagedList
      query={useContentIds(experienceEndpoints.listLikedExperiences, {})}
      renderItem={(id) => <ExperienceCard id={id} />}
      emptyState={
        <EmptyState
          icon={Heart}
          message={t`Experiences that you like will be collected here.`}
          action={<OpenHomeButton />}
        />
      }
    />
  );
});
