import type { SpotLikeState } from '@atobanashi/contract/features/spots';
import { isOpenTo } from '../../core/content/visibility';
import type { Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';

/** Sets the viewer's like to `on`. The counter changes only if the like does. */
export async function setSpotLike(
  { db, now }: Transaction,
  viewerId: string,
  { id, on }: { id: string; on: boolean },
): Promise<SpotLikeState> {
  const current = await db
    .selectFrom('spots')
    .innerJoin('content', 'content.id', 'spots.id')
    .select(['like_count as likeCount', 'like_version as likeVersion'])
    .where('spots.id', '=', id)
    .where(isOpenTo(viewerId))
    .forNoKeyUpdate('spots')
    .executeTakeFirstOrThrow(createNotFoundError);

  const change = on
    ? db
        .insertInto('spot_likes')
        .values({ spot_id: id, user_id: viewerId, created_at: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('spot_id')
    : db
        .deleteFrom('spot_likes')
        .where('spot_id', '=', id)
        .where('user_id', '=', viewerId)
        .returning('spot_id');
  const changedRow = await change.executeTakeFirst();
  if (!changedRow) return { ...current, liked: on };

  const likeCount = current.likeCount + (on ? 1 : -1);
  const likeVersion = current.likeVersion + 1;
  await db
    .updateTable('spots')
    .set({ like_count: likeCount, like_version: likeVersion })
    .where('id', '=', id)
    .execute();
  return { likeCount, likeVersion, liked: on };
}
