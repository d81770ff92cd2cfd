import { replyEndpoints } from '@atobanashi/contract/features/replies';
import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContentIds } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { OpenHomeButton } from '../content/OpenHomeButton';
import { ReplyCard } from './ReplyCard';

export const MyReplyList = observer(function MyReplyList(): ReactNode {
  const { t } = useLingui();
  return (
    <PagedList
      query={useContentIds(replyEndpoints.listMyReplies, {})}
      renderItem={(id) => <ReplyCard id={id} showsParent />}
      emptyState={
        <EmptyState
          icon={MessageCircle}
          message={t`Your replies will be collected here.`}
          action={<OpenHomeButton />}
        />
      }
    />
  );
});
