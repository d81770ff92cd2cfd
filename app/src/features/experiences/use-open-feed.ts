import type { FeedFilters } from '@atobanashi/contract/features/experiences';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { FeedStore } from './feed-store';

/** Returns a function that goes back to Home and replaces its filters. */
export function useOpenFeed(): (filters: FeedFilters) => void {
  const feed = useAccount().getStore(FeedStore);
  const navigation = useRootNavigation();
  return (filters) => {
    feed.setFilters(filters);
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}
