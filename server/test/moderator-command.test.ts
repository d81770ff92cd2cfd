import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createMember, createModerator } from './support/fixtures';
import { connectLive } from './support/live-client';
import { getLoggedActions, getQueue } from './support/moderation';
import { startTestServer } from './support/test-server';

const ENTRY_PATH = fileURLToPath(new URL('../dist/moderator.js', import.meta.url));

const server = await startTestServer();

function runModeratorCommand(...commandArguments: string[]) {
  const { config } = server.services;
  return promisify(execFile)(process.execPath, [ENTRY_PATH, ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      JWT_SECRET: config.jwtSecret,
      TRUST_PROXY: 'none',
    },
  });
}

test('grant takes an address in any case and reaches the open session', async () => {
  const member = await createMember(server);
  const live = await connectLive(member);

  await runModeratorCommand('grant', member.email.toUpperCase());

  await live.waitForMessage({ type: 'userChanged' });
  expect(await getLoggedActions(member)).toEqual(['grantModerator']);
});

test('revoke closes moderation to the open session', async () => {
  const moderator = await createModerator(server);

  await runModeratorCommand('revoke', moderator.email);

  await expect(getQueue(moderator)).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  [['grant', 'nobody@example.com'], 'No member has the address nobody@example.com'],
  [['promote', 'nobody@example.com'], 'Usage: npm run moderator'],
])('%j fails with a message', async (commandArguments, expectedMessage) => {
  await expect(runModeratorCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
