import type { NewsStatus } from '@atobanashi/contract/features/news';
import { HOUR_MS } from '../../src/core/clock';
import { createUrlKey } from '../../src/features/news/article-keys';
import type { SampleStep } from './community';

const DISCLAIMER = 'これは開発用の見本で、実在の記事ではありません。';

interface SampleArticle {
  hoursAgo: number;
  status: NewsStatus;
  headline: string;
  text: string;
}

const ARTICLES: SampleArticle[] = [
  {
    hoursAgo: 2,
    status: 'draft',
    headline: '架空の町が、マッチングアプリの安全講座を開催',
    text: '初めて使う人に向けて、プロフィールの書き方や会う前の確認事項を紹介するという設定の記事です。',
  },
  {
    hoursAgo: 5,
    status: 'draft',
    headline: '架空の婚活アプリに、ビデオ通話の機能が登場',
    text: '連絡先を交換せずに、会う前に話せるようになるという設定の記事です。',
  },
  {
    hoursAgo: 20,
    status: 'published',
    headline: '架空のマッチングアプリ、本人確認の手順を見直し',
    text: 'なりすましを防ぐため、登録時の確認をひとつ増やすという設定の記事です。すでに使っている人にも、順番に案内が届きます。',
  },
  {
    hoursAgo: 70,
    status: 'published',
    headline: '初デートは「昼のカフェで一時間」が人気、架空の調査で',
    text: '短く切り上げやすく、人目があって安心できることが理由に挙がったという設定の記事です。',
  },
  {
    hoursAgo: 150,
    status: 'published',
    headline: '「一緒に投資しよう」に注意、架空の相談窓口が呼びかけ',
    text: '会う前にお金の話が出たら、送金せずに誰かへ相談するよう呼びかけているという設定の記事です。',
  },
  {
    hoursAgo: 260,
    status: 'published',
    headline: 'アプリ疲れとの付き合い方、架空の座談会から',
    text: '通知を切る日を決める、同時にやりとりする人数をしぼるなどの工夫を紹介するという設定の記事です。',
  },
];

// Inserted directly, because only the feed import sets `feed_excerpt` and the sample has no feed.
export const newsSteps: SampleStep[] = ARTICLES.map(
  ({ hoursAgo, status, headline, text }, index) => ({
    hoursAgo,
    async run({ db }) {
      const url = `https://example.com/?sample-news=${index + 1}`;
      await db
        .insertInto('news_items')
        .values({
          status,
          headline: `【見本】${headline}`,
          summary: status === 'published' ? `${DISCLAIMER}\n\n${text}` : '',
          feed_excerpt: status === 'draft' ? DISCLAIMER + text : '',
          source_name: '見本ニュース（Sample）',
          url,
          url_key: createUrlKey(url),
          published_at: new Date(Date.now() - hoursAgo * HOUR_MS),
        })
        .execute();
    },
  }),
);
