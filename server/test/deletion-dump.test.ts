import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { foldText } from '@atobanashi/contract/core/text';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { DAY_MS } from '../src/core/clock';
import { purgeExpiredRowsJob } from '../src/features/auth/jobs';
import { refreshAppTotalsJob } from '../src/features/insights/totals';
import { eraseReportTextsJob } from '../src/features/reports/jobs';
import { postExperience } from './support/fixtures';
import { createMemberWithHistory, HISTORY_TEXTS, PUSH_TOKEN } from './support/member-history';
import { applyAction, sendReport } from './support/moderation';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

const COPY_BLOCK_PATTERN = /^COPY (?:public\.)?(\S+) .*\n([^]*?)^\\\.$/gm;
// A prefix also matches an excerpt or a keyword of the text.
const PREFIX_LENGTH = 4;
// A column value and a feed facet. The four letters alone can occur in a keyed hash.
const MBTI_TRACES = ['\tINFP\t', 'authorMbti:INFP'];

/** Runs pg_dump, and returns a function that lists the tables whose rows hold a text, as typed or folded. */
async function dumpDatabase() {
  const { stdout } = await promisify(execFile)('pg_dump', [
    '--data-only',
    '--encoding=UTF8',
    server.databaseUrl,
  ]);
  const tables = Array.from(stdout.matchAll(COPY_BLOCK_PATTERN), ([, name, rows = '']) => ({
    name,
    foldedRows: foldText(rows),
  }));
  return (text: string) =>
    tables
      .filter(({ foldedRows }) => foldedRows.includes(foldText(text)))
      .map(({ name }) => name)
      .sort();
}

test.each(['active', 'suspended'])(
  'a dump holds no address, avatar or text of a deleted %s member',
  async (status) => {
    const { member, moderator } = await createMemberWithHistory(server);
    if (status === 'suspended') await applyAction(moderator, 'suspend', member);
    const avatar = await server.db.selectFrom('avatars').select('id').executeTakeFirstOrThrow();
    const traces = [
      member.email,
      avatar.id,
      PUSH_TOKEN,
      ...MBTI_TRACES,
      ...Object.values(HISTORY_TEXTS).map((text) => text.slice(0, PREFIX_LENGTH)),
    ];
    const findTablesBefore = await dumpDatabase();

    await member.callApi(api.deleteAccount, { posts: 'delete' });

    const findTablesAfter = await dumpDatabase();
    for (const trace of traces) {
      expect.soft(findTablesBefore(trace), trace).not.toEqual([]);
      expect.soft(findTablesAfter(trace), trace).toEqual([]);
    }
  },
);

test('a dump holds no address, nickname or MBTI of a member who kept their posts', async () => {
  const { member } = await createMemberWithHistory(server);

  await member.callApi(api.deleteAccount, { posts: 'keep' });

  const findTables = await dumpDatabase();
  expect([member.email, HISTORY_TEXTS.nickname, ...MBTI_TRACES].flatMap(findTables)).toEqual([]);
  expect(findTables(HISTORY_TEXTS.experience)).toContain('content');
});

test("a deleted member's id stays only in the documented tables", async () => {
  const { member } = await createMemberWithHistory(server);

  await member.callApi(api.deleteAccount, { posts: 'delete' });
  server.clock.offsetMs = DAY_MS;
  for (const job of [purgeExpiredRowsJob, refreshAppTotalsJob])
    await job.run(server.services, undefined);

  const findTables = await dumpDatabase();
  expect(findTables(member.user.id)).toEqual(['content', 'moderation_log', 'reports', 'users']);
});

test("a report's copy is the last trace of erased text, until 90 days after its review", async () => {
  const { member, other, moderator, experience } = await createMemberWithHistory(server);
  await sendReport(other, experience);
  await member.callApi(api.deleteAccount, { posts: 'delete' });
  await applyAction(moderator, 'dismiss', experience);
  const findTablesBefore = await dumpDatabase();

  server.clock.offsetMs = 90 * DAY_MS;
  await eraseReportTextsJob.run(server.services, undefined);

  const findTablesAfter = await dumpDatabase();
  expect(findTablesBefore(HISTORY_TEXTS.experience)).toEqual(['reports']);
  expect(findTablesAfter(HISTORY_TEXTS.experience)).toEqual([]);
});

test("column statistics hold no sample of a member's address, push token or text", async () => {
  const { member, other } = await createMemberWithHistory(server);
  // ANALYZE builds a histogram only for a column with at least two distinct values.
  await postExperience(other, { appName: 'ツキヨ' });
  await other.callApi(api.registerPushDevice, { token: 'ExponentPushToken[other]', locale: 'ja' });

  await queryDatabase(server.databaseUrl, 'ANALYZE');

  const texts = [member.email, PUSH_TOKEN, ...Object.values(HISTORY_TEXTS)];
  const sampledColumns = await queryDatabase(
    server.databaseUrl,
    `SELECT DISTINCT tablename, attname FROM pg_stats, unnest($1::text[]) AS member_text
     WHERE strpos(concat(most_common_vals, histogram_bounds), member_text) > 0`,
    [[...texts, ...texts.map(foldText)]],
  );
  expect(sampledColumns).toEqual([]);
});
