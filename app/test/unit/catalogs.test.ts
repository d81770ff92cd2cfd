import { fileURLToPath } from 'node:url';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { describe, expect, test } from 'vitest';

const config = getConfig({ cwd: fileURLToPath(new URL('../..', import.meta.url)) });
const [catalog] = await getCatalogs(config);
const sourceMessages = await catalog.collect();

function listMessages(entries) {
  return Object.values(entries)
    .map((entry) => entry.message)
    .sort();
}

function listPlaceholders(message) {
  return [...new Set(message.match(/(?<=\{)\w+(?=[,}])/g))].sort();
}

describe.each(config.locales)('the %s catalog', async (locale) => {
  const entries = await catalog.read(locale);

  test('holds the messages of the source, as `npm run extract -w app` writes them', () => {
    expect(listMessages(entries)).toEqual(listMessages(sourceMessages));
  });

  test('translates every message', () => {
    expect(listMessages(Object.values(entries).filter((entry) => !entry.translation))).toEqual([]);
  });

  test('keeps the placeholders of every message', () => {
    for (const { message, translation } of Object.values(entries))
      expect(listPlaceholders(translation), message).toEqual(listPlaceholders(message));
  });
});
