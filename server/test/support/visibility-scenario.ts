import type { ContentKind } from '@atobanashi/contract/core/content';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../../dev/api-client';
import { createMember, createModerator, postExperience, postQuestion, postReply } from './fixtures';
import { applyAction, sendReport } from './moderation';
import { postSpot, postSpotComment } from './spots';

type TestServer = Parameters<typeof createModerator>[0];
type Members = Awaited<ReturnType<typeof createMembers>>;
export type MemberName = keyof Members;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type SubjectName = keyof typeof SUBJECT_FACTORIES;

interface Item {
  kind: ContentKind;
  id: string;
}

/** Only the subject of a scenario contains this word. */
export const MARKER = '水族館';
export const SUBJECT_TEXT = `${MARKER}はゆっくり話せておすすめです`;

const DELETE_ENDPOINTS = {
  experience: api.deleteExperience,
  question: api.deleteQuestion,
  reply: api.deleteReply,
  spot: api.deleteSpot,
  spotComment: api.deleteSpotComment,
};

export function deleteItem(author: MemberClient, { kind, id }: Item) {
  return author.callApi(DELETE_ENDPOINTS[kind], { id });
}

async function createMembers(server: TestServer) {
  return {
    author: await createMember(server),
    parentAuthor: await createMember(server),
    other: await createMember(server),
    blocker: await createMember(server),
    parentBlocker: await createMember(server),
    suspended: await createMember(server),
    moderator: await createModerator(server),
  };
}

/** Every member likes and replies to a post, so that their own lists could quote it. */
const SUBJECT_FACTORIES = {
  async experience(members: Members) {
    const post = await postExperience(members.author, { body: SUBJECT_TEXT });
    for (const member of Object.values(members)) {
      await member.callApi(api.setReaction, { experienceId: post.id, kind: 'like', on: true });
      await postReply(member, post.id);
    }
    return { post, subject: post };
  },
  async question(members: Members) {
    const post = await postQuestion(members.author, { title: SUBJECT_TEXT });
    for (const member of Object.values(members)) await postReply(member, post.id);
    return { post, subject: post };
  },
  async spot({ author }: Members) {
    const post = await postSpot(author, { name: SUBJECT_TEXT });
    return { post, subject: post };
  },
  async reply({ author, parentAuthor }: Members) {
    const post = await postExperience(parentAuthor);
    return { post, subject: await postReply(author, post.id, SUBJECT_TEXT) };
  },
  async helpfulAnswer({ author, parentAuthor }: Members) {
    const post = await postQuestion(parentAuthor);
    const subject = await postReply(author, post.id, SUBJECT_TEXT);
    await parentAuthor.callApi(api.setHelpfulAnswer, { id: post.id, replyId: subject.id });
    return { post, subject };
  },
  async spotComment({ author, parentAuthor }: Members) {
    const post = await postSpot(parentAuthor);
    return { post, subject: await postSpotComment(author, post.id, SUBJECT_TEXT) };
  },
};

/** Creates a visible, reported `subject`. `post` is its parent, or the subject itself if it has none. */
export async function createScenario(server: TestServer, subjectName: SubjectName) {
  const members = await createMembers(server);
  const items: { subject: Item; post: Item } = await SUBJECT_FACTORIES[subjectName](members);
  await sendReport(members.other, items.subject);
  await members.blocker.callApi(api.blockUser, { userId: members.author.user.id });
  await members.parentBlocker.callApi(api.blockUser, { userId: members.parentAuthor.user.id });
  await applyAction(members.moderator, 'suspend', members.suspended);
  return { members, ...items };
}
