import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { describe, expect, test } from 'vitest';
import { ApiClient, signIn } from '../dev/api-client';
import { findLatestCode } from '../dev/mailers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/core/clock';
import { createEmail, createMember } from './support/fixtures';
import { countOutcomes, getOutcome, runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const EMAIL = 'koharu@example.com';
// Seven digits, so that it never equals an issued code.
const WRONG_CODE = '0000000';

/** Each guest has a network of its own, unless `clientAddress` is given. */
function createGuest(clientAddress?: string) {
  return new ApiClient(server.url, undefined, clientAddress);
}

async function requestCode(guest = createGuest(), email = EMAIL) {
  await guest.callApi(api.sendCode, { email });
  return findLatestCode(server.mails, email);
}

function verifyCode(code: string, guest = createGuest(), email = EMAIL) {
  return guest.callApi(api.verifyCode, { email, code });
}

function toFullWidth(text: string) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

describe('a code', () => {
  test('has six digits', async () => {
    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  test('gives a new address a token and no user', async () => {
    expect(await verifyCode(await requestCode())).toEqual({
      token: expect.any(String),
      user: null,
    });
  });

  test('gives a returning member their user', async () => {
    const member = await createMember(server);

    expect((await signIn(server, member.email)).user).toEqual(member.user);
  });

  test('works once among concurrent requests', async () => {
    const code = await requestCode();

    expect(await countOutcomes(8, () => verifyCode(code))).toEqual({ ok: 1, code_invalid: 7 });
  });

  test.each([
    [9, 'ok'],
    [10, 'code_invalid'],
  ])('after %i minutes gives %s', async (minutes, expectedOutcome) => {
    const code = await requestCode();
    server.clock.advanceTime(minutes * MINUTE_MS);

    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  test('stays valid when another is requested', async () => {
    const firstCode = await requestCode();
    await requestCode();

    expect(await getOutcome(verifyCode(firstCode))).toBe('ok');
  });

  test('is invalid for another address', async () => {
    const code = await requestCode();

    expect(await getOutcome(verifyCode(code, createGuest(), createEmail()))).toBe('code_invalid');
  });

  test('is accepted in full-width digits with stray spaces', async () => {
    const code = toFullWidth(await requestCode());

    expect(await getOutcome(verifyCode(` ${code.slice(0, 3)}\u3000${code.slice(3)}\n`))).toBe('ok');
  });

  test('is accepted for the address in full-width capitals', async () => {
    const typedEmail = ` ${toFullWidth(EMAIL.toUpperCase())} `;

    expect(await getOutcome(verifyCode(await requestCode(), createGuest(), typedEmail))).toBe('ok');
  });

  test('is stored without its digits, the address or the IP address', async () => {
    const code = await requestCode(createGuest('203.0.113.9'));

    const storedRows = JSON.stringify([
      await server.db.selectFrom('sign_in_codes').selectAll().executeTakeFirstOrThrow(),
      await server.db.selectFrom('quota_usages').selectAll().execute(),
      await server.db.selectFrom('accounts').selectAll().execute(),
    ]);

    for (const secret of [code, EMAIL, '203.0.113.9']) expect(storedRows).not.toContain(secret);
  });
});

describe('membership', () => {
  test('changes neither the response nor the mail of a send', async () => {
    const member = await createMember(server);
    async function observeSend(email: string) {
      const response = await createGuest().sendRequest(api.sendCode, { email });
      const mail = server.mails.at(-1);
      return [
        response.status,
        await response.text(),
        mail?.subject,
        mail?.text.replace(/\d{6}/, ''),
      ];
    }

    expect(await observeSend(member.email)).toEqual(await observeSend(EMAIL));
  });

  test('does not change the response to a wrong code', async () => {
    const member = await createMember(server);
    async function observeWrongCode(email: string) {
      const response = await createGuest().sendRequest(api.verifyCode, { email, code: WRONG_CODE });
      return [response.status, await response.text()];
    }

    expect(await observeWrongCode(member.email)).toEqual(await observeWrongCode(EMAIL));
  });
});

describe('the send limits', () => {
  test('allow 5 of concurrent sends for one address and network', async () => {
    const guest = createGuest();

    expect(await countOutcomes(12, () => requestCode(guest))).toEqual({ ok: 5, slow_down: 7 });
    expect(server.mails).toHaveLength(5);
  });

  test('allow a send again after the Retry-After time', async () => {
    const guest = createGuest();
    await runConcurrently(5, () => requestCode(guest));
    const refusal = await guest.sendRequest(api.sendCode, { email: EMAIL });
    const retryAfterMs = Number(refusal.headers.get('retry-after')) * 1000;

    server.clock.advanceTime(retryAfterMs);

    expect(refusal.status).toBe(429);
    expect(retryAfterMs).toBeLessThanOrEqual(HOUR_MS);
    expect(await getOutcome(requestCode(guest))).toBe('ok');
  });

  test('count an IPv6 /64 as one network', async () => {
    const outcomes = await countOutcomes(6, (index) =>
      requestCode(createGuest(`2001:db8:0:1::${index + 1}`)),
    );

    expect(outcomes).toEqual({ ok: 5, slow_down: 1 });
  });

  test('ignore an address that the client puts before the forwarded one', async () => {
    const outcomes = await countOutcomes(6, (index) =>
      requestCode(createGuest(`198.51.100.${index}, 203.0.113.9`)),
    );

    expect(outcomes).toEqual({ ok: 5, slow_down: 1 });
  });

  test('allow 30 sends to one address from all networks', async () => {
    expect(await countOutcomes(35, () => requestCode())).toEqual({ ok: 30, slow_down: 5 });
  });

  test('allow one more send past the 30 when the address has no usable code', async () => {
    await runConcurrently(30, () => requestCode());
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(await countOutcomes(3, () => requestCode())).toEqual({ ok: 1, slow_down: 2 });
  });

  test('allow 300 sends from one network', async () => {
    const carrier = createGuest();
    for (let index = 0; index < 295; index += 1) await requestCode(carrier, createEmail());

    expect(await countOutcomes(10, () => requestCode(carrier, createEmail()))).toEqual({
      ok: 5,
      slow_down: 5,
    });
  });
});

describe('wrong codes', () => {
  test('are limited to 5 of concurrent tries for one address and network', async () => {
    const guest = createGuest();

    expect(await countOutcomes(12, () => verifyCode(WRONG_CODE, guest))).toEqual({
      code_invalid: 5,
      slow_down: 7,
    });
  });

  test('are limited to 300 from one network across all addresses', async () => {
    const guest = createGuest();
    const sendWrongCode = () => verifyCode(WRONG_CODE, guest, createEmail());
    for (let index = 0; index < 295; index += 1) await getOutcome(sendWrongCode());

    expect(await countOutcomes(10, sendWrongCode)).toEqual({ code_invalid: 5, slow_down: 5 });
  });

  test('stay counted when a new code is requested', async () => {
    const guest = createGuest();
    await countOutcomes(5, () => verifyCode(WRONG_CODE, guest));

    expect(await getOutcome(verifyCode(await requestCode(guest), guest))).toBe('slow_down');
  });

  test('stop counting after ten minutes', async () => {
    const guest = createGuest();
    await countOutcomes(5, () => verifyCode(WRONG_CODE, guest));
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(await getOutcome(verifyCode(await requestCode(guest), guest))).toBe('ok');
  });

  test.each([
    [19, 'ok'],
    [20, 'code_invalid'],
  ])(
    'from %i other networks make a six-digit code give %s',
    async (networkCount, expectedOutcome) => {
      const code = await requestCode();
      await countOutcomes(networkCount, () => verifyCode(WRONG_CODE));

      expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
    },
  );

  test('from 20 other networks, with the send quota exhausted, leave the member a twelve-digit code', async () => {
    await runConcurrently(30, () => requestCode());
    await countOutcomes(20, () => verifyCode(WRONG_CODE));

    const code = await requestCode();

    expect(code).toMatch(/^\d{12}$/);
    expect(await getOutcome(verifyCode(code))).toBe('ok');
  });

  test('lengthen codes for one day only', async () => {
    await countOutcomes(20, () => verifyCode(WRONG_CODE));
    server.clock.advanceTime(DAY_MS);

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });
});
