import type { Config } from '../../core/config';
import { createMailButton } from './operator';
import type { PublicPage, Section } from './page';

const STEPS: Section = {
  heading: { ja: '削除の手順', en: 'How to delete it' },
  blocks: [
    {
      steps: [
        {
          ja: 'ログインして、マイページから「設定」を開きます。',
          en: 'Sign in, and open Settings from My page.',
        },
        {
          ja: '手元に残したいときは、先に「データを書き出す」を選びます。',
          en: 'If you want a copy, choose "Export my data" first.',
        },
        {
          ja: '「アカウントの削除」を開き、投稿を残すか削除するかを選んで確定します。',
          en: 'Open "Delete account", choose whether your posts stay or go, and confirm.',
        },
      ],
    },
    {
      button: { ja: 'ブラウザで手続きする', en: 'Continue in the browser' },
      url: '/app/settings/delete-account',
    },
  ],
};

const ERASED_DATA: Section = {
  heading: { ja: 'すぐに消去されるもの', en: 'Erased at once' },
  blocks: [
    {
      bullets: [
        {
          ja: 'メールアドレス、ニックネーム、MBTI、アイコン',
          en: 'Your e-mail address, nickname, MBTI and avatar',
        },
        {
          ja: 'すべての端末のログイン、お知らせ、プッシュ通知の送信先',
          en: 'Your sign-ins on every device, your inbox and your push tokens',
        },
        {
          ja: 'リアクション、スポットのいいね、ブロックの一覧、通報に添えたメモ',
          en: 'Your reactions, spot likes, blocked list and the notes on your reports',
        },
        {
          ja: '「投稿も削除する」を選んだ場合は、体験談、質問、返信、スポット、コメント',
          en: 'If you choose "Delete my posts too": your experiences, questions, replies, spots and comments',
        },
        {
          ja: '端末の下書きと保存データ（ログイン中のほかの端末では、次に接続したとき）',
          en: 'Drafts and saved data on your device, and on other signed-in devices when they next connect',
        },
      ],
    },
  ],
};

const KEPT_DATA: Section = {
  heading: { ja: '残るもの', en: 'What stays' },
  blocks: [
    {
      definitions: [
        {
          term: { ja: '残すことを選んだ投稿', en: 'Posts that you choose to keep' },
          description: {
            ja: '「退会したユーザー」の投稿として残ります。あとから編集や削除はできません。',
            en: 'They stay under "Deleted user". You cannot edit or delete them later.',
          },
        },
        {
          term: {
            ja: 'ほかのメンバーのコメントがあるスポット',
            en: 'Spots that others have commented on',
          },
          description: { ja: '名前を外して残ります。', en: 'They stay without your name.' },
        },
        {
          term: { ja: '通報された文章の写し', en: 'Copies of reported text' },
          description: {
            ja: '通報や自動チェックで運営の確認に回った文章の写しは、通報した人のメモとともに、対応の完了から90日後に消去されます。',
            en: 'The copy of text that was reported or flagged for review, with the note of its reporter, is erased 90 days after the review ends.',
          },
        },
        {
          term: { ja: '通報と運営の対応の記録', en: 'The record of reports and moderation' },
          description: {
            ja: '内部のID、理由の区分、日時だけが、登録日時とともに残ります。メールアドレスやニックネームは含みません。',
            en: 'Internal ids, rule names and dates stay, with the date on which you joined. They include no address or nickname.',
          },
        },
        {
          term: { ja: '利用停止中に削除した場合', en: 'If your account is suspended' },
          description: {
            ja: '同じアドレスでの再登録に利用停止を引き継ぐため、メールアドレスの鍵付きハッシュ値と停止の理由を1年間保存します。アドレスそのものは残りません。',
            en: 'A keyed hash of your address and the rule at issue stay for one year, so that signing up again stays suspended. The address itself is erased.',
          },
        },
      ],
    },
    { linkedPage: 'privacy' },
  ],
};

export function createDeletionPage(config: Config): PublicPage {
  return {
    introduction: {
      ja: 'あとばなしのアカウントは、アプリからでもブラウザからでも、いつでもご自身で削除できます。削除は取り消せません。',
      en: 'You can delete your Atobanashi account yourself at any time, in the app or in a browser. It cannot be undone.',
    },
    sections: [
      STEPS,
      ERASED_DATA,
      KEPT_DATA,
      {
        heading: { ja: 'ログインできないときは', en: 'If you cannot sign in' },
        blocks: [
          {
            paragraph: {
              ja: '登録したメールアドレスとニックネームを添えて、ご相談ください。',
              en: 'Write to us with the address that you signed up with and your nickname.',
            },
          },
          createMailButton(config),
        ],
      },
    ],
  };
}
