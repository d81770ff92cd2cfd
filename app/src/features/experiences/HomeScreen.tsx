import { experienceEndpoints } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useContentIds } from '../../core/data/use-paged-query';
import { useRootNavigation } from '../../core/navigation';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { PagedList } from '../../ui/list/PagedList';
import { useTabListRef } from '../../ui/list/use-tab-list-ref';
import { Screen } from '../../ui/Screen';
import { InboxButton } from '../inbox/InboxButton';
import { NewsButton } from '../news/NewsButton';
import { SearchButton } from '../search/SearchButton';
import { CompareAppsLink } from '../insights/CompareAppsLink';
import { EmptyFeed } from './EmptyFeed';
import { ExperienceCard } from './ExperienceCard';
import { FeedStore } from './feed-store';
import { FeedFilterBar } from './FeedFilterBar';
import { NewPostsPill } from './NewPostsPill';

export const HomeScreen = observer(function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const listRef = useTabListRef();

  const feed = account.getStore(FeedStore);
  const query = useContentIds(experienceEndpoints.listExperiences, feed.filters);
  const newPostIds = query.items ? feed.getNewPostIds(query.items[0]) : [];

  function showNewPosts(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    feed.dismissArrivals(newPostIds);
    void query.refreshList();
  }

  return (
    <Screen
      title={t`Atobanashi`}
      actions={
        <>
          <SearchButton />
          <NewsButton />
          <InboxButton />
        </>
      }
    >
      <FeedFilterBar filters={feed.filters} onChange={feed.setFilters} />
      <Column isFlexible>
        <PagedList
          listRef={listRef}
          query={query}
          header={<CompareAppsLink />}
          renderItem={(id) => <ExperienceCard id={id} />}
          emptyState={<EmptyFeed filters={feed.filters} onChange={feed.setFilters} />}
          onRefresh={() => feed.dismissArrivals(newPostIds)}
        />
        {newPostIds.length > 0 && (
          <NewPostsPill postCount={newPostIds.length} onPress={showNewPosts} />
        )}
      </Column>
      <IconButton
        icon={Plus}
        label={t`Share an experience`}
        variant="floating"
        isDisabled={!account.canWrite}
        onPress={() => navigation.navigate('NewExperience')}
      />
    </Screen>
  );
});
