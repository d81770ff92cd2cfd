import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ReachableServer } from '../server/dev/api-client';
import {
  createMember,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../server/test/support/fixtures';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

const FIRST_ANSWER = '帰り道に誘いましょう';
const SECOND_ANSWER = '三日以内がおすすめです';

async function createAnsweredQuestion(server: ReachableServer) {
  const [asker, answerer] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postQuestion(asker);
  await postReply(answerer, id, FIRST_ANSWER);
  const { id: secondAnswerId } = await postReply(answerer, id, SECOND_ANSWER);
  return { asker, answerer, id, secondAnswerId, path: `/app/questions/${id}` };
}

async function markHelpful(app: AppDriver, answer: string) {
  await app
    .getEntry(answer)
    .getByRole('button', { name: app.translate('Mark as helpful') })
    .click();
}

async function expectPinnedAnswer(app: AppDriver, answer: string) {
  // The first entry is the question.
  await expect(app.entries.nth(1)).toContainText(answer);
  await expect(
    app.entries.nth(1).getByText(app.translate('Helpful answer'), { exact: true }),
  ).toBeVisible();
  await expect(app.getMessage('Helpful answer')).toHaveCount(1);
}

test('acceptance check 7: the helpful answer is pinned, and marking another moves the badge', async ({
  app,
  server,
}) => {
  const { asker, path } = await createAnsweredQuestion(server);
  await app.openAs(asker, path);

  await markHelpful(app, SECOND_ANSWER);
  await expectPinnedAnswer(app, SECOND_ANSWER);

  await markHelpful(app, FIRST_ANSWER);
  await expectPinnedAnswer(app, FIRST_ANSWER);
});

test('a helpful answer from a later page is pinned live', async ({ app, server }) => {
  const { asker, answerer, id, path } = await createAnsweredQuestion(server);
  await Promise.all(Array.from({ length: 45 }, () => postReply(answerer, id)));
  const lastAnswer = await postReply(answerer, id, '最後の回答です');
  await app.openAs(answerer, path);
  await app.getEntry(FIRST_ANSWER).waitFor();

  await asker.callApi(api.setHelpfulAnswer, { id, replyId: lastAnswer.id });

  await expectPinnedAnswer(app, lastAnswer.body);
});

test('the mark clears live when its answer is deleted', async ({ app, server }) => {
  const { asker, answerer, id, secondAnswerId, path } = await createAnsweredQuestion(server);
  await asker.callApi(api.setHelpfulAnswer, { id, replyId: secondAnswerId });
  await app.openAs(asker, path);
  await expectPinnedAnswer(app, SECOND_ANSWER);

  await answerer.callApi(api.deleteReply, { id: secondAnswerId });

  await expect(app.getEntry(SECOND_ANSWER)).toBeHidden();
  await expect(app.getMessage('Solved')).toBeHidden();
});

test('a new question is listed under My questions', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/questions');

  await app.pressButton('Ask');
  await app.chooseOption('Approach');
  await app.fillField('Title', QUESTION_INPUT.title);
  await app.pressButton('Post');
  await app.getMessage('Awaiting answers').waitFor();
  await app.pressButton('Back');
  await app.openTab('My page');
  await app.getControl('tab', 'My questions').click();

  await expect(app.getEntry(QUESTION_INPUT.title)).toBeVisible();
});

test('a draft question survives a reload', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/questions/new');
  await app.chooseOption('Safety');
  await app.fillField('Title', QUESTION_INPUT.title);
  await app.fillField('Details (optional)', QUESTION_INPUT.body);

  await app.page.reload();

  await expect(app.getControl('textbox', 'Details (optional)')).toHaveValue(QUESTION_INPUT.body);
  await expect(app.getControl('textbox', 'Title')).toHaveValue(QUESTION_INPUT.title);
  await expect(app.getControl('radio', 'Safety')).toBeChecked();
});

test('an answer raises the inbox badge on the Questions tab', async ({ app, server }) => {
  const { asker } = await createAnsweredQuestion(server);

  await app.openAs(asker, '/app/questions');

  await expect(app.getControl('button', 'Inbox, {badge} unread', { badge: 2 })).toBeVisible();
});

test('the asker edits a question', async ({ app, server }) => {
  const { asker, path } = await createAnsweredQuestion(server);
  await app.openAs(asker, path);

  await app.openEntryMenu(QUESTION_INPUT.title);
  await app.pressButton('Edit');
  await app.fillField('Title', '誘い方を教えてください');
  await app.pressButton('Save');

  await expect(app.getEntry('誘い方を教えてください')).toContainText(app.translate('edited'));
});

test('"Unanswered first" puts an older unanswered question on top', async ({ app, server }) => {
  const unanswered = await postQuestion(await createMember(server), { title: '敬語はいつまで？' });
  const { asker } = await createAnsweredQuestion(server);
  await app.openAs(asker, '/app/questions');

  await app.chooseOption('Unanswered first');

  await expect(app.entries).toContainText([unanswered.title, QUESTION_INPUT.title]);
});

test('the category filter narrows the list', async ({ app, server }) => {
  const { asker } = await createAnsweredQuestion(server);
  await postQuestion(asker, { title: '敬語はいつまで？', category: 'messaging' });
  await app.openAs(asker, '/app/questions');

  await app.pressButton('Category');
  await app.chooseOption('Messaging');

  await expect(app.entries).toHaveText([/敬語はいつまで？/]);
});
