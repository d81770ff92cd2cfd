import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../dev/api-client';
import { postExperience } from './support/fixtures';
import { connectLive, openSocket } from './support/live-client';
import { applyAction, toTargetKey } from './support/moderation';
import { getOutcome } from './support/outcomes';
import { startTestServer } from './support/test-server';
import {
  createScenario,
  deleteItem,
  MARKER,
  SUBJECT_TEXT,
  type MemberName,
  type Scenario,
  type SubjectName,
} from './support/visibility-scenario';

const server = await startTestServer();

type EndpointName = keyof typeof api;
type StateName = keyof typeof STATE_CHANGES;

const STATE_CHANGES = {
  visible: async () => undefined,
  hidden: ({ members, subject }: Scenario) => applyAction(members.moderator, 'hide', subject),
  deleted: ({ members, subject }: Scenario) => deleteItem(members.author, subject),
  parentHidden: ({ members, post }: Scenario) => applyAction(members.moderator, 'hide', post),
  parentDeleted: ({ members, post }: Scenario) => deleteItem(members.parentAuthor, post),
};

const POSTS: SubjectName[] = ['experience', 'question', 'spot'];
const REPLIES: SubjectName[] = ['reply', 'helpfulAnswer'];
const CHILDREN: SubjectName[] = [...REPLIES, 'spotComment'];
const NON_BLOCKERS: MemberName[] = ['author', 'parentAuthor', 'other', 'suspended', 'moderator'];

/** The policy: who may read a subject outside the moderation endpoints and the export. */
const POLICY: { subjects: SubjectName[]; state: StateName; readers: MemberName[] }[] = [
  { subjects: POSTS, state: 'visible', readers: [...NON_BLOCKERS, 'parentBlocker'] },
  { subjects: CHILDREN, state: 'visible', readers: NON_BLOCKERS },
  { subjects: [...POSTS, ...CHILDREN], state: 'hidden', readers: ['author'] },
  { subjects: [...POSTS, ...CHILDREN], state: 'deleted', readers: [] },
  { subjects: CHILDREN, state: 'parentHidden', readers: ['parentAuthor'] },
  { subjects: REPLIES, state: 'parentDeleted', readers: [] },
  // A spot with another member's comment stays, unattributed.
  {
    subjects: ['spotComment'],
    state: 'parentDeleted',
    readers: [...NON_BLOCKERS, 'parentBlocker'],
  },
];

interface Case {
  subject: SubjectName;
  state: StateName;
  viewer: string;
  isReader: boolean;
}

interface ContentRead {
  getInput?(scenario: Scenario): Record<string, unknown>;
  /** Whether the response must hold the subject's text. Otherwise it must not. */
  holdsText(testCase: Case): boolean;
}

function matchReaders(subjects: SubjectName[], onlyViewer?: MemberName) {
  return ({ subject, viewer, isReader }: Case) =>
    isReader && subjects.includes(subject) && viewer === (onlyViewer ?? viewer);
}

function matchModerator(condition: (testCase: Case) => boolean) {
  return (testCase: Case) => testCase.viewer === 'moderator' && condition(testCase);
}

const getPostInput = ({ post }: Scenario) => ({ id: post.id });
const getTargetInput = ({ subject }: Scenario) => toTargetKey(subject);
const isExistingSpot = ({ subject, state }: Case) => subject === 'spot' && state !== 'deleted';

const CONTENT_READS: Partial<Record<EndpointName, ContentRead>> = {
  listExperiences: { holdsText: matchReaders(['experience']) },
  listLikedExperiences: { holdsText: matchReaders(['experience']) },
  listMyExperiences: { holdsText: matchReaders(['experience'], 'author') },
  getExperience: { getInput: getPostInput, holdsText: matchReaders(['experience']) },
  listQuestions: { holdsText: matchReaders(['question']) },
  listMyQuestions: { holdsText: matchReaders(['question'], 'author') },
  getQuestion: {
    getInput: getPostInput,
    // Hiding an answer clears its helpful mark.
    holdsText: (testCase) =>
      matchReaders(['question'])(testCase) ||
      (matchReaders(['helpfulAnswer'])(testCase) && testCase.state !== 'hidden'),
  },
  listReplies: {
    getInput: ({ post }) => ({ parentId: post.id }),
    holdsText: matchReaders(REPLIES),
  },
  getReply: { getInput: ({ subject }) => ({ id: subject.id }), holdsText: matchReaders(REPLIES) },
  listMyReplies: {
    // Each reply quotes its post.
    holdsText: (testCase) =>
      matchReaders(REPLIES, 'author')(testCase) ||
      matchReaders(['experience', 'question'])(testCase),
  },
  listSpots: { getInput: () => ({ bbox: '139,35,140,36' }), holdsText: matchReaders(['spot']) },
  searchSpots: { getInput: () => ({ q: MARKER }), holdsText: matchReaders(['spot']) },
  getSpot: { getInput: getPostInput, holdsText: matchReaders(['spot']) },
  listSpotComments: {
    getInput: ({ post }) => ({ spotId: post.id }),
    holdsText: matchReaders(['spotComment']),
  },
  searchPosts: {
    getInput: () => ({ q: MARKER }),
    holdsText: matchReaders(['experience', 'question']),
  },
  listSimilarQuestions: {
    getInput: () => ({ title: SUBJECT_TEXT }),
    holdsText: matchReaders(['question']),
  },
  listInbox: {
    // Entries for a reply, for a reaction or a helpful mark, and for a hide.
    holdsText: (testCase) =>
      matchReaders(REPLIES, 'parentAuthor')(testCase) ||
      matchReaders(['experience', 'helpfulAnswer'], 'author')(testCase) ||
      (testCase.viewer === 'author' && testCase.state === 'hidden'),
  },
  exportData: { holdsText: ({ viewer, state }) => viewer === 'author' && state !== 'deleted' },
  // A report keeps its copy of deleted text. A hide closes the report and is logged.
  listQueue: { holdsText: matchModerator(({ state }) => state !== 'hidden') },
  listReports: { getInput: getTargetInput, holdsText: matchModerator(() => true) },
  listLog: { holdsText: matchModerator(({ state }) => state === 'hidden') },
  getTarget: {
    getInput: getTargetInput,
    holdsText: matchModerator(({ state }) => state !== 'deleted'),
  },
  listSpotsForModeration: { holdsText: matchModerator(isExistingSpot) },
  getSpotForModeration: { getInput: getPostInput, holdsText: matchModerator(isExistingSpot) },
};

const READS_WITHOUT_CONTENT: EndpointName[] = [
  'compareApps',
  'countQueue',
  'countUnread',
  'getAvatar',
  'getContactAddress',
  'getEditableNews',
  'getHealth',
  'getOpenApi',
  'getProfile',
  'getPublicPage',
  'getTalkLibrary',
  'getTalkRevision',
  'listBlockedUsers',
  'listContentVersions',
  'listEditableNews',
  'listNews',
];

async function fetchResponseText(client: ApiClient, name: string, input?: Record<string, unknown>) {
  const response = await client.sendRequest(api[name as EndpointName], input);
  // A malformed request or a server error would look like correctly withheld text.
  expect([200, 401, 403, 404], name).toContain(response.status);
  return response.text();
}

/** Returns the events that each member's socket gets during `operation`, while it watches the subject. */
async function recordEvents(
  { members, post, subject }: Scenario,
  operation: () => Promise<unknown>,
) {
  const sockets = await Promise.all(
    Object.entries(members).map(async ([viewer, member]) => ({
      viewer,
      live: await connectLive(member, [post.id, subject.id]),
    })),
  );

  // Events arrive in order, so a sentinel's event follows every earlier one.
  async function waitForPendingEvents() {
    const sentinel = await postExperience(members.other);
    for (const { live } of sockets)
      await live.waitForMessage({ type: 'experienceCreated', id: sentinel.id });
  }

  await waitForPendingEvents();
  const startIndexes = sockets.map(({ live }) => live.getEvents().length);
  await operation();
  await waitForPendingEvents();
  return sockets.map(({ viewer, live }, index) => ({
    viewer,
    events: live.getEvents().slice(startIndexes[index]),
  }));
}

test('every GET endpoint is covered, or listed as holding no content', () => {
  const getEndpointNames = Object.entries<Endpoint>(api)
    .filter(([, endpoint]) => endpoint.method === 'GET')
    .map(([name]) => name);

  expect([...Object.keys(CONTENT_READS), ...READS_WITHOUT_CONTENT].sort()).toEqual(
    getEndpointNames.sort(),
  );
});

describe.each(
  POLICY.flatMap(({ subjects, ...row }) => subjects.map((subject) => ({ subject, ...row }))),
)('$subject, $state', ({ subject, state, readers }) => {
  test('each endpoint shows the text to exactly the expected viewers', async () => {
    const scenario = await createScenario(server, subject);
    await STATE_CHANGES[state](scenario);

    const viewers = { ...scenario.members, guest: new ApiClient(server.url) };
    for (const [viewer, client] of Object.entries(viewers)) {
      const testCase = { subject, state, viewer, isReader: readers.includes(viewer as MemberName) };
      await Promise.all(
        Object.entries(CONTENT_READS).map(async ([name, { getInput, holdsText }]) => {
          const text = await fetchResponseText(client, name, getInput?.(scenario));
          expect.soft(text.includes(MARKER), `${name} for ${viewer}`).toBe(holdsText(testCase));
        }),
      );
    }
  });

  test('sockets get no text, and a non-reader hears of nothing but the removal', async () => {
    const scenario = await createScenario(server, subject);
    const {
      members: { author, moderator },
      subject: { id },
    } = scenario;

    const recordings = await recordEvents(scenario, async () => {
      await STATE_CHANGES[state](scenario);
      // At most one of these edits applies to the subject. The others are refused.
      await getOutcome(author.callApi(api.updateExperience, { id, body: `${SUBJECT_TEXT}。` }));
      await getOutcome(author.callApi(api.updateQuestion, { id, body: SUBJECT_TEXT }));
      await getOutcome(moderator.callApi(api.correctSpot, { id, address: SUBJECT_TEXT }));
    });

    const isRemoved = state === 'hidden' || state === 'deleted';
    for (const { viewer, events } of recordings) {
      expect.soft(JSON.stringify(events), viewer).not.toContain(MARKER);
      if (readers.includes(viewer as MemberName)) continue;
      const eventTypes = events
        .filter((event) => 'id' in event && event.id === id)
        .map(({ type }) => type);
      expect
        .soft(eventTypes, viewer)
        .toEqual(isRemoved && viewer !== 'blocker' ? ['contentRemoved'] : []);
    }
  });
});

test('a hidden spot loses its author without an event', async () => {
  const scenario = await createScenario(server, 'spotComment');
  await STATE_CHANGES.parentHidden(scenario);

  const recordings = await recordEvents(scenario, () => STATE_CHANGES.parentDeleted(scenario));

  expect(recordings.flatMap(({ events }) => events)).not.toContainEqual(
    expect.objectContaining({ id: scenario.post.id }),
  );
});

test("a guest's socket cannot watch content", async () => {
  const { socket, closeCode } = await openSocket(server.url);

  socket.send(JSON.stringify({ type: 'watch', ids: ['1'] }));

  expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
});
