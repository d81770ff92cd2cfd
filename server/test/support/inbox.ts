import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ApiClient } from '../../dev/api-client';

export function setLike(member: ApiClient, experienceId: string, on: boolean) {
  return member.callApi(api.setReaction, { experienceId, kind: 'like', on });
}

export async function markAllRead(member: ApiClient) {
  const { items } = await member.callApi(api.listInbox);
  await member.callApi(api.markInboxRead, { lastReadId: items[0]!.id });
}
