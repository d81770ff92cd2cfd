import type { ContentStatus } from '@atobanashi/contract/core/content';
import type { ErrorCode } from '@atobanashi/contract/core/errors';
import type { ReactionKind } from '@atobanashi/contract/features/experiences';
import type { MemberClient } from '../../../dev/api-client';

// The community's rules, restated in memory and independently of the server's code.

const MAX_POSTS_PER_HOUR = 10;
const AUTO_HIDE_REPORT_COUNT = 3;

export interface Member {
  client: MemberClient;
  status: 'active' | 'suspended' | 'deleted';
  blockedMembers: Set<Member>;
}

export interface Content {
  id: string;
  kind: 'experience' | 'question' | 'reply';
  author: Member;
  parent?: Content;
  body: string;
  status: ContentStatus;
  isEdited: boolean;
  isAutoHidden: boolean;
  reactions: { member: Member; kind: ReactionKind }[];
  reports: Map<Member, 'open' | 'closed'>;
}

export interface Model {
  members: Member[];
  /** In order of creation. */
  contents: Content[];
}

/** The error code that the server must refuse a request with, or undefined if it must succeed. */
export type Refusal = ErrorCode | undefined;

export function addContent(
  model: Model,
  fields: Pick<Content, 'id' | 'kind' | 'author' | 'parent' | 'body'>,
) {
  model.contents.push({
    ...fields,
    status: 'visible',
    isEdited: false,
    isAutoHidden: false,
    reactions: [],
    reports: new Map(),
  });
}

function isVisibleByStatus({ status, author, parent }: Content, viewer: Member): boolean {
  if (parent && !isVisibleByStatus(parent, viewer)) return false;
  return status === 'visible' || (status === 'hidden' && author === viewer);
}

export function isVisible(content: Content, viewer: Member): boolean {
  if (content.parent && !isVisible(content.parent, viewer)) return false;
  return isVisibleByStatus(content, viewer) && !viewer.blockedMembers.has(content.author);
}

export function getSessionRefusal(member: Member): Refusal {
  return member.status === 'deleted' ? 'account_deleted' : undefined;
}

export function getWriteRefusal(member: Member): Refusal {
  return member.status === 'suspended' ? 'suspended' : getSessionRefusal(member);
}

export function getQuotaRefusal(model: Model, member: Member): Refusal {
  const posts = model.contents.filter(({ author, parent }) => author === member && !parent);
  return posts.length >= MAX_POSTS_PER_HOUR ? 'slow_down' : undefined;
}

export function getOwnershipRefusal(content: Content, member: Member): Refusal {
  if (content.author === member && content.status !== 'deleted') return undefined;
  return isVisible(content, member) ? 'forbidden' : 'not_found';
}

/** Applies to replies and reactions. */
export function getInteractionRefusal(post: Content, member: Member): Refusal {
  return post.status === 'visible' && isVisible(post, member) ? undefined : 'not_found';
}

export function getTargetUserRefusal(target: Member): Refusal {
  return target.status === 'deleted' ? 'not_found' : undefined;
}

export function getReportRefusal(content: Content, reporter: Member): Refusal {
  if (content.reports.get(reporter) === 'open') return undefined;
  if (content.reports.has(reporter)) return 'already_exists';
  if (!isVisibleByStatus(content, reporter)) return 'not_found';
  return content.author === reporter ? 'invalid' : undefined;
}

export function getOpenReporters({ reports }: Content) {
  return [...reports.keys()].filter((reporter) => reports.get(reporter) === 'open');
}

export function addReport(content: Content, reporter: Member) {
  if (content.reports.has(reporter)) return;
  content.reports.set(reporter, 'open');
  const countedReporters = getOpenReporters(content).filter(({ status }) => status === 'active');
  if (countedReporters.length < AUTO_HIDE_REPORT_COUNT) return;
  content.status = 'hidden';
  content.isAutoHidden = true;
}

export function moderateContent(content: Content, action: 'hide' | 'restore' | 'dismiss') {
  const isRestoring = action === 'restore' || (action === 'dismiss' && content.isAutoHidden);
  if (action === 'hide' && content.status === 'visible') content.status = 'hidden';
  if (isRestoring && content.status === 'hidden') content.status = 'visible';
  for (const reporter of content.reports.keys()) content.reports.set(reporter, 'closed');
  content.isAutoHidden = false;
}

export function setReaction(post: Content, member: Member, kind: ReactionKind, on: boolean) {
  post.reactions = post.reactions.filter((other) => other.member !== member || other.kind !== kind);
  if (on) post.reactions.push({ member, kind });
}

export function deleteMember(model: Model, member: Member, posts: 'keep' | 'delete') {
  member.status = 'deleted';
  for (const content of model.contents) {
    content.reactions = content.reactions.filter((reaction) => reaction.member !== member);
    if (posts === 'delete' && content.author === member) content.status = 'deleted';
  }
}
