import { LOCALES } from '@atobanashi/contract/core/fields';
import { getPagePath, PAGE_NAMES } from '@atobanashi/contract/features/pages';
import { expect, test } from 'vitest';
import { readDevelopmentConfig } from '../dev/config';
import { createPrivacyPage } from '../src/features/pages/privacy-page';
import { renderPage } from '../src/features/pages/render-page';
import { startTestServer } from './support/test-server';

const server = await startTestServer({ settings: { CONTACT_EMAIL: 'help@example.com' } });

function renderPrivacyPage(settings: Record<string, string>) {
  return renderPage('privacy', createPrivacyPage(readDevelopmentConfig(settings)), 'en');
}

test.each(PAGE_NAMES.flatMap((name) => LOCALES.map((locale) => ({ name, locale }))))(
  'serves $name in $locale to a guest, with the contact address',
  async ({ name, locale }) => {
    const response = await fetch(server.url + getPagePath(name, locale));
    const html = await response.text();

    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(html).toContain(`<html lang="${locale}">`);
    expect(html).toContain('help@example.com');
  },
);

test.each([
  ['en-GB,ja;q=0.8', 'en'],
  ['ja,en;q=0.8', 'ja'],
  ['fr', 'ja'],
])('answers Accept-Language %s in %s', async (acceptLanguage, expectedLocale) => {
  const response = await fetch(`${server.url}/pages/terms`, {
    headers: { 'accept-language': acceptLanguage },
  });

  expect(await response.text()).toContain(`<html lang="${expectedLocale}">`);
});

test('answers 404 for an unknown page', async () => {
  expect((await fetch(`${server.url}/pages/constructor`)).status).toBe(404);
});

test("shows the operator's details as text", () => {
  const html = renderPrivacyPage({ OPERATOR_NAME: '<b>A & B</b>', OPERATOR_ADDRESS: '東京都' });

  expect(html).toContain('<dd>&lt;b&gt;A &amp; B&lt;/b&gt;</dd><dt>Address</dt><dd>東京都</dd>');
});

test('omits operator details that are not set', () => {
  expect(renderPrivacyPage({})).toContain('<dl><dt>Contact</dt>');
});

test.each([
  [{}, 'directly from OpenFreeMap (tiles.openfreemap.org),'],
  [{ MAP_STYLE_URL: 'https://maps.example/style.json?key=secret' }, 'directly from maps.example,'],
  [
    { MAP_STYLE_URL: '/style.json', MAP_ORIGINS: 'https://tiles.example' },
    'directly from tiles.example,',
  ],
  [{ MAP_STYLE_URL: '/style.json' }, 'own server'],
])('names the tile service for the settings %j', (settings, expectedText) => {
  expect(renderPrivacyPage(settings)).toContain(expectedText);
});
