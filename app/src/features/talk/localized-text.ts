import type { TalkGenre, TalkTopic } from '@atobanashi/contract/features/talk';
import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export function getGenreName({ name, nameEn }: TalkGenre, locale: string): string {
  return locale === 'en' && nameEn !== '' ? nameEn : name;
}

export function getTopicText({ text, textEn }: TalkTopic, locale: string): string {
  return locale === 'en' && textEn !== '' ? textEn : text;
}

export function formatTopicCount(i18n: I18n, topicCount: number): string {
  return i18n._(msg({ message: plural(topicCount, { one: '# topic', other: '# topics' }) }));
}
