import { ApiError } from '@atobanashi/contract/core/errors';
import { foldName } from '@atobanashi/contract/core/text';
import { profileEndpoints as endpoints } from '@atobanashi/contract/features/profiles';
import { HOUR_MS } from '../../core/clock';
import { acquireLock, isConstraintViolation } from '../../core/database/database';
import { runTransaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { createThrottle } from '../../core/throttle';
import { takeRetainedSuspension } from '../accounts/retained-suspensions';
import { encodeAvatar, replaceAvatar } from './avatars';
import { findUser, getUser } from './queries';

function rethrowNicknameConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'users_nickname_unique')) throw error;
  throw new ApiError('already_exists', 'nickname already exists', {
    fields: { nickname: 'already_exists' },
  });
}

export function registerProfileRoutes(context: RouteContext): void {
  const { addRoute, config, db, throttles } = context;
  const uploadThrottle = createThrottle({ maxCount: 20, windowMs: HOUR_MS });

  addRoute(endpoints.createProfile, async ({ input: { nickname, mbti = null }, viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    return runTransaction(context, async (transaction) => {
      await acquireLock(transaction.db, `profile:${viewer.id}`);
      const existingUser = await findUser(transaction.db, viewer.id);
      // An identical request is a retry whose first response was lost.
      if (existingUser?.nickname === nickname && existingUser.mbti === mbti) return existingUser;
      if (existingUser) throw new ApiError('already_exists', 'The account already has a profile');
      const suspensionReason = await takeRetainedSuspension(
        transaction,
        config.jwtSecret,
        viewer.id,
      );
      await transaction.db
        .insertInto('users')
        .values({
          id: viewer.id,
          nickname,
          nickname_key: foldName(nickname),
          mbti,
          status: suspensionReason ? 'suspended' : 'active',
          suspension_reason: suspensionReason,
          age_confirmed_at: transaction.now,
          created_at: transaction.now,
        })
        .execute()
        .catch(rethrowNicknameConflict);
      return getUser(transaction.db, viewer.id);
    });
  });

  addRoute(endpoints.getProfile, ({ viewer }) => getUser(db, viewer.id));

  addRoute(endpoints.updateProfile, async ({ input: { nickname, mbti }, viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    await db
      .updateTable('users')
      .set((eb) => ({
        nickname,
        nickname_key: nickname && foldName(nickname),
        mbti,
        version: eb('version', '+', 1),
      }))
      .where('id', '=', viewer.id)
      .where('status', '<>', 'deleted')
      .execute()
      .catch(rethrowNicknameConflict);
    return getUser(db, viewer.id);
  });

  addRoute(endpoints.uploadAvatar, async ({ request, viewer }) => {
    await uploadThrottle.consumePoint(viewer.id);
    const image = await encodeAvatar(request.body);
    await runTransaction(context, (transaction) => replaceAvatar(transaction, viewer.id, image));
    return getUser(db, viewer.id);
  });

  addRoute(endpoints.deleteAvatar, async ({ viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    await runTransaction(context, (transaction) => replaceAvatar(transaction, viewer.id, null));
    return getUser(db, viewer.id);
  });

  addRoute(endpoints.getAvatar, async ({ input, reply }) => {
    const avatar = await db
      .selectFrom('avatars')
      .select('image')
      .where('id', '=', input.id)
      .executeTakeFirstOrThrow(createNotFoundError);
    // Private, so that no shared cache keeps serving a removed avatar.
    reply.header('cache-control', 'private, max-age=31536000, immutable');
    return avatar.image;
  });
}
