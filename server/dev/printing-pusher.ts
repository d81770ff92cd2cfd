import { randomUUID } from 'node:crypto';
import type { Pusher } from '../src/core/push/pusher';

export const printingPusher: Pusher = {
  async sendPushes(pushes) {
    for (const { token, text } of pushes) console.log(`\nPush to ${token}: ${text}`);
    return new Map(
      pushes.map(({ token }) => [token, { status: 'accepted', ticketId: randomUUID() }]),
    );
  },
  async fetchReceipts(ticketIds) {
    return new Map(ticketIds.map((id) => [id, { status: 'delivered' }]));
  },
};
