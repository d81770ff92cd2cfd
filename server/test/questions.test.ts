import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../src/core/clock';
import {
  createMember,
  getIds,
  postExperience,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from './support/fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createQuestion() {
  const [asker, reader] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postQuestion(asker);
  return { asker, reader, id };
}

test('returns a question as it was asked', async () => {
  const { reader, id } = await createQuestion();

  expect(await reader.callApi(api.getQuestion, { id })).toMatchObject({
    ...QUESTION_INPUT,
    answerCount: 0,
    helpfulReplyId: null,
  });
});

test.each([undefined, '', '\u3000'])('accepts the body %j as empty', async (body) => {
  expect(await postQuestion(await createMember(server), { body })).toMatchObject({ body: '' });
});

test.each([
  ['title', 'too_short', 'あ'.repeat(4)],
  ['title', 'too_long', 'あ'.repeat(81)],
  ['title', 'personal_info', '090-1234-5678 にかけるべき？'],
  ['body', 'too_long', 'あ'.repeat(1001)],
  ['body', 'personal_info', '連絡先は taro@example.com です'],
  ['category', 'invalid', 'money'],
])('refuses a %s with the code %s', async (field, code, value) => {
  const asker = await createMember(server);

  await expect(postQuestion(asker, { [field]: value })).rejects.toMatchObject({
    fields: { [field]: code },
  });
});

test('creates one question for two requests with one idempotency key', async () => {
  const asker = await createMember(server);
  const sendQuestion = () =>
    asker.callApi(api.createQuestion, QUESTION_INPUT, { 'idempotency-key': 'key' });

  const [{ id }] = await Promise.all([sendQuestion(), sendQuestion()]);

  expect(getIds(await asker.callApi(api.listQuestions, {}))).toEqual([id]);
});

test('counts questions and experiences against one hourly limit', async () => {
  const author = await createMember(server);
  await Promise.all(Array.from({ length: 10 }, () => postExperience(author)));

  await expect(postQuestion(author)).rejects.toMatchObject({ code: 'slow_down' });
});

test('an edit changes only the given fields', async () => {
  const { asker, id } = await createQuestion();

  expect(await asker.callApi(api.updateQuestion, { id, category: 'safety' })).toMatchObject({
    ...QUESTION_INPUT,
    category: 'safety',
    edited: true,
  });
});

test('an edit with the current values does not mark the question as edited', async () => {
  const { asker, id } = await createQuestion();

  const question = await asker.callApi(api.updateQuestion, { id, ...QUESTION_INPUT });

  expect(question).toMatchObject({ edited: false, version: 1 });
});

test('refuses an edit after 24 hours', async () => {
  const { asker, id } = await createQuestion();
  server.clock.offsetMs = 24 * HOUR_MS;

  await expect(asker.callApi(api.updateQuestion, { id, body: '' })).rejects.toMatchObject({
    code: 'edit_window_closed',
  });
});

test.each(['updateQuestion', 'deleteQuestion'] as const)(
  'refuses %s by another member',
  async (operation) => {
    const { reader, id } = await createQuestion();

    await expect(reader.callApi(api[operation], { id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

test('a deleted question is not found', async () => {
  const { asker, id } = await createQuestion();

  await asker.callApi(api.deleteQuestion, { id });

  await expect(asker.callApi(api.getQuestion, { id })).rejects.toMatchObject({ code: 'not_found' });
});

test("My questions lists only the member's own questions", async () => {
  const { asker, reader, id } = await createQuestion();
  await Promise.all([postQuestion(reader), postExperience(asker)]);

  expect(getIds(await asker.callApi(api.listMyQuestions, {}))).toEqual([id]);
});

test('My replies lists an answer with the title of its question', async () => {
  const { reader, id } = await createQuestion();
  await postReply(reader, id);

  expect((await reader.callApi(api.listMyReplies, {})).items).toMatchObject([
    { parentType: 'question', parentExcerpt: QUESTION_INPUT.title },
  ]);
});
