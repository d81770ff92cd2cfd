import { beforeEach, expect, test } from 'vitest';
import { ApiClient, type MemberClient } from '../dev/api-client';
import { findLatestCode } from '../dev/mailers';
import { createEmail, createMember, createModerator } from './support/fixtures';
import { createSidewaysPhoto } from './support/images';
import { startTestServer } from './support/test-server';

// Outside clients rely on these paths and fields. The tests spell them out instead of importing the
// contract, so that a rename there fails here.

const server = await startTestServer();

const EXPERIENCE = {
  appName: 'Pairs',
  partnerGender: 'noAnswer',
  partnerAgeBand: '50+',
  satisfaction: 4,
  body: '水族館でクラゲを眺めて帰りました。',
};
const QUESTION = { title: '水族館は初回向きですか', body: '迷っています。', category: 'approach' };
const SPOT = { name: '喫茶ミカヅキ', category: 'cafe', lat: 34.7, lng: 135.5, address: '北区' };
let author: MemberClient;
let reader: MemberClient;
let experienceId: string;

/** Sends `route`, which is a method and a path. */
function sendRoute(client: ApiClient, route: string, body?: object) {
  const [method, path = ''] = route.split(' ');
  // Many clients send this header with every request, also without a body.
  const headers = { 'content-type': 'application/json' };
  return client.fetchPath(path, { method, headers, body: body && JSON.stringify(body) });
}

async function callRoute(client: ApiClient, route: string, body?: object) {
  const response = await sendRoute(client, route, body);
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

function toPage(...items: object[]) {
  return { items, nextCursor: null };
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  experienceId = (await callRoute(author, 'POST /experiences', EXPERIENCE)).id;
});

test('signing up', async () => {
  const guest = new ApiClient(server.url);
  const email = createEmail();
  await callRoute(guest, 'POST /auth/otp/send', { email, locale: 'en' });
  const code = findLatestCode(server.mails, email);
  const { token, user } = await callRoute(guest, 'POST /auth/otp/verify', { email, code });
  const profile = { nickname: 'こはる', mbti: 'INFP' };

  const created = await callRoute(new ApiClient(server.url, token), 'POST /me', {
    ...profile,
    ageConfirmed: true,
  });

  expect(user).toBeNull();
  expect(created).toMatchObject({ ...profile, avatarUrl: null, role: 'member', status: 'active' });
});

test('signing out', async () => {
  await callRoute(reader, 'POST /auth/sign-out');

  expect((await sendRoute(reader, 'GET /me')).status).toBe(401);
});

test('a PATCH takes a subset of its fields and ignores unknown ones', async () => {
  await callRoute(reader, 'PATCH /me', { mbti: 'ENTP', role: 'moderator' });

  expect(await callRoute(reader, 'GET /me')).toMatchObject({
    nickname: reader.user.nickname,
    mbti: 'ENTP',
    role: 'member',
  });
});

test('uploading an avatar', async () => {
  const response = await reader.fetchPath('/me/avatar', {
    method: 'PUT',
    headers: { 'content-type': 'image/jpeg' },
    body: new Uint8Array(await createSidewaysPhoto()),
  });

  expect(await response.json()).toMatchObject({ avatarUrl: expect.any(String) });
});

test('reading an edited experience', async () => {
  await callRoute(author, `PATCH /experiences/${experienceId}`, { satisfaction: 5 });

  expect(await callRoute(reader, `GET /experiences/${experienceId}`)).toMatchObject({
    ...EXPERIENCE,
    satisfaction: 5,
    id: expect.any(String),
    status: 'visible',
    createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
    author: { id: author.user.id, nickname: author.user.nickname, mbti: null, avatarUrl: null },
    reactionCounts: { like: 0, laugh: 0, empathy: 0, cheer: 0 },
    myReactions: [],
    replyCount: 0,
    edited: true,
  });
});

test.each([
  '/experiences?appName=Pairs&satisfaction=4',
  '/experiences?appName=&satisfaction=&cursor=',
  '/me/experiences',
  '/search?q=くらげ',
])('GET %s is a page of experiences', async (path) => {
  expect(await callRoute(author, `GET ${path}`)).toMatchObject(
    toPage({ id: experienceId, excerpt: EXPERIENCE.body }),
  );
});

test('deleting an experience', async () => {
  await callRoute(author, `DELETE /experiences/${experienceId}`);

  expect((await sendRoute(author, `GET /experiences/${experienceId}`)).status).toBe(404);
});

test('liking', async () => {
  const state = await callRoute(reader, 'POST /reactions', {
    experienceId,
    kind: 'like',
    on: true,
  });

  expect(state).toMatchObject({ reactionCounts: { like: 1 }, myReactions: ['like'] });
  expect(await callRoute(reader, 'GET /me/liked')).toMatchObject(toPage({ id: experienceId }));
});

test('replying', async () => {
  const body = 'すてきですね';

  const { id } = await callRoute(reader, 'POST /replies', { parentId: experienceId, body });

  expect(await callRoute(author, `GET /replies?parentId=${experienceId}`)).toMatchObject(
    toPage({ id, body, parentType: 'experience' }),
  );
  expect(await callRoute(reader, 'GET /me/replies')).toMatchObject(toPage({ id }));
  expect(await callRoute(author, 'GET /inbox')).toMatchObject(
    toPage({ kind: 'reply', excerpt: body }),
  );
});

test('deleting a reply', async () => {
  const { id } = await callRoute(reader, 'POST /replies', { parentId: experienceId, body: 'はい' });

  await callRoute(reader, `DELETE /replies/${id}`);

  expect(await callRoute(reader, 'GET /me/replies')).toEqual(toPage());
});

test.each(['/questions?sort=newest', '/questions?sort=unanswered', '/me/questions'])(
  'GET %s is a page of questions',
  async (path) => {
    const { id } = await callRoute(author, 'POST /questions', QUESTION);

    expect(await callRoute(author, `GET ${path}`)).toMatchObject(toPage({ id, answerCount: 0 }));
  },
);

test('marking an answer as helpful', async () => {
  const { id } = await callRoute(author, 'POST /questions', QUESTION);
  const answer = await callRoute(reader, 'POST /replies', { parentId: id, body: 'おすすめです' });

  await callRoute(author, `PUT /questions/${id}/helpful`, { replyId: answer.id });

  expect(await callRoute(reader, `GET /questions/${id}`)).toMatchObject({
    ...QUESTION,
    helpfulReplyId: answer.id,
  });
});

test.each(['cafe', ''])('listing spots with category=%s', async (category) => {
  await callRoute(author, 'POST /spots', { ...SPOT, comment: '静かです' });

  const { items } = await callRoute(reader, `GET /spots?bbox=135,34,136,35&category=${category}`);

  expect(items).toMatchObject([{ ...SPOT, likeCount: 0 }]);
});

test.each([
  ['/talk', { genres: expect.any(Array), topics: expect.any(Array) }],
  ['/news', toPage()],
  ['/me/export', { experiences: [EXPERIENCE] }],
])('GET %s', async (path, expectedBody) => {
  expect(await callRoute(author, `GET ${path}`)).toMatchObject(expectedBody);
});

test('comparing apps', async () => {
  const { items } = await callRoute(reader, 'GET /insights/apps');

  expect(items).toContainEqual(
    expect.objectContaining({ appName: 'Pairs', authorCount: 1, meanSatisfaction: null }),
  );
});

test('blocking and unblocking', async () => {
  await callRoute(reader, `PUT /blocks/${author.user.id}`);
  expect(await callRoute(reader, 'GET /experiences')).toEqual(toPage());

  await callRoute(reader, `DELETE /blocks/${author.user.id}`);
  expect(await callRoute(reader, 'GET /experiences')).toMatchObject(toPage({ id: experienceId }));
});

test('reporting and hiding', async () => {
  const moderator = await createModerator(server);
  const target = { targetType: 'experience', targetId: experienceId };
  await callRoute(reader, 'POST /reports', { ...target, reason: 'personalInfo', note: '店名' });
  expect(await callRoute(moderator, 'GET /moderation/queue')).toMatchObject(toPage(target));

  await callRoute(moderator, 'POST /moderation/actions', { ...target, action: 'hide' });
  expect((await sendRoute(reader, `GET /experiences/${experienceId}`)).status).toBe(404);
});

test('deleting an account', async () => {
  await callRoute(author, 'DELETE /me?posts=keep');

  expect(await callRoute(reader, 'GET /experiences')).toMatchObject(toPage({ author: null }));
});

test.each([
  ['DELETE /me', undefined, 'invalid', 'posts'],
  ['POST /experiences', { ...EXPERIENCE, body: '短い' }, 'invalid', 'body'],
  ['POST /questions', { ...QUESTION, body: '090-1234-5678' }, 'personal_info', 'body'],
])('%s refuses bad input with its code and field', async (route, body, code, fieldName) => {
  const response = await sendRoute(author, route, body);

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    code,
    message: expect.any(String),
    fields: { [fieldName]: expect.any(String) },
  });
});
