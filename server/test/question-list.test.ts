import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { QUESTION_SORTS } from '@atobanashi/contract/features/questions';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../contract/test/property-options';
import { HOUR_MS } from '../src/core/clock';
import { purgeQuestionStateChangesJob } from '../src/features/questions/jobs';
import { MAX_TRACKED_CHANGES } from '../src/features/questions/paging';
import { createMember, getIds, postQuestion, postReply } from './support/fixtures';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

test('lists questions newest first by default', async () => {
  const member = await createMember(server);
  const older = await postQuestion(member);
  const newer = await postQuestion(member);
  await postReply(member, newer.id);

  expect(getIds(await member.callApi(api.listQuestions, {}))).toEqual([newer.id, older.id]);
});

describe.each(QUESTION_SORTS)('sort=%s', (sort) => {
  test('filters by category', async () => {
    const member = await createMember(server);
    const { id } = await postQuestion(member, { category: 'safety' });
    await postQuestion(member, { category: 'apps' });

    expect(getIds(await member.callApi(api.listQuestions, { sort, category: 'safety' }))).toEqual([
      id,
    ]);
  });

  test("omits a blocked member's questions", async () => {
    const [viewer, asker] = await Promise.all([createMember(server), createMember(server)]);
    await postQuestion(asker);
    await viewer.callApi(api.blockUser, { userId: asker.user.id });

    expect(getIds(await viewer.callApi(api.listQuestions, { sort }))).toEqual([]);
  });

  test('refuses a cursor of the other sort', async () => {
    const member = await createMember(server);
    const cursor = sort === 'newest' ? '0-1-5' : '5';

    await expect(member.callApi(api.listQuestions, { sort, cursor })).rejects.toMatchObject({
      fields: { cursor: 'invalid' },
    });
  });
});

test('sort=unanswered keeps its order while answers are added and deleted between pages', async () => {
  const member = await createMember(server);
  const newestFirstIds: string[] = [];
  for (let index = 0; index < 45; index += 1) {
    server.clock.offsetMs += HOUR_MS;
    newestFirstIds.unshift((await postQuestion(member)).id);
  }
  const answerIdByQuestionId = new Map<string, string>();

  async function toggleAnswer(questionId: string) {
    const id = answerIdByQuestionId.get(questionId);
    if (id) {
      await member.callApi(api.deleteReply, { id });
      answerIdByQuestionId.delete(questionId);
    } else {
      answerIdByQuestionId.set(questionId, (await postReply(member, questionId)).id);
    }
  }

  const toggledIds = fc.array(fc.constantFrom(...newestFirstIds), { minLength: 8, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(toggledIds, toggledIds, async (afterFirstPage, afterSecondPage) => {
      const expectedIds = [
        ...newestFirstIds.filter((id) => !answerIdByQuestionId.has(id)),
        ...newestFirstIds.filter((id) => answerIdByQuestionId.has(id)),
      ];
      const listedIds: string[] = [];
      let cursor: string | undefined;
      for (const questionIds of [afterFirstPage, afterSecondPage, []]) {
        const page = await member.callApi(api.listQuestions, { sort: 'unanswered', cursor });
        listedIds.push(...getIds(page));
        cursor = page.nextCursor ?? undefined;
        for (const questionId of questionIds) await toggleAnswer(questionId);
      }
      expect({ listedIds, cursor }).toEqual({ listedIds: expectedIds, cursor: undefined });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 6 },
  );
});

test('the purge keeps only the state changes that a cursor can read', async () => {
  const { id } = await postQuestion(await createMember(server));
  const insertedRows = await queryDatabase(
    server.databaseUrl,
    'INSERT INTO question_state_changes (question_id) SELECT $1 FROM generate_series(1, $2) RETURNING id',
    [id, MAX_TRACKED_CHANGES + 2],
  );

  await purgeQuestionStateChangesJob.run(server.services, undefined);

  const remainingRows = await server.db
    .selectFrom('question_state_changes')
    .select('id')
    .orderBy('id')
    .execute();
  expect(remainingRows).toEqual(insertedRows.slice(2));
});
