import { createHash } from 'node:crypto';
import { acquireLock, type Database } from '../../core/database/database';

const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+=.*|(fbclid|gclid)=.*|(ref|source|from)=(rss|atom|feed))$/i;

export function createKey(...parts: string[]): Buffer {
  return createHash('sha256').update(JSON.stringify(parts)).digest();
}

/** Returns the same key for URLs that differ only in scheme or tracking parameters. */
export function createUrlKey(url: string): Buffer {
  const { host, pathname, search, hash } = new URL(url);
  const parameters = search
    .slice(1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter));
  return createKey(host, pathname, parameters.join('&'), hash);
}

/** Serialises the transactions that write news items and article keys. */
export function lockNews(db: Database): Promise<void> {
  return acquireLock(db, 'news');
}

/** Stores the keys of one article. Returns true if none of them was known. */
export async function storeArticleKeys(db: Database, keys: Buffer[]): Promise<boolean> {
  const insertedRows = await db
    .insertInto('known_articles')
    .values(keys.map((key) => ({ key })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .execute();
  return insertedRows.length === keys.length;
}
