import { replyEndpoints } from '@atobanashi/contract/features/replies';
import { refetchPost } from '../../core/data/content-events';
import { invalidateEndpoints, type DataSource } from '../../core/data/query-client';

/** After the member's own reply or deletion. The parent's new `replyVersion` reloads an open thread. */
export function refetchThread(source: DataSource, parentId: string): void {
  refetchPost(source, parentId);
  invalidateEndpoints(source, [replyEndpoints.listMyReplies]);
}
