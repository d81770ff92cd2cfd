import { talkEndpoints, type TalkLibrary } from '@atobanashi/contract/features/talk';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../core/context';
import { getQueryKey, type DataSource } from '../../core/data/query-client';

export const LIBRARY_QUERY_KEY = getQueryKey(talkEndpoints.getTalkLibrary);

/** Downloads the library only if the cached revision is out of date. */
async function fetchLibrary({ callApi, queryClient }: DataSource): Promise<TalkLibrary> {
  const cachedLibrary = queryClient.getQueryData<TalkLibrary>(LIBRARY_QUERY_KEY);
  if (cachedLibrary) {
    const { revision } = await callApi(talkEndpoints.getTalkRevision, {});
    if (revision === cachedLibrary.revision) return cachedLibrary;
  }
  return callApi(talkEndpoints.getTalkLibrary, {});
}

/** Loads every genre and topic into the offline snapshot, and revalidates on each reconnection. */
export function useTalkLibrary(): UseQueryResult<TalkLibrary> {
  const account = useAccount();
  return useQuery({
    queryKey: LIBRARY_QUERY_KEY,
    queryFn: () => fetchLibrary(account),
    meta: { isPersisted: true, holdsContentIds: false },
  });
}
