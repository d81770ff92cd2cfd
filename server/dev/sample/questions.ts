import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { QuestionInput } from '@atobanashi/contract/features/questions';
import type { Community, MemberName, SampleStep } from './community';

interface SampleQuestion extends QuestionInput {
  asker: MemberName;
  hoursAgo: number;
  answers: { author: MemberName; body: string; isHelpful?: boolean }[];
}

// Model-written fiction.
const QUESTIONS: SampleQuestion[] = [
  {
    asker: 'kenta',
    hoursAgo: 120,
    category: 'approach',
    title: '初デートのお会計、割り勘だと失礼ですか？',
    body: '週末にカフェで初めて会います。全部出すとかえって気を遣わせそうで、迷っています。',
    answers: [
      { author: 'mio', body: '割り勘で全然いいです！レジ前でもたつくほうが気まずいかも。' },
      {
        author: 'yuki',
        body: '「ここは出すので、次のお茶はお願いします」と言われたのがうれしかったです。負担にならないし、次の約束にもなります。',
        isHelpful: true,
      },
      { author: 'taku', body: '先にレジで注文するお店にすると、そもそも悩まずに済みますよ。' },
    ],
  },
  {
    asker: 'nagi',
    hoursAgo: 77,
    category: 'safety',
    title: '初対面なのに「車で迎えに行く」と言われました',
    body: 'メッセージでは感じのいい人です。断ったら疑っているみたいで悪いでしょうか。',
    answers: [
      {
        author: 'sora',
        body: '断って大丈夫です。「初回は駅で待ち合わせと決めているんです」で十分。それで不機嫌になる人なら、会わないほうが安心です。',
        isHelpful: true,
      },
      { author: 'hana', body: '私は場所と帰る時間を友だちに伝えてから行くようにしています。' },
    ],
  },
  {
    asker: 'ren',
    hoursAgo: 50,
    category: 'apps',
    title: '地方在住です。アプリは掛け持ちしたほうがいい？',
    body: '一か月で、表示される人がほぼ同じ顔ぶれになりました。隣の県まで広げるかも迷っています。',
    answers: [],
  },
  {
    asker: 'mio',
    hoursAgo: 27,
    category: 'other',
    title: 'アプリに疲れたとき、どうしていますか',
    body: '毎週同じ自己紹介をしている気がして、少ししんどくなってきました。',
    answers: [
      {
        author: 'nagi',
        body: '思い切って一か月休みました。戻ったら、前より素直に楽しめています。',
      },
    ],
  },
  {
    asker: 'hana',
    hoursAgo: 9,
    category: 'approach',
    title: '2回目のデートは、いつ誘うのがいいですか？',
    body: '昨日の初デートがとても楽しかったです。すぐに誘うと重いかなと思って、お礼だけ送って止まっています。',
    answers: [
      {
        author: 'taku',
        body: '楽しかったなら早いほうがうれしいです。重いと思ったことはありません。',
      },
      {
        author: 'sora',
        body: '会話に出たお店や映画を口実にすると自然です。「昨日話してたあのお店、来週どうですか？」くらいの軽さで、二、三日のうちに。',
        isHelpful: true,
      },
    ],
  },
  {
    asker: 'taku',
    hoursAgo: 2,
    category: 'messaging',
    title: 'メッセージの敬語、やめるタイミングがわかりません',
    body: '二週間やりとりしていますが、ずっと取引先みたいな文面です。',
    answers: [],
  },
];

async function postQuestion({ members }: Community, question: SampleQuestion): Promise<void> {
  const { asker, hoursAgo, answers, ...input } = question;
  const { id } = await members[asker].callApi(api.createQuestion, input);
  for (const { author, body, isHelpful } of answers) {
    const reply = await members[author].callApi(api.createReply, { parentId: id, body });
    if (isHelpful) await members[asker].callApi(api.setHelpfulAnswer, { id, replyId: reply.id });
  }
}

export const questionSteps: SampleStep[] = QUESTIONS.map((question) => ({
  hoursAgo: question.hoursAgo,
  run: (community) => postQuestion(community, question),
}));
