import { inboxEndpoints } from '@atobanashi/contract/features/inbox';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { NewPostButton } from '../content/NewPostButton';
import { InboxRow } from './InboxRow';
import { useReadState } from './use-read-state';

export const InboxScreen = observer(function InboxScreen(): ReactNode {
  const { t } = useLingui();
  const query = usePagedQuery(inboxEndpoints.listInbox, {});
  const highlightedIds = useReadState(query.items);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  return (
    <Screen title={t`Inbox`}>
      <PagedList
        query={query}
        renderItem={(entry) => (
          <InboxRow
            entry={entry}
            isNew={highlightedIds.includes(entry.id) && !openedIds.includes(entry.id)}
            onOpen={() => setOpenedIds([...openedIds, entry.id])}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            message={t`Replies and reactions to your posts will arrive here.`}
            action={<NewPostButton kind="experience" />}
          />
        }
      />
    </Screen>
  );
});
