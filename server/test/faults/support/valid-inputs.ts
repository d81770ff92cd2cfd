import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { toJsonSchema } from '../../../src/core/http/json-schema';
import {
  createEmail,
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../../support/fixtures';
import { sendReport, toTargetKey } from '../../support/moderation';
import { postNews } from '../../support/news-fixtures';
import { postSpot, postSpotComment, UMEDA } from '../../support/spots';

const CONSTANT_VALUES = {
  ...EXPERIENCE_INPUT,
  ...UMEDA,
  title: QUESTION_INPUT.title,
  code: '123456',
  nickname: 'こはる',
  ageConfirmed: true,
  on: true,
  lastReadId: '1',
  token: 'ExponentPushToken[input]',
  q: 'カフェ',
  bbox: '135,34,140,36',
  name: 'ひだまり',
  nameEn: 'Sunshine',
  text: '最近うれしかったことは？',
  textEn: 'What made you smile lately?',
  headline: '新しいお知らせ',
  summary: '手順が変わります。',
  sourceName: 'テスト新聞',
  url: 'https://example.com/article',
};

export function getFieldSchemas({ input }: Endpoint) {
  return Object.entries((input && toJsonSchema(input.describe()).properties) ?? {});
}

/** Creates a row of every kind, so that each endpoint has an input that reaches its handler. */
export async function createInputFixture(server: Parameters<typeof createModerator>[0]) {
  const [member, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  const [experience, question, spot, news, library] = await Promise.all([
    postExperience(member),
    postQuestion(member),
    postSpot(member),
    postNews(moderator),
    member.callApi(api.getTalkLibrary),
  ]);
  const [reply, answer, comment] = await Promise.all([
    postReply(member, experience.id),
    postReply(moderator, question.id),
    postSpotComment(member, spot.id),
    sendReport(moderator, experience),
  ]);

  const idsByCollection: Record<string, string | undefined> = {
    experiences: experience.id,
    questions: question.id,
    replies: reply.id,
    spots: spot.id,
    'spot-comments': comment.id,
    news: news.id,
    genres: library.genres[0]?.id,
    topics: library.topics[0]?.id,
  };
  const valuesByField = {
    ...CONSTANT_VALUES,
    ...toTargetKey(answer),
    targets: [toTargetKey(experience)],
    email: createEmail(),
    userId: moderator.user.id,
    experienceId: experience.id,
    parentId: experience.id,
    replyId: answer.id,
    spotId: spot.id,
    genreId: idsByCollection.genres,
  };

  function getValidInput(endpoint: Endpoint): Record<string, unknown> {
    const collection = /([\w-]+)\/:id/.exec(endpoint.path)?.[1] ?? '';
    const values: Record<string, unknown> = { ...valuesByField, id: idsByCollection[collection] };
    return Object.fromEntries(
      getFieldSchemas(endpoint).map(([name, schema]) => [name, values[name] ?? schema.enum?.[0]]),
    );
  }

  const rows = [experience, question, spot, reply, answer, comment, member.user, moderator.user];
  return { member, moderator, getValidInput, realIds: rows.map(({ id }) => id) };
}
