import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { findLatestCode } from '../server/dev/mailers';
import { createEmail, createMember } from '../server/test/support/fixtures';
import { queryDatabase } from '../server/test/support/test-database';
import type { AppDriver } from './support/app-driver';
import { requestCode, signInWithCode } from './support/flows';
import { dropResponses } from './support/network-faults';
import { expect, test } from './support/test';
import { composeText } from './support/touch-input';

const EMPTY_FEED_MESSAGE = 'No experiences yet — share the first.';

async function submitProfile(app: AppDriver) {
  await app.getControl('checkbox', 'I am 18 or over and accept the rules').click();
  await app.pressButton('Get started');
}

test.beforeEach(({ app }) => app.openPath());

test('acceptance check 1: a new member signs up and sees the empty feed', async ({
  app,
  server,
}) => {
  await signInWithCode(app, server, createEmail());
  await app.fillField('Nickname', 'こはる');
  await expect(app.getControl('button', 'Get started')).toBeDisabled();

  await submitProfile(app);

  await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();
});

test('a returning member signs in with a code typed in full-width digits', async ({
  app,
  server,
}) => {
  const code = await requestCode(app, server, (await createMember(server)).email);
  const fullWidthCode = code.replace(/\d/g, (digit) =>
    '０１２３４５６７８９'.charAt(Number(digit)),
  );

  await app.getControl('textbox', 'Code').pressSequentially(fullWidthCode);
  await app.pressButton('Sign in');

  await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();
});

test('the right code, pasted over a wrong one, signs in', async ({ app, server }) => {
  const code = await requestCode(app, server, (await createMember(server)).email);
  await app.fillField(
    'Code',
    code.replace(/\d/g, (digit) => String(9 - Number(digit))),
  );
  await expect(app.getMessage('Code invalid or expired')).toBeVisible();

  await app.fillField('Code', code);

  await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();
});

test('a resent code signs in after the first has expired', async ({ app, server }) => {
  const { email } = await createMember(server);
  await requestCode(app, server, email);
  await queryDatabase(server.databaseUrl, 'UPDATE sign_in_codes SET expires_at = now()');

  await app.pressButton('Send a new code');
  await expect(app.toast).toHaveText(app.translate('We sent a new code.'));
  await app.fillField('Code', findLatestCode(server.mails, email));

  await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();
});

test('the code screen is reachable without a new send', async ({ app, server }) => {
  const member = await createMember(server);
  await member.callApi(api.sendCode, { email: member.email });
  const mailCount = server.mails.length;

  await app.fillField('E-mail address', member.email);
  await app.pressButton('I already have a code');
  await app.fillField('Code', findLatestCode(server.mails, member.email));

  await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();
  expect(server.mails).toHaveLength(mailCount);
});

test('an unreachable server shows that sign-in is unavailable', async ({ app }) => {
  await app.page.route('**/auth/otp/send', (route) => route.abort());

  await app.fillField('E-mail address', createEmail());
  await app.pressButton('Send me a code');

  await expect(app.getMessage('Sign-in unavailable, try again')).toBeVisible();
});

test('22 kana that convert to a 12-character nickname are accepted', async ({ app, server }) => {
  const nickname = '東京特許許可局の休日だ！';
  await signInWithCode(app, server, createEmail());
  const field = app.getControl('textbox', 'Nickname');
  await field.focus();

  await composeText(app.page, 'とうきょうとっきょきょかきょくのきゅうじつだ', nickname);
  await expect(field).not.toHaveAttribute('maxlength');
  await submitProfile(app);

  await app.openTab('My page');
  await expect(app.screen.getByText(nickname, { exact: true })).toBeVisible();
});

test('leaving the profile setup asks before a typed nickname is lost', async ({ app, server }) => {
  await signInWithCode(app, server, createEmail());
  await app.fillField('Nickname', 'こはる');

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.getControl('textbox', 'E-mail address')).toBeVisible();
});

test('a nickname that is taken is refused beside its field', async ({ app, server }) => {
  await createMember(server, { nickname: 'こはる' });
  await signInWithCode(app, server, createEmail());

  await app.fillField('Nickname', 'コハル');
  await submitProfile(app);

  await expect(app.getMessage('This name already exists')).toBeVisible();
});

test('profile setup completes with another nickname after a lost response', async ({
  app,
  server,
}) => {
  await signInWithCode(app, server, createEmail());
  await dropResponses(app.page, `${server.url}/me`, 1);
  await app.fillField('Nickname', 'こはる');
  await submitProfile(app);
  await expect(app.getMessage("Couldn't save — retry")).toBeVisible();

  await app.fillField('Nickname', 'なつき');
  await app.pressButton('Get started');

  await app.openTab('My page');
  await expect(app.screen.getByText('なつき')).toBeVisible();
});
