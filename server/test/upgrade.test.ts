import { runner } from 'node-pg-migrate';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../dev/databases';
import { getConnectionOptions, withConnection } from '../src/core/database/connection';
import { migrateDatabase } from '../src/core/database/migrate';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createTestDatabase, hasBlockedQuery, queryDatabase } from './support/test-database';

const FIRST_RELEASE_MIGRATION_COUNT = 14;

/** Adds a member with one post. Posts get the ids 1, 2, 3 and so on. */
const INSERT_POST = `
  WITH author AS (
    INSERT INTO users (id, nickname, nickname_key, mbti, age_confirmed_at, created_at)
    VALUES (gen_random_uuid(), 'みお', gen_random_uuid(), 'INFP', now(), now()) RETURNING id
  )
  INSERT INTO content (kind, author_id, created_at, excerpt, body)
  SELECT 'experience', id, now(), '待ち合わせに来ませんでした。', '待ち合わせに来ませんでした。' FROM author;
  INSERT INTO experiences (id, app_name, app_group, partner_gender, partner_age_band, satisfaction)
  SELECT max(id), 'Pairs', 'Pairs', 'male', '25-29', 1 FROM content;
`;

async function createFirstReleaseDatabase(postCount: number) {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await runner({
    databaseUrl: getConnectionOptions(databaseUrl),
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: 'migrations',
    log: () => {},
  });
  await queryDatabase(databaseUrl, INSERT_POST.repeat(postCount));
  return databaseUrl;
}

async function findPostIds(databaseUrl: string) {
  const [{ ids }] = await queryDatabase(
    databaseUrl,
    "SELECT find_experience_ids('{appName:Pairs,satisfaction:1,authorMbti:INFP}', 100, 20) AS ids",
  );
  return ids;
}

test('after an upgrade, the feed filters find the posts of the first release', async () => {
  const databaseUrl = await createFirstReleaseDatabase(2);

  await migrateDatabase(databaseUrl);

  expect(await findPostIds(databaseUrl)).toEqual(['2', '1']);
});

test('the feed filters follow writes that commit during an upgrade', async () => {
  const databaseUrl = await createFirstReleaseDatabase(4);

  await withConnection(getConnectionOptions(databaseUrl), async (client) => {
    await client.query(`
      BEGIN;
      UPDATE experiences SET satisfaction = 5 WHERE id = 1;
      UPDATE users SET mbti = 'ESTJ' WHERE id = (SELECT author_id FROM content WHERE id = 2);
      DELETE FROM experiences WHERE id = 3;
      ${INSERT_POST}
    `);
    const migration = migrateDatabase(databaseUrl);
    await expect.poll(() => hasBlockedQuery(client), { timeout: 30_000 }).toBe(true);
    await client.query('COMMIT');
    await migration;
  });

  expect(await findPostIds(databaseUrl)).toEqual(['5', '4']);
});
