import type { TextLimit } from '@atobanashi/contract/core/fields';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { APP_NAME_LIMIT, EXPERIENCE_BODY_LIMIT } from '@atobanashi/contract/features/experiences';
import { NICKNAME_LIMIT } from '@atobanashi/contract/features/profiles';
import { QUESTION_BODY_LIMIT, QUESTION_TITLE_LIMIT } from '@atobanashi/contract/features/questions';
import { REPLY_BODY_LIMIT } from '@atobanashi/contract/features/replies';
import { REPORT_NOTE_LIMIT } from '@atobanashi/contract/features/reports';
import {
  SPOT_ADDRESS_LIMIT,
  SPOT_COMMENT_LIMIT,
  SPOT_NAME_LIMIT,
} from '@atobanashi/contract/features/spots';
import { signIn, type MemberClient, type ReachableServer } from '../../server/dev/api-client';
import { readDevelopmentConfig } from '../../server/dev/config';
import { addSample } from '../../server/dev/sample/add-sample';
import { getSampleEmail } from '../../server/dev/sample/community';
import {
  createMember,
  postExperience,
  postQuestion,
  postReply,
} from '../../server/test/support/fixtures';
import { applyAction, sendReport } from '../../server/test/support/moderation';
import { postSpot } from '../../server/test/support/spots';

export const LONG_SPOT_NAME_PREFIX = '名前の長い喫茶店';
const SENTENCE = '駅前のカフェで、閉店までゆっくり話しました。';
// In Matsumoto, where the sample community has no spots.
const SHARED_BUILDING = { lat: 36.2308, lng: 137.9644 };

export type SceneData = Awaited<ReturnType<typeof createSceneData>>;

async function signInSampleMember(server: ReachableServer, name: string) {
  return (await signIn(server, getSampleEmail(name))) as MemberClient;
}

function fillToLimit(text: string, limit: TextLimit) {
  return ''.padEnd(limit.max, text);
}

/** Creates a member whose nickname and posts have the maximum lengths. */
async function createVerboseMember(server: ReachableServer) {
  const member = await createMember(server, {
    nickname: fillToLimit('とても長い名前', NICKNAME_LIMIT),
    mbti: 'ENFP',
  });
  const experience = await postExperience(member, {
    appName: fillToLimit('W', APP_NAME_LIMIT),
    body: fillToLimit(SENTENCE, EXPERIENCE_BODY_LIMIT),
    outcome: 'ended',
    troubleTags: ['scam', 'noShow'],
  });
  const question = await postQuestion(member, {
    title: fillToLimit('長い題名の質問です。', QUESTION_TITLE_LIMIT),
    body: fillToLimit(SENTENCE, QUESTION_BODY_LIMIT),
  });
  await postReply(member, question.id, fillToLimit(SENTENCE, REPLY_BODY_LIMIT));
  const spot = await postSpot(member, {
    ...SHARED_BUILDING,
    name: fillToLimit(LONG_SPOT_NAME_PREFIX, SPOT_NAME_LIMIT),
    address: fillToLimit('とても長い住所', SPOT_ADDRESS_LIMIT),
    comment: fillToLimit(SENTENCE, SPOT_COMMENT_LIMIT),
  });
  await postSpot(member, { ...SHARED_BUILDING, name: 'バー宵待', category: 'bar' });
  return { member, experience, question, spot };
}

/** Fills an empty server with the sample community, and signs in the members who view scenes. */
export async function createSceneData(server: ReachableServer & { databaseUrl: string }) {
  // Lists are ordered by id, so these posts come last.
  const { member: verboseMember, ...longPosts } = await createVerboseMember(server);
  await addSample(
    readDevelopmentConfig({ DATABASE_URL: server.databaseUrl, DATABASE_POOL_SIZE: '4' }),
  );
  const viewers = {
    member: await signInSampleMember(server, 'hana'),
    moderator: await signInSampleMember(server, 'moderator'),
    newMember: await createMember(server, { nickname: 'ひなた' }),
    suspendedMember: await createMember(server, { nickname: 'かける' }),
    verboseMember,
  };
  const { member, moderator, suspendedMember } = viewers;
  await applyAction(moderator, 'hide', await postExperience(suspendedMember), 'solicitation');
  await applyAction(moderator, 'suspend', suspendedMember, 'solicitation');
  await verboseMember.callApi(api.blockUser, { userId: suspendedMember.user.id });
  await sendReport(member, longPosts.question, { note: fillToLimit(SENTENCE, REPORT_NOTE_LIMIT) });

  const { genres, topics } = await member.callApi(api.getTalkLibrary, {});
  const ids = {
    experience: (await member.callApi(api.listMyExperiences, {})).items[0]?.id,
    question: (await member.callApi(api.listMyQuestions, {})).items[0]?.id,
    genre: genres[0]?.id,
    topic: topics.find((topic) => topic.genreId === genres[0]?.id)?.id,
    spot: (await moderator.callApi(api.listSpotsForModeration, {})).items[0]?.id,
    article: (await member.callApi(api.listNews, {})).items[0]?.id,
    reportedReply: (await moderator.callApi(api.listQueue, {})).items.find(
      (item) => item.targetType === 'reply',
    )?.targetId,
    suspendedMember: suspendedMember.user.id,
    longExperience: longPosts.experience.id,
    longQuestion: longPosts.question.id,
    longSpot: longPosts.spot.id,
  };
  return { server, viewers, ids };
}
