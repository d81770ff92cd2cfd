import {
  createMember,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const { title } = QUESTION_INPUT;
const ANSWER = '帰り道に誘いましょう';

test.use({ serviceWorkers: 'allow' });

test.describe('after a cold start offline', () => {
  test.beforeEach(async ({ app, server }) => {
    const asker = await createMember(server);
    await postReply(asker, (await postQuestion(asker)).id, ANSWER);
    await app.openAs(await createMember(server), '/app/questions');
    await app.entries.getByText(title).click();
    await app.waitForStoredText(ANSWER);
    await app.page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await app.setOffline(true);
    await app.openPath('/app/questions');
  });

  test('the cached questions are listed, with asking disabled', async ({ app }) => {
    await expect(app.getEntry(title)).toBeVisible();
    await expect(app.getMessage('Offline')).toBeVisible();
    await expect(app.getControl('button', 'Ask')).toBeDisabled();
  });

  test('a question that was opened shows its answers', async ({ app }) => {
    await app.entries.getByText(title).click();

    await expect(app.getEntry(ANSWER)).toBeVisible();
  });

  test('a draft answer survives another restart, and is sent once online', async ({ app }) => {
    await app.entries.getByText(title).click();
    await app.fillField('Write an answer', '翌日の昼がいいです');
    await app.page.reload();
    await app.getMessage('Offline').waitFor();

    await app.setOffline(false);
    await app.pressButton('Send');

    await expect(app.getEntry('翌日の昼がいいです')).toBeVisible();
  });
});
