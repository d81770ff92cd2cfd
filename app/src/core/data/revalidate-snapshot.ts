import { contentEndpoints, MAX_VERSION_IDS } from '@atobanashi/contract/features/content';
import { refetchPost } from './content-events';
import type { AnyContent } from './content-types';
import type { DataSource } from './query-client';
import { createSnapshot } from './snapshot';

async function revalidateContents(source: DataSource, contents: AnyContent[]): Promise<void> {
  const ids = contents.map((content) => content.id).join(',');
  const { items } = await source.callApi(contentEndpoints.listContentVersions, { ids });
  const versionsById = new Map(items.map(({ id, version }) => [id, version]));
  for (const content of contents) {
    const version = versionsById.get(content.id);
    if (version === undefined) source.entities.removeContent(content.id);
    else if (version > content.version) refetchPost(source, content.id);
  }
}

/**
 * Drops the stored items that were removed while no socket watched them, and reloads the posts that
 * were edited. Invalidation alone refetches only the queries that are on a screen.
 */
export async function revalidateSnapshot(source: DataSource): Promise<void> {
  const { contents } = createSnapshot(source);
  for (let start = 0; start < contents.length; start += MAX_VERSION_IDS)
    await revalidateContents(source, contents.slice(start, start + MAX_VERSION_IDS));
}
