import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ApiClient } from '../../dev/api-client';

export function setLike(member: ApiClient, experienceId: string, on: boolean) {
  return member.callApi(api.setReaction, { experienceId, kind: 'like', on });
}

export async function getLatestEntryId(member: ApiClient) {
  const [entry] = (await member.callApi(api.listInbox)).items;
  if (!entry) throw new Error('The inbox is empty');
  return entry.id;
}

export async function markAllRead(member: ApiClient) {
  await member.callApi(api.markInboxRead, { lastReadId: await getLatestEntryId(member) });
}
