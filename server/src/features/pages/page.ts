import type { Locale } from '@atobanashi/contract/core/fields';
import type { PageName } from '@atobanashi/contract/features/pages';

export type LocalizedText = Record<Locale, string>;

export interface Definition {
  term: LocalizedText;
  description: LocalizedText;
}

/** All of it is plain text, which `renderPage` escapes. */
export type Block =
  | { paragraph: LocalizedText }
  | { bullets: LocalizedText[] }
  | { steps: LocalizedText[] }
  | { definitions: Definition[] }
  | { button: LocalizedText; url: string }
  | { linkedPage: PageName };

export interface Section {
  heading: LocalizedText;
  blocks: Block[];
}

export interface PublicPage {
  introduction: LocalizedText;
  sections: Section[];
}

export const PAGE_TITLES: Record<PageName, LocalizedText> = {
  terms: { ja: 'ルールと利用規約', en: 'Rules and terms of use' },
  privacy: { ja: 'プライバシーポリシー', en: 'Privacy policy' },
  contact: { ja: 'お問い合わせ', en: 'Contact us' },
  'delete-account': { ja: 'アカウントの削除', en: 'Deleting your account' },
};
