import type { Config } from '../../core/config';
import { createOperatorSection } from './operator';
import type { PublicPage, Section } from './page';

const RULES: Section = {
  heading: { ja: 'コミュニティルール', en: 'Community rules' },
  blocks: [
    {
      definitions: [
        {
          term: { ja: '誹謗中傷をしない', en: 'No slander' },
          description: {
            ja: '起きたことと、感じたことを書いてください。星はデートにつけるもので、相手の人を採点するものではありません。',
            en: 'Write what happened and how you felt. Stars rate the date, never the person.',
          },
        },
        {
          term: { ja: '勧誘・求人をしない', en: 'No soliciting or recruiting' },
          description: {
            ja: 'ビジネス、仕事、投資、宗教などへの誘いは禁止です。',
            en: "Don't invite anyone to a business, a job, an investment or a faith.",
          },
        },
        {
          term: { ja: '個人情報を書かない', en: 'No personal information' },
          description: {
            ja: '氏名、勤務先、連絡先、リンクは、ご自身のものもほかの人のものも書かないでください。',
            en: "Leave out names, workplaces, contact details and links, yours or anyone's.",
          },
        },
        {
          term: { ja: '性的な投稿をしない', en: 'No sexual posts' },
          description: {
            ja: '露骨な描写や性的な誘いは禁止です。',
            en: "Don't write explicit descriptions or propositions.",
          },
        },
      ],
    },
    {
      paragraph: {
        ja: '楽しかったデートも、残念だったデートも歓迎します。勧誘された話や被害にあった話も、誰かを守ることにつながります。',
        en: 'Good dates and disappointing ones are both welcome, and so is telling how you were solicited or harmed. It may protect someone.',
      },
    },
    {
      paragraph: {
        ja: 'このほか、嫌がらせ、差別、なりすまし、作り話の体験談、虚偽の通報、法令や他人の権利に反する行為、サービスの妨害も一切認めません。',
        en: "Nor is there any tolerance for harassment, discrimination, impersonation, made-up stories, false reports, breaking the law or others' rights, or disrupting the service.",
      },
    },
  ],
};

const MEMBERSHIP: Section = {
  heading: { ja: '利用できる方', en: 'Who may join' },
  blocks: [
    {
      bullets: [
        {
          ja: '18歳以上の方が利用できます。プロフィールを作成すると、このルールと規約に同意したことになります。',
          en: 'You must be 18 or over. By creating a profile you accept these rules and terms.',
        },
        {
          ja: 'ご自身のメールアドレスを使い、確認コードは誰にも教えないでください。',
          en: 'Use an e-mail address of your own, and give your sign-in code to no one.',
        },
        {
          ja: 'アカウントはいつでも削除できます。',
          en: 'You can delete your account at any time.',
        },
      ],
    },
  ],
};

const POSTS: Section = {
  heading: { ja: '投稿について', en: 'Your posts' },
  blocks: [
    {
      bullets: [
        {
          ja: '投稿の権利と責任は、書いた方にあります。運営は、投稿の保存、メンバーへの表示と検索、個人が分からない形での集計を行えるものとします。',
          en: 'You own what you write and are responsible for it. You allow the operator to store it, to show it to members in lists and searches, and to count it in figures that identify no one.',
        },
        {
          ja: '体験談と質問は、投稿から24時間のあいだ編集できます。削除はいつでもできます。ほかのメンバーのコメントがあるスポットは、名前を外して残ります。',
          en: 'You can edit an experience or a question for 24 hours, and delete what you wrote at any time. A spot that others have commented on stays, without your name.',
        },
        {
          ja: 'ほかのメンバーの投稿を外部に転載したり、書いた人や書かれた人を特定しようとしたりしないでください。',
          en: "Don't republish other members' posts, or try to identify an author or the person they write about.",
        },
      ],
    },
  ],
};

const MODERATION: Section = {
  heading: { ja: '通報と運営の対応', en: 'Reports and moderation' },
  blocks: [
    {
      bullets: [
        {
          ja: 'どの投稿やメンバーも、メニューから通報・ブロックできます。誰が通報・ブロックしたかは、相手に伝わりません。',
          en: 'You can report or block from the menu of any post. The other person never learns who did.',
        },
        {
          ja: '通報が重なった投稿は、運営が確認するまで自動で非表示になります。ルール違反のおそれがある文章は、通報がなくても運営の確認に回ることがあります。',
          en: 'A post that several members report is hidden until a moderator has reviewed it. Text that seems to break a rule may be reviewed without a report.',
        },
        {
          ja: '運営は、投稿の非表示、ニックネームやアイコンのリセット、アカウントの利用停止を行うことがあります。非表示と利用停止では、該当するルールをお知らせします。',
          en: 'Moderators may hide a post, reset a nickname or avatar, or suspend an account. For a hidden post or a suspension you are told which rule was at issue.',
        },
        {
          ja: '利用停止中も、閲覧、ブロック、ご自身の投稿の削除、データの書き出し、アカウントの削除はできます。判断に異議があるときはご連絡ください。',
          en: 'While suspended you can still read, block, delete your posts, export your data and delete your account. Write to us if you disagree with a decision.',
        },
      ],
    },
    { linkedPage: 'contact' },
  ],
};

const LIMITS: Section = {
  heading: { ja: 'ご了承いただきたいこと', en: 'What the service cannot promise' },
  blocks: [
    {
      bullets: [
        {
          ja: '体験談、回答、アプリ比較の数字は、メンバーそれぞれの経験にもとづくものです。運営はその正確さや、相手や場所の安全を保証できません。',
          en: "Stories, answers and the app comparison reflect members' own experience. The operator cannot vouch for their accuracy, or for the safety of any person or place.",
        },
        {
          ja: 'あとばなしは緊急の相談窓口ではありません。身の危険を感じたら110番に通報してください。',
          en: 'Atobanashi is not an emergency service. If you are in danger in Japan, call 110.',
        },
        {
          ja: 'サービスは変更、中断、終了することがあります。規約を変更するときは、このページでお知らせします。',
          en: 'The service may change, pause or end. Changes to these terms are published on this page.',
        },
      ],
    },
  ],
};

export function createTermsPage(config: Config): PublicPage {
  return {
    introduction: {
      ja: 'あとばなしは、デートのあとの話をニックネームで分かち合う場所です。書く人も、書かれる人も安心できるよう、次のことをお守りください。',
      en: 'Atobanashi is a place to share the story after a date, under a nickname. These rules keep it safe for those who write and for those who are written about.',
    },
    sections: [RULES, MEMBERSHIP, POSTS, MODERATION, LIMITS, createOperatorSection(config)],
  };
}
