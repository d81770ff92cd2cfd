import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, getSiblingDatabaseUrl } from '../../dev/databases';
import { getConnectionOptions, withConnection } from '../../src/core/database/connection';

export function createTestDatabaseName() {
  return `atobanashi_test_${randomBytes(6).toString('hex')}`;
}

/** Creates a throw-away database, empty or cloned from `templateName`, and returns its URL. */
export async function createTestDatabase(templateName?: string) {
  const databaseUrl = getSiblingDatabaseUrl(createTestDatabaseName());
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

export async function queryDatabase(databaseUrl: string, text: string, values?: unknown[]) {
  const result = await withConnection(getConnectionOptions(databaseUrl), (client) =>
    client.query(text, values),
  );
  return result.rows;
}

/** Deletes every account, and every row that refers to one. */
export async function deleteMemberData(databaseUrl: string) {
  await queryDatabase(
    databaseUrl,
    'TRUNCATE accounts, avatars, users, sign_in_codes, quota_usages, retained_suspensions, facet_bitmaps, facet_combinations, recount_queue, counted_experiences, app_totals CASCADE',
  );
}
