import { searchEndpoints } from '@atobanashi/contract/features/search';
import { splitSearchTerms } from '@atobanashi/contract/features/search/matches';
import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { NewPostButton } from '../content/NewPostButton';
import { AppFeedLinks } from './AppFeedLinks';
import { SearchResultCard } from './SearchResultCard';

export const SearchResults = observer(function SearchResults({
  searchText,
}: {
  searchText: string;
}): ReactNode {
  const { t } = useLingui();
  const { entities } = useAccount();
  const terms = splitSearchTerms(searchText);
  const query = usePagedQuery(
    searchEndpoints.searchPosts,
    { q: searchText },
    {
      isPersisted: false,
      // A snippet reveals the search text, and the entity store feeds the offline snapshot.
      onItemsLoaded: (results) => entities.putContents(results.map(({ snippet, ...post }) => post)),
    },
  );
  const items = query.items?.filter(({ id }) => entities.hasContent(id));
  return (
    <PagedList
      query={{ ...query, items }}
      header={<AppFeedLinks terms={terms} />}
      renderItem={(result) => <SearchResultCard result={result} terms={terms} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          message={t`Nothing found. Try fewer or shorter words, or ask everyone.`}
          action={<NewPostButton kind="question" />}
        />
      }
    />
  );
});
