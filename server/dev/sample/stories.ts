import type { ExperienceInput } from '@atobanashi/contract/features/experiences';
import type { MemberName } from './community';

export interface Story extends ExperienceInput {
  author: MemberName;
  hoursAgo: number;
  replies?: [author: MemberName, body: string][];
}

/** Model-written. No story describes a real person. */
export const STORIES: Story[] = [
  {
    author: 'hana',
    hoursAgo: 0.4,
    appName: 'with',
    partnerGender: 'male',
    partnerAgeBand: '25-29',
    satisfaction: 5,
    outcome: 'meetingAgain',
    body: '「1時間だけお茶しましょう」のはずが、気づいたら閉店まで話していました。好きな本が3冊もかぶっていて、途中から答え合わせみたいに。\n\n改札で別れたあと、ホームの向かい側でまだ手を振ってくれていて、いま電車でにやけるのを必死にこらえています。',
    replies: [
      ['sora', '読んでいるこちらまでにやけました。次は本屋さんデートですね。'],
      ['mio', 'ホームの向かい側、ずるい…！続報待ってます。'],
      ['hana', 'ありがとうございます。来週、神保町に行くことになりました。'],
    ],
  },
  {
    author: 'kenta',
    hoursAgo: 2,
    appName: 'Pairs',
    partnerGender: 'female',
    partnerAgeBand: '30-34',
    satisfaction: 3,
    outcome: 'undecided',
    body: '緊張して質問ばかりしてしまい、帰りぎわに「面接みたいでしたね」と笑われました。いい方だっただけに悔しい。次は自分の失敗談をひとつ用意していきます。',
    replies: [['yuki', '笑って言ってくれたなら、まだ望みはあると思います。']],
  },
  {
    author: 'mio',
    hoursAgo: 5,
    appName: 'tapple',
    partnerGender: 'male',
    partnerAgeBand: '20-24',
    satisfaction: 4,
    body: '初デートで水族館。沈黙になってもクラゲを見ていればいいので、人見知り同士にはちょうどよかったです。ペンギンの前で40分動かない人だったのが、なんだか好印象でした。',
  },
  {
    author: 'yuki',
    hoursAgo: 9,
    appName: 'Tinder',
    partnerGender: 'male',
    partnerAgeBand: '30-34',
    satisfaction: 1,
    outcome: 'ended',
    troubleTags: ['scam'],
    body: '最初の30分は楽しかったのに、「将来の夢は？」から急に流れが変わって、尊敬している師匠に会ってほしいと言われました。マルチの勧誘だったようです。\n\n予定があると伝えて、自分の分だけ払って帰りました。お店を相手が強く指定してきたら、少し気をつけてください。',
    replies: [
      ['taku', '自分も同じ流れを経験しました。すぐ帰れたのは正解です。'],
      ['nagi', '書いてくれてありがとうございます。今日はゆっくり休んでくださいね。'],
    ],
  },
  {
    author: 'ren',
    hoursAgo: 20,
    appName: 'Omiai',
    partnerGender: 'female',
    partnerAgeBand: '35-39',
    satisfaction: 5,
    outcome: 'couple',
    body: '3回目は鎌倉へ。雨で予定が全部くずれたのに、「雨宿りの喫茶店めぐりにしましょう」と言ってくれて、この人だと思いました。帰りの江ノ電で気持ちを伝えて、お付き合いすることに。',
    replies: [['kenta', 'おめでとうございます！予定がくずれた日こそ人柄が出ますね。']],
  },
  {
    author: 'sora',
    hoursAgo: 27,
    appName: 'Bumble',
    partnerGender: 'female',
    partnerAgeBand: '25-29',
    satisfaction: 4,
    outcome: 'meetingAgain',
    body: '朝9時に待ち合わせて、パン屋さんと公園だけのデート。お昼前に解散できるので気が楽でした。LINEを交換して、次は夜ごはんの約束をしています。',
  },
  {
    author: 'taku',
    hoursAgo: 44,
    appName: 'Pairs',
    partnerGender: 'female',
    partnerAgeBand: '25-29',
    satisfaction: 2,
    outcome: 'ended',
    troubleTags: ['noShow'],
    body: '待ち合わせの10分前に連絡がとだえて、そのまま会えませんでした。予約していたコースは、急きょ呼んだ弟と食べました。弟は喜んでいたので星2つです。',
    replies: [['mio', '弟さんで笑ってしまいました。初回は予約なしのカフェが安心ですね。']],
  },
  {
    author: 'nagi',
    hoursAgo: 70,
    appName: 'marrish',
    partnerGender: 'male',
    partnerAgeBand: '40-49',
    satisfaction: 4,
    body: '離婚してから初めてのデートでした。子どものお迎えがあると伝えたら、5分前に「そろそろですね」と向こうから切り上げてくれました。ときめきより安心が先にくる出会いもあるんですね。',
  },
  {
    author: 'hana',
    hoursAgo: 120,
    appName: 'Pairs',
    partnerGender: 'male',
    partnerAgeBand: '30-34',
    satisfaction: 2,
    outcome: 'ended',
    body: 'メッセージでは毎日あんなに盛り上がっていたのに、会ってみると会話のテンポが合いませんでした。どちらが悪いわけでもないのが、いちばんさみしい。会う前に一度通話しておけばよかったです。',
  },
  {
    author: 'sora',
    hoursAgo: 200,
    appName: 'Pairs',
    partnerGender: 'noAnswer',
    partnerAgeBand: '25-29',
    satisfaction: 4,
    outcome: 'meetingAgain',
    body: '中崎町で古着屋さんめぐり。おたがいに似合いそうな服を1着ずつ選ぶ遊びをしたら、自分では絶対に選ばない緑のカーディガンを買うことになりました。気に入っています。',
  },
];
