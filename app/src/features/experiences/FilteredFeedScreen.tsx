import { experienceEndpoints } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContentIds } from '../../core/data/use-paged-query';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { EmptyFeed } from './EmptyFeed';
import { ExperienceCard } from './ExperienceCard';
import { FeedFilterBar } from './FeedFilterBar';

/** The posts behind a figure or a search. Unlike Home, it has a way back to that screen. */
export const FilteredFeedScreen = observer(function FilteredFeedScreen({
  navigation,
  route: { params: filters = {} },
}: ScreenProps<'FilteredFeed'>): ReactNode {
  const { t } = useLingui();
  const query = useContentIds(experienceEndpoints.listExperiences, filters);
  return (
    <Screen title={t`Experiences`}>
      <FeedFilterBar filters={filters} onChange={navigation.replaceParams} />
      <PagedList
        query={query}
        renderItem={(id) => <ExperienceCard id={id} />}
        emptyState={<EmptyFeed filters={filters} onChange={navigation.replaceParams} />}
      />
    </Screen>
  );
});
