import type { Locale } from '@atobanashi/contract/core/fields';
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../core/clock';
import type { Job } from '../../core/jobs';
import type { PushFailure, PushTicket } from '../../core/push/pusher';
import type { Services } from '../../core/services';
import { countUnreadEntries, selectLatestEntryId } from './queries';

const MIN_PUSH_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_BACKOFF_EXPONENT = 6;
// Expo advises this delay, and deletes a receipt after a day.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

/** Shown on a lock screen, so it names neither the subject of the app nor what happened. */
const PUSH_TEXTS: Record<Locale, string> = {
  ja: '新しいお知らせがあります',
  en: 'You have a new notification',
};

interface DueDevice {
  token: string;
  locale: Locale;
  account_id: string;
  last_entry_id: string;
  latest_entry_id: string;
}

/**
 * Returns the devices that have new entries, and schedules their retry in advance. So a crash loses
 * no push, and a concurrent run claims none of them.
 */
function claimDueDevices({ db, clock }: Services): Promise<DueDevice[]> {
  const now = clock.now();
  const latestEntryId = selectLatestEntryId(sql.ref('sessions.account_id'));
  const backoff = sql`interval '1 minute' * 2 ^ least(attempt_count + 1, ${MAX_BACKOFF_EXPONENT})`;
  return db
    .updateTable('push_devices')
    .from('sessions')
    .set({
      attempt_count: sql`attempt_count + 1`,
      next_push_at: sql`${now}::timestamptz + ${backoff}`,
    })
    .whereRef('sessions.id', '=', 'push_devices.session_id')
    .where('sessions.expires_at', '>', now)
    .where('next_push_at', '<=', now)
    .where('last_entry_id', '<', latestEntryId)
    .returning(['token', 'locale', 'account_id', 'last_entry_id'])
    .returning(latestEntryId.as('latest_entry_id'))
    .$narrowType<{ locale: Locale }>()
    .execute();
}

/** Cancels the retry, and allows the device's next push after `delayMs`. */
async function releaseDevice(
  { db, clock }: Services,
  device: DueDevice,
  delayMs: number,
): Promise<void> {
  await db
    .updateTable('push_devices')
    .set({
      last_entry_id: device.latest_entry_id,
      attempt_count: 0,
      next_push_at: addMilliseconds(clock.now(), delayMs),
    })
    .where('token', '=', device.token)
    .execute();
}

async function handleFailure(
  { db, log }: Services,
  token: string,
  failure: PushFailure,
): Promise<void> {
  if (failure.status === 'unregistered')
    await db.deleteFrom('push_devices').where('token', '=', token).execute();
  else log.warn(failure, 'Push failed');
}

async function handleTicket(
  services: Services,
  device: DueDevice,
  ticket: PushTicket,
): Promise<void> {
  if (ticket.status !== 'retryable') await releaseDevice(services, device, MIN_PUSH_INTERVAL_MS);
  if (ticket.status !== 'accepted') return handleFailure(services, device.token, ticket);
  // Inserts nothing if the device has signed out during the request.
  await sql`
    INSERT INTO push_tickets (id, token, sent_at)
    SELECT ${ticket.ticketId}, token, ${services.clock.now()} FROM push_devices
    WHERE token = ${device.token} FOR KEY SHARE
  `.execute(services.db);
}

/** Polls for new entries, so that a reply or reaction enqueues nothing and a burst gives one push. */
export const sendPushesJob: Job = {
  name: 'sendPushes',
  schedule: '* * * * *',
  async run(services) {
    const devices: DueDevice[] = [];
    for (const device of await claimDueDevices(services)) {
      const newCount = await countUnreadEntries(
        services.db,
        device.account_id,
        device.last_entry_id,
      );
      if (newCount > 0) devices.push(device);
      else await releaseDevice(services, device, 0);
    }
    const ticketsByToken = await services.pusher.sendPushes(
      devices.map(({ token, locale }) => ({ token, text: PUSH_TEXTS[locale] })),
    );
    for (const device of devices) {
      const ticket = ticketsByToken.get(device.token);
      if (ticket) await handleTicket(services, device, ticket);
    }
  },
};

export const checkPushReceiptsJob: Job = {
  name: 'checkPushReceipts',
  schedule: '*/15 * * * *',
  async run(services) {
    const { db, clock, pusher } = services;
    await db
      .deleteFrom('push_tickets')
      .where('sent_at', '<=', addMilliseconds(clock.now(), -RECEIPT_LIFETIME_MS))
      .execute();
    const tickets = await db
      .selectFrom('push_tickets')
      .select(['id', 'token'])
      .where('sent_at', '<=', addMilliseconds(clock.now(), -RECEIPT_DELAY_MS))
      .execute();
    const receiptsById = await pusher.fetchReceipts(tickets.map(({ id }) => id));
    for (const { id, token } of tickets) {
      const receipt = receiptsById.get(id);
      if (!receipt) continue;
      if (receipt.status !== 'delivered') await handleFailure(services, token, receipt);
      // The push is repeated if anything is still unread.
      if (receipt.status === 'retryable')
        await db
          .updateTable('push_devices')
          .set({ last_entry_id: 0 })
          .where('token', '=', token)
          .execute();
      await db.deleteFrom('push_tickets').where('id', '=', id).execute();
    }
  },
};
