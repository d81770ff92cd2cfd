import { experienceEndpoints, type Experience } from '@atobanashi/contract/features/experiences';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Byline } from '../../ui/content/Byline';
import { ContentMenu } from '../content/ContentMenu';

interface ExperienceBylineProps {
  experience: Experience;
  onDeleted?(): void;
}

export function ExperienceByline({ experience, onDeleted }: ExperienceBylineProps): ReactNode {
  const { id } = experience;
  const { callApi } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Byline
      content={experience}
      menu={
        <ContentMenu
          content={experience}
          onEdit={() => navigation.navigate('EditExperience', { id })}
          sendDelete={() => callApi(experienceEndpoints.deleteExperience, { id })}
          onDeleted={onDeleted}
        />
      }
    />
  );
}
