import { randomBytes } from 'node:crypto';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ExperienceInput } from '@atobanashi/contract/features/experiences';
import type { ProfileInput } from '@atobanashi/contract/features/profiles';
import type { QuestionInput } from '@atobanashi/contract/features/questions';
import { signUp, type ApiClient, type ReachableServer } from '../../dev/api-client';
import { queryDatabase } from './test-database';

type ServerWithDatabase = ReachableServer & { databaseUrl: string };

export const EXPERIENCE_INPUT = {
  appName: 'Pairs',
  partnerGender: 'male',
  partnerAgeBand: '25-29',
  satisfaction: 4,
  body: '駅前のカフェで二時間ほど話しました。また会いたいです。',
} satisfies ExperienceInput;

export const QUESTION_INPUT = {
  title: '二回目のデートはいつ誘えばいいですか',
  body: '初回は楽しく話せました。すぐに誘うと重いでしょうか。',
  category: 'approach',
} satisfies QuestionInput;

export function createEmail() {
  return `member-${randomBytes(6).toString('hex')}@example.com`;
}

/** Kana only, because random letters and digits could look like a messaging ID. */
function createNickname() {
  const kana = 'かきくけこなにぬねのまみむめもや';
  return Array.from(randomBytes(8), (byte) => kana[byte % kana.length]).join('');
}

export function createMember(server: ReachableServer, profile: Partial<ProfileInput> = {}) {
  return signUp(server, createEmail(), { nickname: createNickname(), ...profile });
}

export async function createModerator(server: ServerWithDatabase, profile?: Partial<ProfileInput>) {
  const member = await createMember(server, profile);
  await queryDatabase(server.databaseUrl, "UPDATE users SET role = 'moderator' WHERE id = $1", [
    member.user.id,
  ]);
  return Object.assign(member, { user: await member.callApi(api.getProfile) });
}

export function postExperience(author: ApiClient, input: Partial<ExperienceInput> = {}) {
  return author.callApi(api.createExperience, { ...EXPERIENCE_INPUT, ...input });
}

export function postQuestion(author: ApiClient, input: Partial<QuestionInput> = {}) {
  return author.callApi(api.createQuestion, { ...QUESTION_INPUT, ...input });
}

export function postReply(author: ApiClient, parentId: string, body = 'すてきですね') {
  return author.callApi(api.createReply, { parentId, body });
}

export function getIds(page: { items: { id: string }[] }) {
  return page.items.map((item) => item.id);
}
