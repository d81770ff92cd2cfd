import { findLatestCode } from '../server/dev/mailers';
import { createEmail } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

test('acceptance check 1: a new member signs up and sees the empty feed', async ({
  app,
  server,
}) => {
  const email = createEmail();
  await app.openPath();

  await app.fillField('E-mail address', email);
  await app.pressButton('Send me a code');
  await app.getControl('textbox', 'Code').waitFor();
  await app.fillField('Code', findLatestCode(server.mails, email));
  await app.fillField('Nickname', 'こはる');
  await app.getControl('checkbox', 'I am 18 or over and accept the rules').click();
  await app.pressButton('Get started');

  await expect(app.getMessage('No experiences yet — share the first.')).toBeVisible();
});
