import { createMember, postExperience } from '../server/test/support/fixtures';
import { startServerProcess } from '../server/test/support/server-process';
import { expect, test } from './support/test';

for (const path of ['/', '/app/experiences/1', '/service-worker.js']) {
  test(`${path} is served under the content security policy, and revalidated`, async ({
    server,
  }) => {
    const { status, headers } = await fetch(server.url + path);

    expect(status).toBe(200);
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  });
}

test('the bundle is served precompressed and immutable', async ({ server }) => {
  const html = await (await fetch(server.url)).text();
  const bundlePath = /\/_expo\/static\/[^"]+\.js/.exec(html)?.[0];

  const { headers } = await fetch(server.url + bundlePath, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br' },
  });

  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

for (const path of ['/_expo/static/js/web/missing.js', '/package.json', '/..%2Fpackage.json']) {
  test(`${path} is refused instead of served`, async ({ server }) => {
    expect([400, 404]).toContain((await fetch(server.url + path)).status);
  });
}

test("markup in a member's text stays text", async ({ app, server }) => {
  const body = '<b>太字</b> &amp; <i>斜体</i> {count} と書きました';
  const member = await createMember(server);
  await postExperience(member, { body });

  await app.openAs(member);

  await expect(app.getEntry(body)).toBeVisible();
});

test("the server's log holds no address, token or text", async ({ server }) => {
  const member = await createMember(server);
  const { excerpt } = await postExperience(member);

  for (const privateText of [member.email, member.token, member.clientAddress, excerpt])
    expect(server.logLines.join('\n')).not.toContain(privateText);
});

test('a missing setting stops the start and is named', async ({ server }) => {
  const settings = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.smtpUrl, JWT_SECRET: '' };

  await expect(startServerProcess(settings)).rejects.toThrow(/code 1:[^]*JWT_SECRET is not set/);
});
