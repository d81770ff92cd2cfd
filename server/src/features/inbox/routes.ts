import {
  inboxEndpoints as endpoints,
  type PushDeviceInput,
} from '@atobanashi/contract/features/inbox';
import { sql } from 'kysely';
import { acquireLock } from '../../core/database/database';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { notifyInboxChanged } from '../../core/inbox';
import type { Viewer } from '../../core/sessions';
import { countUnreadEntries, fetchInboxPage, selectLatestEntryId } from './queries';

async function savePushDevice(
  { db, now }: Transaction,
  viewer: Viewer,
  { token, locale }: PushDeviceInput,
): Promise<void> {
  await acquireLock(db, `pushToken:${token}`);
  // Deletes the session's previous token, and the token's previous session.
  await db
    .deleteFrom('push_devices')
    .where((eb) => eb.or({ session_id: viewer.sessionId, token }))
    .where((eb) => eb.not(eb.and({ session_id: viewer.sessionId, token })))
    .execute();
  await db
    .insertInto('push_devices')
    .values({
      session_id: viewer.sessionId,
      token,
      locale,
      last_entry_id: selectLatestEntryId(viewer.id),
      next_push_at: now,
    })
    .onConflict((conflict) => conflict.column('session_id').doUpdateSet({ locale }))
    .execute();
}

export function registerInboxRoutes(context: RouteContext): void {
  const { addRoute, db } = context;

  addRoute(endpoints.listInbox, ({ input, viewer }) => fetchInboxPage(db, viewer.id, input.cursor));

  addRoute(endpoints.countUnread, async ({ viewer }) => ({
    unreadCount: await countUnreadEntries(db, viewer.id),
  }));

  addRoute(endpoints.markInboxRead, async ({ input, viewer }) => {
    // The cursor neither moves back nor covers entries that do not exist yet.
    await sql`
      INSERT INTO inbox_cursors (account_id, last_read_id)
      VALUES (${viewer.id}, least(${input.lastReadId}, ${selectLatestEntryId(viewer.id)}))
      ON CONFLICT (account_id)
      DO UPDATE SET last_read_id = greatest(inbox_cursors.last_read_id, excluded.last_read_id)
    `.execute(db);
    notifyInboxChanged(context, viewer.id);
    return { unreadCount: await countUnreadEntries(db, viewer.id) };
  });

  addRoute(endpoints.registerPushDevice, ({ input, viewer }) =>
    runTransaction(context, (transaction) => savePushDevice(transaction, viewer, input)),
  );

  addRoute(endpoints.unregisterPushDevice, async ({ viewer }) => {
    await db.deleteFrom('push_devices').where('session_id', '=', viewer.sessionId).execute();
  });
}
