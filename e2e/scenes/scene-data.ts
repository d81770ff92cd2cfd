import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { APP_NAME_LIMIT, EXPERIENCE_BODY_LIMIT } from '@atobanashi/contract/features/experiences';
import { NICKNAME_LIMIT } from '@atobanashi/contract/features/profiles';
import { QUESTION_TITLE_LIMIT } from '@atobanashi/contract/features/questions';
import { signIn, type MemberClient, type ReachableServer } from '../../server/dev/api-client';
import { readDevelopmentConfig } from '../../server/dev/config';
import { addSample } from '../../server/dev/sample/add-sample';
import { getSampleEmail } from '../../server/dev/sample/community';
import { createMember, postExperience, postQuestion } from '../../server/test/support/fixtures';
import { applyAction } from '../../server/test/support/moderation';

export type SceneData = Awaited<ReturnType<typeof createSceneData>>;

async function signInSampleMember(server: ReachableServer, name: string) {
  return (await signIn(server, getSampleEmail(name))) as MemberClient;
}

/** Creates a member whose nickname and posts have the maximum lengths. */
async function createVerboseMember(server: ReachableServer) {
  const member = await createMember(server, {
    nickname: ''.padEnd(NICKNAME_LIMIT.max, 'とても長い名前'),
    mbti: 'ENFP',
  });
  await postExperience(member, {
    appName: ''.padEnd(APP_NAME_LIMIT.max, 'W'),
    body: ''.padEnd(EXPERIENCE_BODY_LIMIT.max, '駅前のカフェで、閉店までゆっくり話しました。'),
    outcome: 'ended',
    troubleTags: ['scam', 'noShow'],
  });
  await postQuestion(member, {
    title: ''.padEnd(QUESTION_TITLE_LIMIT.max, '長い題名の質問です。'),
  });
  return member;
}

/** Fills an empty server with the sample community, and signs in the members who view scenes. */
export async function createSceneData(server: ReachableServer & { databaseUrl: string }) {
  // Lists are ordered by id, so these posts come last.
  const verboseMember = await createVerboseMember(server);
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

  const ids = {
    experience: (await member.callApi(api.listMyExperiences, {})).items[0]?.id,
    question: (await member.callApi(api.listMyQuestions, {})).items[0]?.id,
    genre: (await member.callApi(api.getTalkLibrary, {})).genres[0]?.id,
    spot: (await moderator.callApi(api.listSpotsForModeration, {})).items[0]?.id,
    article: (await member.callApi(api.listNews, {})).items[0]?.id,
    reportedReply: (await moderator.callApi(api.listQueue, {})).items.find(
      (item) => item.targetType === 'reply',
    )?.targetId,
  };
  return { server, viewers, ids };
}
