import type { Post } from '@atobanashi/contract/core/content';
import { replyEndpoints, type Reply } from '@atobanashi/contract/features/replies';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { useAccount } from '../../core/context';
import { refetchPost } from '../../core/data/content-events';
import { getQueryKey } from '../../core/data/query-client';
import { useContentIds } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { ReplyCard } from './ReplyCard';
import { ReplyComposer } from './ReplyComposer';

interface ThreadScreenProps {
  title: string;
  post: Post;
  /** The post in full, above its replies. */
  header: ReactElement;
  composerLabel: string;
  emptyMessage: string;
  /** Listed first, whichever page it lies on. */
  pinnedReplyId?: string | null;
  renderReply?(id: string): ReactElement;
}

/** A post with its live replies and the reply box. */
export const ThreadScreen = observer(function ThreadScreen({
  title,
  post,
  header,
  composerLabel,
  emptyMessage,
  pinnedReplyId,
  renderReply = (id) => <ReplyCard id={id} />,
}: ThreadScreenProps): ReactNode {
  const { id: parentId, replyVersion } = post;
  const account = useAccount();
  const { entities, queryClient } = account;
  const listRef = useRef<FlatList<string>>(null);
  const shouldScrollToEnd = useRef(false);
  const query = useContentIds(replyEndpoints.listReplies, { parentId });
  // The member's new replies show at once, even if they lie on a page that has not been loaded.
  const [sentIds, setSentIds] = useState<string[]>([]);
  const pinnedIds = pinnedReplyId ? [pinnedReplyId] : [];
  const items =
    query.items &&
    [...new Set([...pinnedIds, ...query.items, ...sentIds])].filter((id) =>
      entities.hasContent(id),
    );

  const initialReplyVersion = useRef(replyVersion);
  useEffect(() => {
    const queryKey = getQueryKey(replyEndpoints.listReplies, { parentId });
    // The request that this screen started with already covers its initial version.
    const isCovered =
      replyVersion === initialReplyVersion.current && queryClient.isFetching({ queryKey }) > 0;
    if (!isCovered) void queryClient.invalidateQueries({ queryKey });
  }, [queryClient, parentId, replyVersion]);

  function showSentReply(reply: Reply): void {
    shouldScrollToEnd.current = true;
    setSentIds((ids) => [...ids, reply.id]);
  }

  function scrollToSentReply(_width: number, height: number): void {
    if (shouldScrollToEnd.current)
      listRef.current?.scrollToOffset({ offset: height, animated: false });
    shouldScrollToEnd.current = false;
  }

  return (
    <Screen
      title={title}
      footer={
        post.status === 'visible' && (
          <ReplyComposer parentId={parentId} label={composerLabel} onSent={showSentReply} />
        )
      }
    >
      <PagedList
        listRef={listRef}
        query={{ ...query, items }}
        header={header}
        renderItem={renderReply}
        emptyState={<EmptyState icon={MessageCircle} message={emptyMessage} />}
        onRefresh={() => refetchPost(account, parentId)}
        onContentSizeChange={scrollToSentReply}
      />
    </Screen>
  );
});
