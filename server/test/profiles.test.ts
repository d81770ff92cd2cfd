import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { describe, expect, test } from 'vitest';
import { signIn } from '../dev/api-client';
import { createEmail, createMember, postExperience } from './support/fixtures';
import { countOutcomes, getOutcome } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const PROFILE_INPUT = { nickname: 'こはる', ageConfirmed: true } as const;

describe('creating a profile', () => {
  test('makes an active member, whatever role the request names', async () => {
    const account = await signIn(server, createEmail());

    const response = await account.sendRequest(api.createProfile, {
      ...PROFILE_INPUT,
      role: 'moderator',
    });

    expect(await response.json()).toMatchObject({
      nickname: 'こはる',
      mbti: null,
      avatarUrl: null,
      role: 'member',
      status: 'active',
    });
  });

  test.each([false, undefined, 'true'])('refuses ageConfirmed %j', async (ageConfirmed) => {
    const account = await signIn(server, createEmail());

    const response = await account.sendRequest(api.createProfile, {
      ...PROFILE_INPUT,
      ageConfirmed,
    });

    expect(await response.json()).toMatchObject({
      code: 'invalid',
      fields: { ageConfirmed: expect.any(String) },
    });
  });

  test('succeeds for each of concurrent identical requests', async () => {
    const account = await signIn(server, createEmail());

    expect(await countOutcomes(5, () => account.callApi(api.createProfile, PROFILE_INPUT))).toEqual(
      { ok: 5 },
    );
  });

  test('refuses a second profile', async () => {
    const member = await createMember(server);

    expect(await getOutcome(member.callApi(api.createProfile, PROFILE_INPUT))).toBe(
      'already_exists',
    );
  });
});

describe('a nickname', () => {
  test.each([
    ['あ', 'too_short'],
    ['\u3000\u200B\u3164', 'too_short'],
    ['あ'.repeat(21), 'too_long'],
    ['運営チーム', 'reserved'],
    ['Ｄｅｌｅｔｅｄ ｕｓｅｒ', 'reserved'],
    ['090-1234-5678', 'personal_info'],
  ])('%j is refused as %s', async (nickname, expectedCode) => {
    await expect(createMember(server, { nickname })).rejects.toMatchObject({
      fields: { nickname: expectedCode },
    });
  });

  test.each(['ﾊﾙ', 'Ｈａｒｕ', '🙇‍♀️'.repeat(20)])('%j is stored as typed', async (nickname) => {
    expect((await createMember(server, { nickname })).user.nickname).toBe(nickname);
  });

  test.each(['ハルa', 'ﾊﾙＡ', 'は\u200Bる A'])('%j collides with はるA', async (nickname) => {
    await createMember(server, { nickname: 'はるA' });

    await expect(createMember(server, { nickname })).rejects.toMatchObject({
      code: 'already_exists',
      fields: { nickname: 'already_exists' },
    });
  });

  test('goes to one of the members who ask for it concurrently', async () => {
    expect(await countOutcomes(6, () => createMember(server, { nickname: 'こはる' }))).toEqual({
      ok: 1,
      already_exists: 5,
    });
  });
});

describe('updating a profile', () => {
  test('keeps the fields that the request omits', async () => {
    const member = await createMember(server, { mbti: 'INFP' });

    expect(await member.callApi(api.updateProfile, { nickname: 'こはる' })).toMatchObject({
      nickname: 'こはる',
      mbti: 'INFP',
    });
  });

  test('unsets the MBTI type for null', async () => {
    const member = await createMember(server, { mbti: 'INFP' });

    expect((await member.callApi(api.updateProfile, { mbti: null })).mbti).toBeNull();
  });

  test("refuses another member's nickname", async () => {
    await createMember(server, { nickname: 'こはる' });
    const member = await createMember(server);

    expect(await getOutcome(member.callApi(api.updateProfile, { nickname: 'コハル' }))).toBe(
      'already_exists',
    );
  });

  test("accepts another spelling of the member's own nickname", async () => {
    const member = await createMember(server, { nickname: 'こはる' });

    expect((await member.callApi(api.updateProfile, { nickname: 'コハル' })).nickname).toBe(
      'コハル',
    );
  });

  test('frees the previous nickname', async () => {
    const member = await createMember(server, { nickname: 'こはる' });
    await member.callApi(api.updateProfile, { nickname: 'なつき' });

    expect(await getOutcome(createMember(server, { nickname: 'こはる' }))).toBe('ok');
  });

  test('changes the author of earlier posts, which holds public fields only', async () => {
    const author = await createMember(server);
    const reader = await createMember(server);
    const { id } = await postExperience(author);

    await author.callApi(api.updateProfile, { nickname: 'こはる', mbti: 'INFP' });

    expect((await reader.callApi(api.getExperience, { id })).author).toEqual({
      id: author.user.id,
      nickname: 'こはる',
      mbti: 'INFP',
      avatarUrl: null,
      version: 2,
    });
  });
});
