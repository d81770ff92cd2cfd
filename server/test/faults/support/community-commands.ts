import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { REACTION_KINDS } from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { MemberClient } from '../../../dev/api-client';
import { postExperience, postQuestion, postReply } from '../../support/fixtures';
import { applyAction, sendReport } from '../../support/moderation';
import { getOutcome } from '../../support/outcomes';
import * as rules from './community-model';
import type { Content, Member, Model, Refusal } from './community-model';

export const MEMBER_COUNT = 6;

const POST_KINDS = ['experience', 'question'] as const;
const ALL_KINDS = [...POST_KINDS, 'reply'] as const;
const DELETE_ENDPOINTS = {
  experience: api.deleteExperience,
  question: api.deleteQuestion,
  reply: api.deleteReply,
};

const memberIndex = fc.nat(MEMBER_COUNT - 1);
// Counts back from the newest item. A small range makes commands meet on the same content.
const contentIndex = fc.nat(4);
const mostlyTrue = fc.constantFrom(true, true, true, false);
const body = fc.constantFrom(
  '駅前のカフェで二時間ほど話しました。また会いたいです。',
  '水族館に行きました。思ったより話が弾んで楽しかったです。',
  '公園を散歩しました。緊張してあまり話せませんでした。',
);

export function defineCommand<Values>(
  name: string,
  arbitraries: { [Name in keyof Values]: fc.Arbitrary<Values[Name]> },
  runCommand: (values: Values, model: Model, moderator: MemberClient) => Promise<void>,
): fc.Arbitrary<fc.AsyncCommand<Model, MemberClient>> {
  return fc.record(arbitraries).map((values) => ({
    check: () => true,
    run: (model, moderator) => runCommand(values as Values, model, moderator),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

function getMember(model: Model, index: number) {
  return model.members[index] as Member;
}

function findContent(model: Model, kinds: readonly Content['kind'][], index: number) {
  const candidates = model.contents.filter(({ kind }) => kinds.includes(kind)).reverse();
  return candidates[index % candidates.length];
}

/** Asserts that `request` has the outcome that the model predicts. Returns whether it succeeded. */
async function assertOutcome(request: Promise<unknown>, expectedRefusal: Refusal) {
  expect(await getOutcome(request)).toBe(expectedRefusal ?? 'ok');
  return expectedRefusal === undefined;
}

const createPost = defineCommand(
  'createPost',
  { memberIndex, isExperience: mostlyTrue, body },
  async ({ memberIndex, isExperience, body }, model) => {
    const author = getMember(model, memberIndex);
    const request = (isExperience ? postExperience : postQuestion)(author.client, { body });
    const refusal = rules.getWriteRefusal(author) ?? rules.getQuotaRefusal(model, author);
    if (!(await assertOutcome(request, refusal))) return;
    const { id, kind } = await request;
    rules.addContent(model, { id, kind, author, body });
  },
);

const createReply = defineCommand(
  'createReply',
  { memberIndex, contentIndex, body },
  async ({ memberIndex, contentIndex, body }, model) => {
    const parent = findContent(model, POST_KINDS, contentIndex);
    if (!parent) return;
    const author = getMember(model, memberIndex);
    const request = postReply(author.client, parent.id, body);
    const refusal = rules.getWriteRefusal(author) ?? rules.getInteractionRefusal(parent, author);
    if (await assertOutcome(request, refusal))
      rules.addContent(model, { id: (await request).id, kind: 'reply', author, parent, body });
  },
);

const editPost = defineCommand(
  'editPost',
  { memberIndex, contentIndex, isAuthor: mostlyTrue, body },
  async ({ memberIndex, contentIndex, isAuthor, body }, model) => {
    const post = findContent(model, POST_KINDS, contentIndex);
    if (!post) return;
    const member = isAuthor ? post.author : getMember(model, memberIndex);
    const endpoint = post.kind === 'experience' ? api.updateExperience : api.updateQuestion;
    const refusal = rules.getWriteRefusal(member) ?? rules.getOwnershipRefusal(post, member);
    if (await assertOutcome(member.client.callApi(endpoint, { id: post.id, body }), refusal))
      Object.assign(post, { body, isEdited: post.isEdited || body !== post.body });
  },
);

const deleteContent = defineCommand(
  'deleteContent',
  { memberIndex, contentIndex, isAuthor: mostlyTrue },
  async ({ memberIndex, contentIndex, isAuthor }, model) => {
    const content = findContent(model, ALL_KINDS, contentIndex);
    if (!content) return;
    const member = isAuthor ? content.author : getMember(model, memberIndex);
    const request = member.client.callApi(DELETE_ENDPOINTS[content.kind], { id: content.id });
    const refusal = rules.getSessionRefusal(member) ?? rules.getOwnershipRefusal(content, member);
    if (await assertOutcome(request, refusal)) content.status = 'deleted';
  },
);

const reaction = fc.record({
  memberIndex,
  contentIndex,
  kind: fc.constantFrom(...REACTION_KINDS),
  on: mostlyTrue,
});

// Reactions that differ in member or kind commute, so they are sent concurrently.
const setReactions = defineCommand(
  'setReactions',
  {
    reactions: fc.uniqueArray(reaction, {
      selector: ({ memberIndex, kind }) => `${memberIndex} ${kind}`,
    }),
  },
  async ({ reactions }, model) => {
    await Promise.all(
      reactions.map(async ({ memberIndex, contentIndex, kind, on }) => {
        const post = findContent(model, ['experience'], contentIndex);
        if (!post) return;
        const member = getMember(model, memberIndex);
        const request = member.client.callApi(api.setReaction, { experienceId: post.id, kind, on });
        const refusal = rules.getWriteRefusal(member) ?? rules.getInteractionRefusal(post, member);
        if (await assertOutcome(request, refusal)) rules.setReaction(post, member, kind, on);
      }),
    );
  },
);

const reportContent = defineCommand(
  'reportContent',
  { memberIndexes: fc.array(memberIndex, { minLength: 1, maxLength: 6 }), contentIndex },
  async ({ memberIndexes, contentIndex }, model) => {
    const content = findContent(model, ALL_KINDS, contentIndex);
    if (!content) return;
    for (const reporter of memberIndexes.map((index) => getMember(model, index))) {
      const refusal = rules.getWriteRefusal(reporter) ?? rules.getReportRefusal(content, reporter);
      if (await assertOutcome(sendReport(reporter.client, content), refusal))
        rules.addReport(content, reporter);
    }
  },
);

const toggleBlock = defineCommand(
  'toggleBlock',
  { memberIndex: fc.nat(1), targetIndex: memberIndex },
  async ({ memberIndex, targetIndex }, model) => {
    const [member, target] = [getMember(model, memberIndex), getMember(model, targetIndex)];
    const input = { userId: target.client.user.id };
    const sessionRefusal = rules.getSessionRefusal(member);
    if (member.blockedMembers.has(target)) {
      if (await assertOutcome(member.client.callApi(api.unblockUser, input), sessionRefusal))
        member.blockedMembers.delete(target);
      return;
    }
    const targetRefusal = member === target ? 'invalid' : rules.getTargetUserRefusal(target);
    const request = member.client.callApi(api.blockUser, input);
    if (await assertOutcome(request, sessionRefusal ?? targetRefusal))
      member.blockedMembers.add(target);
  },
);

const moderateContent = defineCommand(
  'moderateContent',
  { contentIndex, action: fc.constantFrom('hide', 'restore', 'dismiss') },
  async ({ contentIndex, action }, model, moderator) => {
    const content = findContent(model, ALL_KINDS, contentIndex);
    if (!content) return;
    await applyAction(moderator, action, content);
    rules.moderateContent(content, action);
  },
);

const setSuspension = defineCommand(
  'setSuspension',
  { memberIndex: fc.integer({ min: 1, max: 2 }), isSuspended: fc.boolean() },
  async ({ memberIndex, isSuspended }, model, moderator) => {
    const target = getMember(model, memberIndex);
    const request = applyAction(moderator, isSuspended ? 'suspend' : 'unsuspend', target.client);
    if (await assertOutcome(request, rules.getTargetUserRefusal(target)))
      target.status = isSuspended ? 'suspended' : 'active';
  },
);

const deleteAccount = defineCommand(
  'deleteAccount',
  { memberIndex, posts: fc.constantFrom('keep', 'delete') },
  async ({ memberIndex, posts }, model) => {
    const member = getMember(model, memberIndex);
    const request = member.client.callApi(api.deleteAccount, { posts });
    if (await assertOutcome(request, rules.getSessionRefusal(member)))
      rules.deleteMember(model, member, posts);
  },
);

/** The weights keep most members and content alive until the end of a run. */
export const writeCommand = fc.oneof(
  { arbitrary: createPost, weight: 8 },
  { arbitrary: createReply, weight: 10 },
  { arbitrary: setReactions, weight: 6 },
  { arbitrary: reportContent, weight: 6 },
  { arbitrary: moderateContent, weight: 6 },
  { arbitrary: toggleBlock, weight: 4 },
  { arbitrary: editPost, weight: 3 },
  { arbitrary: deleteContent, weight: 3 },
  { arbitrary: setSuspension, weight: 2 },
  { arbitrary: deleteAccount, weight: 1 },
);
