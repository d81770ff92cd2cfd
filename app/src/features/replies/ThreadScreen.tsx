import type { Post } from '@atobanashi/contract/core/content';
import { replyEndpoints, type Reply } from '@atobanashi/contract/features/replies';
import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../core/context';
import { refetchPost } from '../../core/data/content-events';
import { getQueryKey } from '../../core/data/query-client';
import type { PostQuery } from '../../core/data/use-content';
import { useContentIds } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { RefetchError } from '../../ui/RefetchError';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { useToast } from '../../ui/Toast';
import { LinkedReply } from './LinkedReply';
import { ReplyCard } from './ReplyCard';
import { ReplyComposer } from './ReplyComposer';
import { useScrollToEnd } from './use-scroll-to-end';

/** In a thread no longer than this, a linked reply is easy to find at its position. */
const SHORT_THREAD_REPLY_COUNT = 3;

interface ThreadScreenProps {
  title: string;
  post: Post;
  postQuery: Omit<PostQuery<Post>, 'post'>;
  /** The post in full, above its replies. */
  header: ReactElement;
  repliesHeading: string;
  composerLabel: string;
  emptyMessage: string;
  /** Listed first, whichever page it lies on. */
  pinnedReplyId?: string | null;
  /** Repeated above the replies of a long thread. */
  linkedReplyId?: string;
  renderReply?(id: string): ReactElement;
}

/** A post with its live replies and the reply box. */
export const ThreadScreen = observer(function ThreadScreen({
  title,
  post,
  postQuery,
  header,
  repliesHeading,
  composerLabel,
  emptyMessage,
  pinnedReplyId,
  linkedReplyId,
  renderReply = (id) => <ReplyCard id={id} />,
}: ThreadScreenProps): ReactNode {
  const { id: parentId, replyVersion } = post;
  const { t } = useLingui();
  const showToast = useToast();
  const account = useAccount();
  const { entities, queryClient } = account;
  const { listRef, startScrolling, markLastRowMounted, onContentSizeChange } = useScrollToEnd();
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
    setSentIds((ids) => [...ids, reply.id]);
    // Scrolling to the end would load the next page, which pushes the reply out of view again.
    if (query.hasNextPage) showToast(t`Sent. It is at the end of the thread.`);
    else startScrolling();
  }

  function renderRow(id: string): ReactElement {
    return (
      <View ref={id === sentIds.at(-1) ? markLastRowMounted : undefined}>{renderReply(id)}</View>
    );
  }

  const showsLinkedReply =
    linkedReplyId !== undefined &&
    linkedReplyId !== pinnedReplyId &&
    post.replyCount > SHORT_THREAD_REPLY_COUNT;
  // Without `body` the header shows only an excerpt. If the replies failed too, the list says so.
  const showsPostError = post.body === undefined && postQuery.error !== null && !query.error;

  return (
    <Screen
      title={title}
      footer={
        post.status === 'visible' && (
          <ReplyComposer parentId={parentId} label={composerLabel} onSent={showSentReply} />
        )
      }
    >
      {showsPostError && (
        <RefetchError isFetching={postQuery.isFetching} onRetry={postQuery.refetch} />
      )}
      <PagedList
        listRef={listRef}
        query={{ ...query, items }}
        header={
          <>
            {header}
            {showsLinkedReply && (
              <LinkedReply id={linkedReplyId} parentId={parentId} renderReply={renderReply} />
            )}
            <SectionHeading title={repliesHeading} />
          </>
        }
        renderItem={renderRow}
        emptyState={<EmptyState icon={MessageCircle} message={emptyMessage} />}
        onRefresh={() => refetchPost(account, parentId)}
        onContentSizeChange={onContentSizeChange}
      />
    </Screen>
  );
});
