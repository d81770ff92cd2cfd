import { readFileSync } from 'node:fs';
import { setupI18n } from '@lingui/core';
import { formatter } from '@lingui/format-po';

/** Takes a message as it stands in the catalog, and returns what the app shows for it. */
export type Translate = (englishMessage: string, values?: Record<string, unknown>) => string;

export async function createTranslate(locale: string): Promise<Translate> {
  const source = readFileSync(new URL(`../../app/locales/${locale}.po`, import.meta.url), 'utf8');
  const catalog = await formatter().parse(source, {
    locale,
    sourceLocale: 'en',
    filename: `${locale}.po`,
  });
  const messages = Object.fromEntries(
    Object.values(catalog).map((entry) => [entry.message, entry.translation]),
  );
  const i18n = setupI18n({ locale, messages: { [locale]: messages } });
  return (englishMessage, values) => {
    if (!messages[englishMessage])
      throw new Error(`"${englishMessage}" is missing from ${locale}.po`);
    return i18n._(englishMessage, values);
  };
}
