import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { runner } from 'node-pg-migrate';
import { afterAll, expect, test } from 'vitest';
import { dropDatabase } from '../dev/databases';
import { getConnectionOptions } from '../src/core/database/connection';
import { migrateDatabase } from '../src/core/database/migrate';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createMember } from './support/fixtures';
import { createTestDatabase, queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const FIRST_RELEASE_MIGRATION_COUNT = 14;
const FIRST_RELEASE_ROWS = `
  INSERT INTO users (id, nickname, nickname_key, mbti, age_confirmed_at, created_at)
  VALUES (gen_random_uuid(), 'みお', 'みお', 'INFP', now(), now());
  INSERT INTO content (kind, author_id, created_at, excerpt, body)
  SELECT 'experience', id, now(), '待ち合わせに来ませんでした。', '待ち合わせに来ませんでした。' FROM users;
  INSERT INTO experiences (
    id, app_name, app_group, partner_gender, partner_age_band, satisfaction, outcome, trouble_tags
  )
  SELECT id, 'Pairs', 'Pairs', 'male', '25-29', 1, 'ended', '{noShow}' FROM content;
`;

const databaseUrl = await createTestDatabase();
afterAll(() => dropDatabase(databaseUrl));
await runner({
  databaseUrl: getConnectionOptions(databaseUrl),
  dir: MIGRATIONS_DIRECTORY,
  direction: 'up',
  count: FIRST_RELEASE_MIGRATION_COUNT,
  migrationsTable: 'migrations',
  log: () => {},
});
await queryDatabase(databaseUrl, FIRST_RELEASE_ROWS);
await migrateDatabase(databaseUrl);
const server = await startTestServer({ templateName: new URL(databaseUrl).pathname.slice(1) });

test('after an upgrade, the feed filters find a post of the first release', async () => {
  const viewer = await createMember(server);

  const page = await viewer.callApi(api.listExperiences, {
    appName: 'Pairs',
    satisfaction: 1,
    troubleTag: 'noShow',
    authorMbti: 'INFP',
  });

  expect(page.items).toMatchObject([
    { excerpt: '待ち合わせに来ませんでした。', author: { nickname: 'みお' }, outcome: 'ended' },
  ]);
});
