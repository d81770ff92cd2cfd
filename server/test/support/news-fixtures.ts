import { randomUUID } from 'node:crypto';
import type { InputOf } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ApiClient } from '../../dev/api-client';
import { queryDatabase } from './test-database';

export function postNews(
  moderator: ApiClient,
  input: Partial<InputOf<typeof api.createNews>> = {},
) {
  return moderator.callApi(api.createNews, {
    status: 'published',
    headline: '本人確認の手順が変わります',
    summary: '登録時の確認がひとつ増えます。',
    sourceName: 'テスト新聞',
    url: `https://example.com/${randomUUID()}`,
    ...input,
  });
}

export async function deleteNewsData(databaseUrl: string) {
  await queryDatabase(databaseUrl, 'TRUNCATE news_items, known_articles, feed_validators');
}
