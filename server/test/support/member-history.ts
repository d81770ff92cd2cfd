import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { createMember, createModerator, postExperience, postQuestion, postReply } from './fixtures';
import { createSidewaysPhoto } from './images';
import { applyAction, sendReport } from './moderation';
import { postSpot, UMEDA } from './spots';

/** Each text has katakana, so that its folded form differs from it. */
export const HISTORY_TEXTS = {
  nickname: 'コンペイトウ',
  appName: 'ホシゾラ',
  experience: 'プラネタリウムで眠ってしまいました',
  hiddenExperience: 'ジェットコースターが苦手だと言えませんでした',
  questionTitle: 'ボルダリングに誘ってもいいですか',
  questionBody: 'スニーカーしか持っていません',
  reply: 'ティラミスがおすすめです',
  orphanedReply: 'マカロンも喜ばれます',
  spotName: 'カフェ・ヒダマリ',
  spotAddress: 'サクラビルの二階',
  spotComment: 'テラス席が静かです',
  reportNote: 'セミナーに誘われました',
};

export const PUSH_TOKEN = 'ExponentPushToken[history]';

/** Creates a member who has a row in every table that can hold a member's data. */
export async function createMemberWithHistory(server: Parameters<typeof createModerator>[0]) {
  const texts = HISTORY_TEXTS;
  const member = await createMember(server, { nickname: texts.nickname, mbti: 'INFP' });
  const [other, moderator] = [await createMember(server), await createModerator(server)];
  await member.fetchPath(api.uploadAvatar.path, {
    method: 'PUT',
    headers: { 'content-type': 'image/jpeg' },
    body: new Uint8Array(await createSidewaysPhoto()),
  });

  const experience = await postExperience(member, {
    appName: texts.appName,
    body: texts.experience,
  });
  const hiddenExperience = await postExperience(member, { body: texts.hiddenExperience });
  await applyAction(moderator, 'hide', hiddenExperience, 'slander');
  await postQuestion(member, { title: texts.questionTitle, body: texts.questionBody });
  await postSpot(member, {
    name: texts.spotName,
    address: texts.spotAddress,
    comment: texts.spotComment,
  });
  await postReply(other, experience.id);

  const [otherPost, removedPost] = [await postExperience(other), await postExperience(other)];
  const otherSpot = await postSpot(other, UMEDA);
  await postReply(member, otherPost.id, texts.reply);
  await postReply(member, removedPost.id, texts.orphanedReply);
  await other.callApi(api.deleteExperience, { id: removedPost.id });
  await member.callApi(api.setReaction, { experienceId: otherPost.id, kind: 'cheer', on: true });
  await member.callApi(api.setSpotLike, { id: otherSpot.id, on: true });
  await sendReport(member, otherPost, { note: texts.reportNote });
  await member.callApi(api.blockUser, { userId: other.user.id });

  await sendReport(other, member, { note: `${texts.nickname}さんが不快です` });
  await applyAction(moderator, 'dismiss', member);
  await sendReport(moderator, member);
  await member.callApi(api.compareApps);
  await member.callApi(api.registerPushDevice, { token: PUSH_TOKEN, locale: 'ja' });
  await member.callApi(api.markInboxRead, { lastReadId: '1' });
  return { member, other, moderator, experience, otherPost, otherSpot };
}
