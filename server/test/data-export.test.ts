import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { createMember, postExperience } from './support/fixtures';
import {
  createMemberWithHistory,
  HISTORY_TEXTS as texts,
  PUSH_TOKEN,
} from './support/member-history';
import { addReports } from './support/moderation';
import { countOutcomes } from './support/outcomes';
import { TOKYO_STATION } from './support/spots';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

test("holds all of the member's data, hidden and orphaned content included", async () => {
  const { member, other, experience, otherPost, otherSpot } = await createMemberWithHistory(server);

  expect(await member.callApi(api.exportData)).toMatchObject({
    account: { email: member.email },
    profile: { nickname: texts.nickname, mbti: 'INFP' },
    avatarImage: expect.stringMatching(/^data:image\/webp;base64,.+/),
    sessions: [{ expiresAt: expect.any(String), pushToken: PUSH_TOKEN }],
    inbox: [{ kind: 'hidden' }, { kind: 'reply' }],
    experiences: [
      {
        appName: texts.appName,
        body: texts.experience,
        createdAt: experience.createdAt,
        editedAt: null,
      },
      { body: texts.hiddenExperience, status: 'hidden', hiddenReason: 'slander' },
    ],
    questions: [{ title: texts.questionTitle, body: texts.questionBody }],
    replies: [{ body: texts.reply, parentId: otherPost.id }, { body: texts.orphanedReply }],
    spots: [{ name: texts.spotName, address: texts.spotAddress, ...TOKYO_STATION }],
    spotComments: [{ body: texts.spotComment }],
    reactions: [{ experienceId: otherPost.id, kind: 'cheer' }],
    spotLikes: [{ spotId: otherSpot.id }],
    blocks: [{ userId: other.user.id, nickname: other.user.nickname }],
    reports: [{ targetType: 'experience', targetId: otherPost.id, note: texts.reportNote }],
    moderationActions: [{ action: 'hide', reason: 'slander' }],
  });
});

test("holds no other member's address or text, and names no moderator", async () => {
  const { member, other, moderator, otherPost } = await createMemberWithHistory(server);

  const json = JSON.stringify(await member.callApi(api.exportData));

  for (const secret of [other.email, otherPost.body, moderator.user.id, moderator.user.nickname])
    expect(json).not.toContain(secret);
});

test("names no reporter of the member's content, and holds no reporter's note", async () => {
  const member = await createMember(server);
  const note = '私のことが書かれています';
  const reporters = await addReports(server, await postExperience(member), 3, { note });

  const json = JSON.stringify(await member.callApi(api.exportData));

  for (const secret of [note, ...reporters.map(({ user }) => user.id)])
    expect(json).not.toContain(secret);
});

test('allows 20 exports an hour', async () => {
  const member = await createMember(server);

  expect(await countOutcomes(21, () => member.callApi(api.exportData))).toEqual({
    ok: 20,
    slow_down: 1,
  });
});
