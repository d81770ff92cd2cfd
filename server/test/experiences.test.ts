import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { HOUR_MS } from '../src/core/clock';
import { markContentHidden } from './support/database-state';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  getIds,
  postExperience,
} from './support/fixtures';
import { countOutcomes, getOutcome, runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const EDITED_BODY = '二回目は水族館に行く約束をしました。';
let author: MemberClient;

beforeEach(async () => {
  author = await createMember(server);
});

function postWithKey(member: MemberClient, body = EXPERIENCE_INPUT.body) {
  return member.callApi(
    api.createExperience,
    { ...EXPERIENCE_INPUT, body },
    { 'idempotency-key': 'key' },
  );
}

describe('posting', () => {
  test('returns the experience with empty counters', async () => {
    expect(await postExperience(author)).toMatchObject({
      ...EXPERIENCE_INPUT,
      status: 'visible',
      edited: false,
      author: { id: author.user.id },
      replyCount: 0,
      reactionCounts: { like: 0, laugh: 0, empathy: 0, cheer: 0 },
      myReactions: [],
    });
  });

  test.each([
    ['mixed widths and line breaks', 'ｶﾌｪで　ＡＢＣの話。\n\n楽しかった！'],
    ['markup and quotes', `<b>楽しかった</b>'); -- "$1" \\ %s`],
    ['2000 emoji', '🙇‍♀️'.repeat(2000)],
    [
      'an honest mention of LINE, a time and a price',
      '19:30に会ってLINEを交換した。会計は4,800円。',
    ],
  ])('stores %s as typed', async (_name, body) => {
    expect((await postExperience(author, { body })).body).toBe(body);
  });

  test.each([
    ['9 characters and padding', `  ${'あ'.repeat(9)}\n\n`, 'too_short'],
    ['invisible characters', '\u200B\u3000'.repeat(10), 'too_short'],
    ['2001 characters', 'あ'.repeat(2001), 'too_long'],
    ['a stack of combining marks', 'あ'.repeat(10) + '\u0301'.repeat(50_000), 'too_long'],
    ['a full-width phone number', '番号は０９０ー１２３４ー５６７８です', 'personal_info'],
  ])('refuses a body of %s', async (_name, body, expectedCode) => {
    await expect(postExperience(author, { body })).rejects.toMatchObject({
      fields: { body: expectedCode },
    });
    expect(getIds(await author.callApi(api.listExperiences))).toEqual([]);
  });

  test.each([
    ['ペアーズ', 'Pairs'],
    [' ＴＩＮＤＥＲ ', 'Tinder'],
    ['まちコン', 'まちコン'],
  ])('stores the app name %j as %s', async (appName, expectedName) => {
    expect((await postExperience(author, { appName })).appName).toBe(expectedName);
  });

  test('refuses personal info in the app name', async () => {
    expect(await getOutcome(postExperience(author, { appName: 'taro@example.com' }))).toBe(
      'personal_info',
    );
  });
});

describe('an idempotency key', () => {
  test('creates one experience for concurrent repeats', async () => {
    const experiences = await runConcurrently(12, () => postWithKey(author));

    const distinctIds = [...new Set(getIds({ items: experiences }))];
    expect(distinctIds).toHaveLength(1);
    expect(getIds(await author.callApi(api.listExperiences))).toEqual(distinctIds);
  });

  test('is refused with other content', async () => {
    await postWithKey(author);

    expect(await getOutcome(postWithKey(author, EDITED_BODY))).toBe('already_sent');
  });

  test('names the earlier post when it is refused', async () => {
    const headers = { 'idempotency-key': 'lost-response' };
    const { id } = await author.callApi(api.createExperience, EXPERIENCE_INPUT, headers);

    const changedInput = { ...EXPERIENCE_INPUT, body: EDITED_BODY };
    const response = await author.sendRequest(api.createExperience, changedInput, headers);

    expect(await response.json()).toMatchObject({ code: 'already_sent', contentId: id });
  });

  test('belongs to one member', async () => {
    const { id } = await postWithKey(author);

    expect((await postWithKey(await createMember(server))).id).not.toBe(id);
  });

  test('returns its experience even at the hourly limit', async () => {
    const { id } = await postWithKey(author);
    await runConcurrently(9, () => postExperience(author));

    expect((await postWithKey(author)).id).toBe(id);
  });

  test('does not recreate a deleted experience', async () => {
    const { id } = await postWithKey(author);
    await author.callApi(api.deleteExperience, { id });

    expect(await getOutcome(postWithKey(author))).toBe('already_sent');
  });
});

describe('the hourly limit', () => {
  test('allows 10 of concurrent posts', async () => {
    expect(await countOutcomes(25, () => postExperience(author))).toEqual({
      ok: 10,
      slow_down: 15,
    });
  });

  test('counts deleted posts', async () => {
    await runConcurrently(10, async () =>
      author.callApi(api.deleteExperience, { id: (await postExperience(author)).id }),
    );

    expect(await getOutcome(postExperience(author))).toBe('slow_down');
  });

  test('does not count refused posts', async () => {
    await countOutcomes(10, () => postExperience(author, { body: '短い' }));

    expect(await getOutcome(postExperience(author))).toBe('ok');
  });

  test('ends an hour after the posts, despite attempts in between', async () => {
    await runConcurrently(10, () => postExperience(author));
    server.clock.advanceTime(HOUR_MS / 2);
    await countOutcomes(10, () => postExperience(author));
    server.clock.advanceTime(HOUR_MS / 2);

    expect(await getOutcome(postExperience(author))).toBe('ok');
  });
});

describe('an existing experience', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await postExperience(author));
  });

  function editBody(member: MemberClient, body = EDITED_BODY) {
    return member.callApi(api.updateExperience, { id, body });
  }

  test('keeps the fields that an edit omits, and is marked as edited', async () => {
    await author.callApi(api.updateExperience, { id, satisfaction: 2 });

    expect(await author.callApi(api.getExperience, { id })).toMatchObject({
      ...EXPERIENCE_INPUT,
      satisfaction: 2,
      edited: true,
    });
  });

  test.each([
    ['no field', {}],
    ['its current values', { ...EXPERIENCE_INPUT, outcome: null, troubleTags: [] }],
    ['another spelling of its app', { appName: 'ペアーズ' }],
  ])('is not marked as edited by an edit with %s', async (_name, changes) => {
    await author.callApi(api.updateExperience, { id, ...changes });

    expect(await author.callApi(api.getExperience, { id })).toMatchObject({
      edited: false,
      version: 1,
    });
  });

  test('takes all of concurrent edits to different fields', async () => {
    const changes = [{ satisfaction: 1 }, { appName: 'Tinder' }, { body: EDITED_BODY }];

    await Promise.all(
      changes.map((change) => author.callApi(api.updateExperience, { id, ...change })),
    );

    expect(await author.callApi(api.getExperience, { id })).toMatchObject(
      Object.assign({}, ...changes),
    );
  });

  test.each([
    [23.9, 'ok'],
    [24, 'edit_window_closed'],
  ])('edited after %d hours gives %s', async (hours, expectedOutcome) => {
    server.clock.advanceTime(hours * HOUR_MS);

    expect(await getOutcome(editBody(author))).toBe(expectedOutcome);
  });

  test('refuses an edit that adds personal info', async () => {
    expect(await getOutcome(editBody(author, '電話は090-1234-5678です'))).toBe('personal_info');
  });

  test('stays hidden after an edit', async () => {
    await markContentHidden(server, id);

    expect((await editBody(author)).status).toBe('hidden');
  });

  test.each([
    ['another member', createMember],
    ['a moderator', createModerator],
  ])('cannot be edited or deleted by %s', async (_name, createUser) => {
    const other = await createUser(server);

    expect(await getOutcome(editBody(other))).toBe('forbidden');
    expect(await getOutcome(other.callApi(api.deleteExperience, { id }))).toBe('forbidden');
    expect(await author.callApi(api.getExperience, { id })).toMatchObject(EXPERIENCE_INPUT);
  });

  test("answers another member's edit with not_found while hidden", async () => {
    await markContentHidden(server, id);

    expect(await getOutcome(editBody(await createMember(server)))).toBe('not_found');
  });

  test('can be deleted after the edit window', async () => {
    server.clock.advanceTime(48 * HOUR_MS);

    await author.callApi(api.deleteExperience, { id });

    expect(await getOutcome(author.callApi(api.getExperience, { id }))).toBe('not_found');
  });

  test('loses its text and details when deleted', async () => {
    await author.callApi(api.deleteExperience, { id });

    expect(await server.db.selectFrom('content').select(['body', 'excerpt']).execute()).toEqual([
      { body: '', excerpt: '' },
    ]);
    expect(await server.db.selectFrom('experiences').selectAll().execute()).toEqual([]);
  });

  test('cannot be edited once deleted', async () => {
    await author.callApi(api.deleteExperience, { id });

    expect(await getOutcome(editBody(author))).toBe('not_found');
  });
});
