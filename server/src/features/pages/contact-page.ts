import type { Config } from '../../core/config';
import { createMailButton, createOperatorSection } from './operator';
import type { PublicPage, Section } from './page';

const WRITTEN_ABOUT: Section = {
  heading: { ja: 'ご自身のことが書かれている方へ', en: 'If a post is about you' },
  blocks: [
    {
      paragraph: {
        ja: 'メンバーでなくても、投稿の確認と非表示を依頼できます。アカウントを作る必要はありません。次のことをメールでお知らせください。',
        en: "You don't need an account to ask us to review and hide a post. Tell us by e-mail:",
      },
    },
    {
      steps: [
        {
          ja: 'どの投稿か（文章の一部、投稿者のニックネーム、おおよその日付、画面の写しなど）',
          en: 'Which post it is: some of its words, the nickname of its author, a rough date or a screenshot.',
        },
        { ja: 'なぜご自身のことだと分かるか', en: 'How it identifies you.' },
        {
          ja: 'どの点が事実と違うか、またはどのようにお困りか',
          en: 'What is untrue in it, or how it harms you.',
        },
      ],
    },
    {
      paragraph: {
        ja: 'ルールに反する投稿は非表示にします。そのとき投稿者に表示されるのは該当するルールだけで、誰からの連絡かは表示されません。法令にもとづく場合を除き、投稿者の情報はお伝えできません。',
        en: 'We hide posts that break the rules. The author is shown the rule at issue, not who wrote to us. We cannot tell you who an author is unless the law requires it.',
      },
    },
  ],
};

const MEMBERS: Section = {
  heading: { ja: 'メンバーの方へ', en: 'If you are a member' },
  blocks: [
    {
      bullets: [
        {
          ja: 'ルール違反の投稿は、アプリのメニューから通報していただくのがいちばん早く届きます。',
          en: 'The quickest way to raise a post is Report, in its menu in the app.',
        },
        {
          ja: '非表示や利用停止への異議、ご自身のデータについてのご依頼は、登録したメールアドレスから、ニックネームを添えてお送りください。',
          en: 'To appeal a hidden post or a suspension, or to ask about your data, write from the address that you sign in with and give your nickname.',
        },
        {
          ja: '運営が確認コードをお尋ねすることはありません。',
          en: 'We never ask for your sign-in code.',
        },
      ],
    },
  ],
};

const HELP_LINES: Section = {
  heading: { ja: 'お急ぎのときは', en: 'If it cannot wait' },
  blocks: [
    {
      definitions: [
        {
          term: { ja: '110', en: '110' },
          description: { ja: '警察（事件・事故などの緊急時）', en: 'Police, in an emergency' },
        },
        {
          term: { ja: '#9110', en: '#9110' },
          description: { ja: '警察相談専用電話', en: 'Police advice' },
        },
        {
          term: { ja: '188', en: '188' },
          description: {
            ja: '消費者ホットライン（勧誘や契約のトラブル）',
            en: 'Consumer trouble, such as solicitation or contracts',
          },
        },
        {
          term: { ja: '#8891', en: '#8891' },
          description: { ja: '性犯罪・性暴力の相談', en: 'Support after sexual violence' },
        },
        {
          term: { ja: '#8008 ／ 0120-279-889', en: '#8008 or 0120-279-889' },
          description: { ja: 'パートナーからの暴力の相談', en: 'Support for partner violence' },
        },
      ],
    },
  ],
};

export function createContactPage(config: Config): PublicPage {
  return {
    introduction: {
      ja: 'メンバーの方も、そうでない方も、メールで運営にご連絡いただけます。',
      en: 'Anyone can write to the operator, member or not.',
    },
    sections: [
      {
        heading: { ja: 'メールで連絡する', en: 'Write to us' },
        blocks: [createMailButton(config)],
      },
      WRITTEN_ABOUT,
      MEMBERS,
      HELP_LINES,
      createOperatorSection(config),
    ],
  };
}
