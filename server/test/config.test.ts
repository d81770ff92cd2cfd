import { expect, test } from 'vitest';
import { readConfig } from '../src/core/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres:///atobanashi',
  SMTP_URL: 'smtp://relay.example',
  MAIL_FROM: 'あとばなし <no-reply@atobanashi.example>',
  JWT_SECRET: 's'.repeat(32),
  TRUST_PROXY: 'none',
};

test('listens on loopback and trusts no proxy with only the required settings', () => {
  expect(readConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('names %s among all the missing settings', (name) => {
  expect(() => readConfig({})).toThrow(`${name} is not set`);
});

test('uses the default for an empty optional setting', () => {
  expect(readConfig({ ...REQUIRED_SETTINGS, PORT: '' }).port).toBe(3000);
});

test('listens on loopback if HOST is blank', () => {
  expect(readConfig({ ...REQUIRED_SETTINGS, HOST: ' ' }).host).toBe('127.0.0.1');
});

test('reads a list of proxies', () => {
  const { trustedProxies } = readConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: '192.0.2.0/24, ::1' });

  expect(trustedProxies).toEqual(['192.0.2.0/24', '::1']);
});

test.each([
  ['JWT_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'https://user:password@relay.example'],
  ['MAIL_FROM', 'no-reply'],
  ['TRUST_PROXY', 'true'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s by name, without quoting the value', (name, value) => {
  const readInvalidConfig = () => readConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(readInvalidConfig).toThrow(name);
  expect(readInvalidConfig).not.toThrow(value);
});

test.each([
  [{ MAIL_FROM: 'あとばなし <hello@example.com>' }, 'hello@example.com'],
  [{ MAIL_FROM: 'no-reply@example.com', CONTACT_EMAIL: 'help@example.com' }, 'help@example.com'],
])('the contact address for %o is %s', (settings, expected) => {
  expect(readConfig({ ...REQUIRED_SETTINGS, ...settings }).contactEmail).toBe(expected);
});
