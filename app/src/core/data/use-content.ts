import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useAccount } from '../context';
import { loadPost } from './content-events';
import {
  POST_ENDPOINTS,
  type AnyContent,
  type ContentOfKind,
  type PostKind,
} from './content-types';
import { getQueryKey } from './query-client';

/** Returns an item of the entity store and keeps it live. The caller must be a MobX observer. */
export function useContent<Kind extends AnyContent['kind']>(
  kind: Kind,
  id: string,
): ContentOfKind<Kind> | undefined {
  const { entities, live } = useAccount();
  useEffect(() => live.watchContent(id), [live, id]);
  return entities.getContent(kind, id);
}

export interface PostQuery<Post> {
  /** The list's copy, without `body`, until the full post has loaded. */
  post: Post | undefined;
  isFetching: boolean;
  error: Error | null;
  refetch(): void;
}

function getVersionWithoutBody(content: AnyContent | undefined): number | undefined {
  // A list delivers a spot in full.
  if (content?.kind === 'spot') return undefined;
  return content?.body === undefined ? content?.version : undefined;
}

/** Loads one post in full and keeps it live. The caller must be a MobX observer. */
export function usePost<Kind extends PostKind>(
  kind: Kind,
  id: string,
): PostQuery<ContentOfKind<Kind>> {
  const account = useAccount();
  const { entities, live, queryClient } = account;
  const post = entities.getContent(kind, id);
  const { isFetching, error, refetch } = useQuery({
    queryKey: getQueryKey(POST_ENDPOINTS[kind], { id }),
    queryFn: () => loadPost(account, kind, id),
    staleTime: 0,
    meta: { isPersisted: true, holdsContentIds: true },
  });

  const invalidatePost = useCallback(
    () =>
      void queryClient.invalidateQueries({ queryKey: getQueryKey(POST_ENDPOINTS[kind], { id }) }),
    [queryClient, kind, id],
  );

  // A change between the first request and the start of the watch sends no event.
  useEffect(() => live.watchContent(id, invalidatePost), [live, id, invalidatePost]);

  // A list may deliver a newer version, which replaces the loaded body with an excerpt.
  const versionWithoutBody = getVersionWithoutBody(post);
  const initialVersion = useRef(versionWithoutBody);
  useEffect(() => {
    if (versionWithoutBody !== undefined && versionWithoutBody !== initialVersion.current)
      invalidatePost();
  }, [versionWithoutBody, invalidatePost]);

  return { post, isFetching, error, refetch: () => void refetch() };
}
