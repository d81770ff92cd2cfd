import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { OTHER_APPS } from '@atobanashi/contract/features/matching-apps';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { insertBlock, insertExperiences, markContentHidden } from './support/database-state';
import { createMember, getIds, postExperience } from './support/fixtures';
import { getOutcome, runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let author: MemberClient;
let reader: MemberClient;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

function getFeedPage(cursor?: string | null) {
  return reader.callApi(api.listExperiences, { cursor: cursor ?? undefined });
}

describe('paging', () => {
  test('returns each of 45 posts with one timestamp once, although 3 arrive in between', async () => {
    const expectedIds = await insertExperiences(server, author, 45);

    const firstPage = await getFeedPage();
    await runConcurrently(3, () => postExperience(author));
    const secondPage = await getFeedPage(firstPage.nextCursor);
    const lastPage = await getFeedPage(secondPage.nextCursor);

    expect([firstPage, secondPage, lastPage].flatMap(getIds)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('has no next cursor for exactly 20 posts', async () => {
    await insertExperiences(server, author, 20);

    expect(await getFeedPage()).toMatchObject({ items: { length: 20 }, nextCursor: null });
  });

  test('continues after the post at the cursor is deleted', async () => {
    const ids = await insertExperiences(server, author, 22);
    const { nextCursor } = await getFeedPage();

    await author.callApi(api.deleteExperience, { id: String(ids[19]) });

    expect(getIds(await getFeedPage(nextCursor))).toEqual(ids.slice(20));
  });

  test('lists an excerpt instead of the body', async () => {
    await postExperience(author, { body: 'あ'.repeat(2000) });

    const [item] = (await getFeedPage()).items;

    expect(item?.excerpt).toBe(`${'あ'.repeat(140)}…`);
    expect(item).not.toHaveProperty('body');
  });
});

describe('filters', () => {
  test.each([
    [{ appName: 'Pairs' }, ['Pairs 2', 'Pairs 5']],
    [{ appName: 'ペアーズ' }, ['Pairs 2', 'Pairs 5']],
    [{ satisfaction: 5 }, ['Tinder 5', 'Pairs 5']],
    [{ appName: 'Pairs', satisfaction: 5 }, ['Pairs 5']],
    [{ appName: OTHER_APPS }, ['えんむすび屋 1', 'まちコン 3']],
    [{ appName: 'マチコン' }, ['まちコン 3']],
  ])('%j select %j', async (filters, expectedPosts) => {
    await postExperience(author, { appName: 'Pairs', satisfaction: 5 });
    await postExperience(author, { appName: 'Pairs', satisfaction: 2 });
    await postExperience(author, { appName: 'Tinder', satisfaction: 5 });
    await postExperience(author, { appName: 'まちコン', satisfaction: 3 });
    await postExperience(author, { appName: 'えんむすび屋', satisfaction: 1 });

    const { items } = await reader.callApi(api.listExperiences, filters);

    expect(items.map((item) => `${item.appName} ${item.satisfaction}`)).toEqual(expectedPosts);
  });

  test('follow an edit', async () => {
    const { id } = await postExperience(author, { appName: 'まちコン' });

    await author.callApi(api.updateExperience, { id, appName: 'Tinder' });

    expect(getIds(await reader.callApi(api.listExperiences, { appName: 'Tinder' }))).toEqual([id]);
    expect(getIds(await reader.callApi(api.listExperiences, { appName: 'まちコン' }))).toEqual([]);
  });
});

describe('visibility', () => {
  test("lists only the member's own posts under My experiences", async () => {
    const { id } = await postExperience(author);
    await postExperience(reader);

    expect(getIds(await author.callApi(api.listMyExperiences))).toEqual([id]);
  });

  test("removes a hidden post from another member's feed, detail and Liked", async () => {
    const { id } = await postExperience(author);
    await reader.callApi(api.setReaction, { experienceId: id, kind: 'like', on: true });

    await markContentHidden(server, id);

    expect(getIds(await getFeedPage())).toEqual([]);
    expect(getIds(await reader.callApi(api.listLikedExperiences))).toEqual([]);
    expect(await getOutcome(reader.callApi(api.getExperience, { id }))).toBe('not_found');
  });

  test('shows a hidden post to its author', async () => {
    const { id } = await postExperience(author);

    await markContentHidden(server, id);

    expect((await author.callApi(api.listMyExperiences)).items).toMatchObject([
      { id, status: 'hidden' },
    ]);
  });

  test("keeps a page full when a blocked member's posts are newer", async () => {
    const expectedIds = await insertExperiences(server, await createMember(server), 20);
    await insertExperiences(server, author, 25);

    await insertBlock(server, reader, author);

    expect(getIds(await getFeedPage())).toEqual(expectedIds);
  });

  test("still shows the blocker's posts to the blocked member", async () => {
    const { id } = await postExperience(author);

    await insertBlock(server, author, reader);

    expect(getIds(await getFeedPage())).toEqual([id]);
  });
});

test('returns an empty filtered page before the first post', async () => {
  const page = await reader.callApi(api.listExperiences, { satisfaction: 5 });

  expect(page).toEqual({ items: [], nextCursor: null });
});
