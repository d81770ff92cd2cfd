import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { createMember, postQuestion, postReply } from './support/fixtures';
import { connectLive } from './support/live-client';
import { moderateContent } from './support/moderate-content';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createAnsweredQuestion() {
  const [asker, answerer] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postQuestion(asker);
  const answer = await postReply(answerer, id);
  const markHelpful = (replyId: string | null) =>
    asker.callApi(api.setHelpfulAnswer, { id, replyId });
  const getQuestion = (viewer = asker) => viewer.callApi(api.getQuestion, { id });
  return { asker, answerer, id, answer, markHelpful, getQuestion };
}

test('a question carries its helpful answer', async () => {
  const { answer, markHelpful, getQuestion } = await createAnsweredQuestion();

  await markHelpful(answer.id);

  expect(await getQuestion()).toMatchObject({
    helpfulReplyId: answer.id,
    helpfulReply: answer,
    edited: false,
  });
});

test('marking another answer moves the mark', async () => {
  const { answerer, id, answer, markHelpful } = await createAnsweredQuestion();
  const otherAnswer = await postReply(answerer, id);
  await markHelpful(answer.id);

  expect((await markHelpful(otherAnswer.id)).helpfulReplyId).toBe(otherAnswer.id);
});

test('a null replyId clears the mark', async () => {
  const { answer, markHelpful } = await createAnsweredQuestion();
  await markHelpful(answer.id);

  expect((await markHelpful(null)).helpfulReplyId).toBeNull();
});

test('repeating a mark changes nothing', async () => {
  const { answer, markHelpful } = await createAnsweredQuestion();
  const marked = await markHelpful(answer.id);

  expect(await markHelpful(answer.id)).toEqual(marked);
});

test('refuses a mark by anyone but the asker', async () => {
  const { answerer, id, answer } = await createAnsweredQuestion();

  await expect(
    answerer.callApi(api.setHelpfulAnswer, { id, replyId: answer.id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test("refuses the asker's own answer", async () => {
  const { asker, id, markHelpful } = await createAnsweredQuestion();
  const ownAnswer = await postReply(asker, id);

  await expect(markHelpful(ownAnswer.id)).rejects.toMatchObject({ code: 'forbidden' });
});

test('refuses an answer to another question', async () => {
  const { markHelpful } = await createAnsweredQuestion();
  const { answer } = await createAnsweredQuestion();

  await expect(markHelpful(answer.id)).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses a hidden answer', async () => {
  const { answer, markHelpful } = await createAnsweredQuestion();
  await moderateContent(server, answer, 'hide');

  await expect(markHelpful(answer.id)).rejects.toMatchObject({ code: 'not_found' });
});

test('deleting the answer clears the mark', async () => {
  const { answerer, answer, markHelpful, getQuestion } = await createAnsweredQuestion();
  await markHelpful(answer.id);

  await answerer.callApi(api.deleteReply, { id: answer.id });

  expect((await getQuestion()).helpfulReplyId).toBeNull();
});

test('hiding the answer clears the mark', async () => {
  const { answer, markHelpful, getQuestion } = await createAnsweredQuestion();
  await markHelpful(answer.id);

  await moderateContent(server, answer, 'hide');

  expect((await getQuestion()).helpfulReplyId).toBeNull();
});

test('deleting another answer keeps the mark', async () => {
  const { answerer, id, answer, markHelpful, getQuestion } = await createAnsweredQuestion();
  const otherAnswer = await postReply(answerer, id);
  await markHelpful(answer.id);

  await answerer.callApi(api.deleteReply, { id: otherAnswer.id });

  expect((await getQuestion()).helpfulReplyId).toBe(answer.id);
});

test('a mark that races with the deletion of its answer never remains', async () => {
  const { answerer, id, markHelpful, getQuestion } = await createAnsweredQuestion();

  for (let attempt = 0; attempt < 10; attempt += 1) {
    const answer = await postReply(answerer, id);
    await Promise.all([
      markHelpful(answer.id).catch((error) => expect(error.code).toBe('not_found')),
      answerer.callApi(api.deleteReply, { id: answer.id }),
    ]);
    expect((await getQuestion()).helpfulReplyId).toBeNull();
  }
});

test("the mark is absent for a viewer who blocks the answer's author", async () => {
  const { answerer, answer, markHelpful, getQuestion } = await createAnsweredQuestion();
  const viewer = await createMember(server);
  await markHelpful(answer.id);
  await viewer.callApi(api.blockUser, { userId: answerer.user.id });

  const { helpfulReplyId, helpfulReply } = await getQuestion(viewer);

  expect({ helpfulReplyId, helpfulReply }).toEqual({ helpfulReplyId: null });
});

test('a socket that watches the question learns of the mark', async () => {
  const { answerer, id, answer, markHelpful } = await createAnsweredQuestion();
  const live = await connectLive(answerer, [id]);

  const { version } = await markHelpful(answer.id);

  expect(await live.waitForMessage({ type: 'contentChanged' })).toEqual({
    type: 'contentChanged',
    id,
    version,
  });
});
