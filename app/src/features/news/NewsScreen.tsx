import { newsEndpoints } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { NewsEntry } from './NewsEntry';
import { NewsSheet } from './NewsSheet';

export function NewsScreen(): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const query = usePagedQuery(newsEndpoints.listNews, {});
  return (
    <Screen title={t`News`}>
      <PagedList
        query={query}
        renderItem={(item) => (
          <NewsEntry item={item} onPress={() => openSheet(<NewsSheet item={item} />)} />
        )}
        emptyState={
          <EmptyState
            icon={Newspaper}
            message={t`No news yet. Stories about matching apps will appear here.`}
            action={
              <Button
                variant="secondary"
                label={t`Check again`}
                isBusy={query.isFetching}
                onPress={query.refreshList}
              />
            }
          />
        }
      />
    </Screen>
  );
}
