import type { Endpoint, InputOf } from '@atobanashi/contract/core/endpoint';
import type { talkEndpoints } from '@atobanashi/contract/features/talk';
import { useAccount } from '../../../core/context';
import { LIBRARY_QUERY_KEY } from '../use-talk-library';

type LibraryEndpoint = Endpoint & Pick<typeof talkEndpoints.getTalkLibrary, 'response'>;
type EditLibrary = <E extends LibraryEndpoint>(endpoint: E, input: InputOf<E>) => Promise<void>;

/** Returns a function that sends an edit and caches the library in its response. */
export function useEditLibrary(): EditLibrary {
  const { callApi, queryClient } = useAccount();
  return async (endpoint, input) => {
    const library = await callApi(endpoint, input);
    // A refetch that started before the edit would overwrite it.
    await queryClient.cancelQueries({ queryKey: LIBRARY_QUERY_KEY });
    queryClient.setQueryData(LIBRARY_QUERY_KEY, library);
  };
}
