import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import type { ApiClient } from '../dev/api-client';
import { createMember, postQuestion, postReply } from './support/fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

const TITLES = {
  bill: '初デートのお会計、割り勘だと失礼ですか？',
  invitation: '2回目のデートは、いつ誘うのがいいですか？',
  politeness: 'メッセージの敬語、やめるタイミングがわかりません',
  photos: 'Which profile photos work best?',
};

async function postAnsweredQuestions() {
  const asker = await createMember(server);
  for (const title of Object.values(TITLES))
    await postReply(asker, (await postQuestion(asker, { title })).id);
  return asker;
}

async function findSimilarTitles(viewer: ApiClient, title: string) {
  const { items } = await viewer.callApi(api.listSimilarQuestions, { title });
  return items.map((question) => question.title);
}

test.each([
  ['デートで割り勘はありでしょうか', TITLES.bill],
  ['次のﾃﾞｰﾄにどう誘えばいい？', TITLES.invitation],
  ['敬語', TITLES.politeness],
  ['How many PHOTOS should my profile have?', TITLES.photos],
])('ranks the closest question first for %s', async (typedTitle, expectedTitle) => {
  const [firstTitle] = await findSimilarTitles(await postAnsweredQuestions(), typedTitle);

  expect(firstTitle).toBe(expectedTitle);
});

test.each(['どうするのがいいですか？', '投資の勧誘かどうかわかりません', '？？'])(
  'finds nothing for %s',
  async (typedTitle) => {
    expect(await findSimilarTitles(await postAnsweredQuestions(), typedTitle)).toEqual([]);
  },
);

test('omits a question without answers', async () => {
  const member = await createMember(server);
  await postQuestion(member, { title: TITLES.bill });

  expect(await findSimilarTitles(member, TITLES.bill)).toEqual([]);
});

test("omits a blocked member's questions", async () => {
  const [asker, viewer] = await Promise.all([postAnsweredQuestions(), createMember(server)]);
  await viewer.callApi(api.blockUser, { userId: asker.user.id });

  expect(await findSimilarTitles(viewer, TITLES.bill)).toEqual([]);
});
