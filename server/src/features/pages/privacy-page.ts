import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import type { Config } from '../../core/config';
import { createOperatorSection } from './operator';
import type { LocalizedText, PublicPage, Section } from './page';

const STORED_DATA: Section = {
  heading: { ja: '保存する情報と期間', en: 'What is stored, and for how long' },
  blocks: [
    {
      definitions: [
        {
          term: { ja: 'メールアドレス', en: 'Your e-mail address' },
          description: {
            ja: 'ログインのために使い、アカウントの削除まで保存します。ほかのメンバーにも、通報を確認する担当者の画面にも表示されません。プロフィールを作らなかった場合は、ログインが切れてから1時間ほどで消去します。',
            en: 'Used for signing in, and kept until you delete your account. No member or moderator is shown it. If you never create a profile, it is erased about an hour after your sign-in ends.',
          },
        },
        {
          term: { ja: 'プロフィール', en: 'Your profile' },
          description: {
            ja: 'ニックネームと、任意のMBTI・アイコンはメンバーに表示されます。アイコンは位置情報などを取り除いて保存し、画像のURLを知っている人は誰でも開けます。登録と年齢確認の日時も記録します。',
            en: 'Members see your nickname, and your MBTI and avatar if you add them. The avatar is stored without its location and other metadata, and anyone who has its link can open it. We also record when you joined and confirmed your age.',
          },
        },
        {
          term: { ja: '投稿', en: 'What you post' },
          description: {
            ja: '体験談、質問、返信、スポット、コメントは、ログインしたメンバーだけが読めます。削除すると、本文は検索用のデータからも消去されます。直近12か月の体験談は、アプリ比較の集計にも使います。',
            en: 'Only signed-in members can read experiences, questions, replies, spots and comments. Deleting one erases its text, from the search index too. Experiences of the last 12 months also count toward the app comparison.',
          },
        },
        {
          term: { ja: 'リアクション、いいね、ブロック', en: 'Reactions, likes and blocks' },
          description: {
            ja: '取り消すか、アカウントを削除するまで保存します。ブロックしたことは相手に伝わりません。',
            en: 'Kept until you undo them or delete your account. No one learns that you block them.',
          },
        },
        {
          term: { ja: 'お知らせ', en: 'Your inbox' },
          description: {
            ja: '種類、対象の投稿、日時と、どこまで読んだかを、最長でアカウントの削除まで保存します。',
            en: 'The kind, post and date of each entry, and how far you have read, are kept at most until you delete your account.',
          },
        },
        {
          term: { ja: 'ログイン', en: 'Sign-ins' },
          description: {
            ja: '最後に使ってから30日で切れます。確認コードは鍵付きハッシュ値で保存し、10分で無効になります。',
            en: 'A sign-in ends 30 days after its last use. A code is stored as a keyed hash and expires after 10 minutes.',
          },
        },
        {
          term: { ja: '回数の制限', en: 'Rate limits' },
          description: {
            ja: '不正なログインを防ぐため、メールアドレスとIPアドレスの鍵付きハッシュ値ごとに回数を数えます。この記録は最長24時間で期限が切れ、その後1時間ほどで消去されます。IPアドレスそのものは保存しません。',
            en: 'To stop the guessing of codes, we count attempts by keyed hashes of the e-mail and IP address. They expire within 24 hours and are erased about an hour later. The IP address itself is not stored.',
          },
        },
        {
          term: { ja: '通報', en: 'Reports' },
          description: {
            ja: '通報した人、理由、メモと、通報された時点の文章の写しを保存し、運営だけが確認します。自動チェックで確認に回った文章も同様です。写しとメモは、元の投稿が削除されても残り、対応の完了から90日後に消去されます。通報されたスポットから名前を外したときは、追加した人の記録も同じ期間だけ残ります。ID、理由、日時と運営の対応の記録は、期限なく保存します。',
            en: 'Moderators see the reporter, the reason, the note and a copy of the text as reported. Text that is flagged automatically is copied too. The copy and the note outlive the post, and are erased 90 days after the review ends. If a reported spot stays without your name, the record that you added it is kept for the same time. Ids, reasons, dates and the log of moderation are kept without a time limit.',
          },
        },
        {
          term: {
            ja: '利用停止中に削除されたアカウント',
            en: 'An account that is deleted while suspended',
          },
          description: {
            ja: '再登録に利用停止を引き継ぐため、メールアドレスの鍵付きハッシュ値と停止の理由を1年間保存します。',
            en: 'A keyed hash of its address and the rule at issue are kept for one year, so that signing up again stays suspended.',
          },
        },
      ],
    },
    {
      paragraph: {
        ja: 'データベースのバックアップがある場合、消去した情報は、そのバックアップが破棄されるまでそこに残ります。',
        en: 'Where the database is backed up, erased data remains in a backup until that backup is discarded.',
      },
    },
  ],
};

const UNSTORED_DATA: Section = {
  heading: { ja: 'サーバーに保存しない情報', en: 'What the server does not store' },
  blocks: [
    {
      bullets: [
        {
          ja: '検索した言葉と、どの投稿を読んだか',
          en: 'What you search for, and which posts you read.',
        },
        {
          ja: '現在地。許可したときだけ端末の中で使います。地図に表示している範囲はスポットの取得のために送信しますが、記録しません。',
          en: 'Your location. With your permission it is used on your device. The area that the map shows is sent to fetch its spots, and is not recorded.',
        },
        {
          ja: '下書き、お気に入りの話題、オフライン用のデータ。端末の中だけにあり、ログアウトすると消去されます。',
          en: 'Drafts, starred topics and data for offline reading. They stay on your device, and signing out erases them.',
        },
        {
          ja: '「デートの防犯メモ」の回答と、アプリのロックに使う生体情報',
          en: 'Your answers to the safety checklist, and the biometrics that unlock the app.',
        },
      ],
    },
  ],
};

const CHOICES: Section = {
  heading: { ja: 'ご自身でできること', en: 'Your choices' },
  blocks: [
    {
      paragraph: {
        ja: 'プロフィールの変更、投稿の削除、すべてのデータの書き出し、アカウントの削除は、いつでもアプリから行えます。そのほかの開示、訂正、利用停止のご請求は、下記の連絡先で承ります。',
        en: 'In the app you can change your profile, delete your posts, export all of your data and delete your account at any time. For any other request to disclose, correct or stop using your data, write to the contact below.',
      },
    },
    { linkedPage: 'delete-account' },
  ],
};

function describeTileService({ mapStyleUrl, mapOrigins }: Config): LocalizedText {
  const hosts = [mapStyleUrl, ...mapOrigins]
    .filter((url) => URL.canParse(url))
    .map((url) => new URL(url).host);
  if (hosts.length === 0)
    return {
      ja: '地図は、あとばなしのサーバーから配信します。',
      en: "The map comes from Atobanashi's own server.",
    };
  const hostList = [...new Set(hosts)].join(', ');
  const service = mapStyleUrl === DEFAULT_MAP_STYLE_URL ? `OpenFreeMap (${hostList})` : hostList;
  return {
    ja: `地図は、端末が ${service} から直接取得します。提供元にはIPアドレスと表示している範囲が伝わりますが、アカウントの情報は伝わりません。`,
    en: `Your device fetches the map directly from ${service}, which learns your IP address and the area that you view, but nothing of your account.`,
  };
}

function createServicesSection(config: Config): Section {
  return {
    heading: { ja: '外部のサービス', en: 'Outside services' },
    blocks: [
      {
        definitions: [
          { term: { ja: '地図', en: 'Map tiles' }, description: describeTileService(config) },
          {
            term: { ja: 'プッシュ通知', en: 'Push notifications' },
            description: {
              ja: '通知をオンにした場合だけ、端末の通知用トークンを保存し、Expo（米国）の通知サービスと、Apple Push Notification service または Google の Firebase Cloud Messaging を通じて送ります。通知に投稿の内容やニックネームは含めません。トークンは、通知をオフにするかログアウトすると消去されます。',
              en: "Only if you turn them on, we store your device's push token and send through Expo's push service (United States), and then Apple Push Notification service or Google's Firebase Cloud Messaging. A notification holds no post or nickname. The token is erased when you turn them off or sign out.",
            },
          },
          {
            term: { ja: 'メール', en: 'E-mail' },
            description: {
              ja: '確認コードを届けるため、メールの配信事業者にメールアドレスが渡ります。',
              en: 'Our mail provider receives your address in order to deliver your code.',
            },
          },
          {
            term: { ja: '外部へのリンク', en: 'Links' },
            description: {
              ja: 'ニュースの元記事や地図アプリを開いたあとは、それぞれの提供者の方針が適用されます。',
              en: "Once you open a news article or a maps app, its provider's policy applies.",
            },
          },
        ],
      },
      {
        paragraph: {
          ja: 'このほかに、法令にもとづく場合を除いて、情報を第三者に提供することはありません。',
          en: 'We give your data to no one else, unless the law requires it.',
        },
      },
    ],
  };
}

export function createPrivacyPage(config: Config): PublicPage {
  return {
    introduction: {
      ja: 'あとばなしを使っていること自体が、大切な個人の情報です。お預かりするのは、コミュニティの運営と安全に必要な情報だけです。広告、アクセス解析、Cookieは使いません。',
      en: 'That you use Atobanashi is private in itself. We keep only what it takes to run the community and keep it safe. There are no advertisements, analytics or cookies.',
    },
    sections: [
      STORED_DATA,
      UNSTORED_DATA,
      createServicesSection(config),
      CHOICES,
      createOperatorSection(config),
    ],
  };
}
