import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiClient, signIn } from '../dev/api-client';
import { createSmtpMailer, createSmtpTransport } from '../src/core/mail/smtp-mailer';
import { countOutcomes, getOutcome } from './support/outcomes';
import { startSmtpInbox } from './support/smtp-inbox';
import { startTestServer } from './support/test-server';

const EMAIL = 'koharu@example.com';
let isRelayRefusing = false;

const inbox = await startSmtpInbox({
  onRcptTo: (_address, _session, callback) =>
    callback(isRelayRefusing ? new Error('Relay refused') : null),
});
const server = await startTestServer({
  settings: { LOG_LEVEL: 'silent' },
  dependencies: {
    mailer: createSmtpMailer({
      smtpUrl: inbox.url,
      smtpTimeoutMs: 30_000,
      mailFrom: 'test@atobanashi.example',
    }),
  },
});
const guest = new ApiClient(server.url);

beforeEach(() => {
  isRelayRefusing = false;
  inbox.mails.length = 0;
});
afterAll(inbox.close);

describe('over SMTP', () => {
  test.each([
    EMAIL,
    'ko..haru@carrier.example',
    'koharu.@carrier.example',
    "o'hara+app@example.com",
  ])('%s receives a working code', async (email) => {
    expect(await getOutcome(signIn({ url: server.url, mails: inbox.mails }, email))).toBe('ok');
  });

  test.each([
    [undefined, '【あとばなし】確認コード'],
    ['en', 'Your Atobanashi code'],
  ] as const)(
    'the mail for locale %s is in that language and does not mention dating',
    async (locale, subject) => {
      await guest.callApi(api.sendCode, { email: EMAIL, locale });

      expect(inbox.mails).toEqual([
        {
          to: EMAIL,
          subject,
          text: expect.not.stringMatching(/dat(e|ing)|match|デート|マッチング|出会い|恋/i),
        },
      ]);
    },
  );

  test.each([
    `${EMAIL}, other@example.com`,
    `${EMAIL}\r\nBcc: other@example.com`,
    `Koharu <${EMAIL}>`,
    'koharu',
  ])('nothing is sent to %j', async (email) => {
    expect(await getOutcome(guest.callApi(api.sendCode, { email }))).toBe('invalid');
    expect(inbox.mails).toEqual([]);
  });

  test("a relay failure gives unavailable and does not use up the member's sends", async () => {
    const sendCode = () => guest.callApi(api.sendCode, { email: EMAIL });
    isRelayRefusing = true;
    expect(await countOutcomes(5, sendCode)).toEqual({ unavailable: 5 });

    isRelayRefusing = false;
    expect(await getOutcome(sendCode())).toBe('ok');
  });
});

// Creating a transport opens no connection.
describe('the transport', () => {
  test.each([
    'smtp://relay.example:587',
    'smtp://192.0.2.1',
    'smtp://localhost.example',
    'smtp://127.0.0.1.example',
    'smtp://relay.example?requireTLS=false&ignoreTLS=true',
  ])('requires TLS for %s', (smtpUrl) => {
    expect(createSmtpTransport(smtpUrl).options).toMatchObject({
      requireTLS: true,
      ignoreTLS: false,
    });
  });

  test('uses implicit TLS for an smtps URL', () => {
    expect(createSmtpTransport('smtps://relay.example').options).toMatchObject({ secure: true });
  });

  test.each(['smtp://localhost', 'smtp://127.0.0.1:2525', 'smtp://[::1]'])(
    'allows plain text for %s',
    (smtpUrl) => {
      expect(createSmtpTransport(smtpUrl).options).toMatchObject({ requireTLS: false });
    },
  );
});
