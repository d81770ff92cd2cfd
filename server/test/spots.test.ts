import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { MAX_VIEWPORT_SPOTS } from '@atobanashi/contract/features/spots';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createMember, createModerator, getIds } from './support/fixtures';
import {
  moveNorth,
  postSpot,
  postSpotComment,
  SPOT_INPUT,
  TOKYO_STATION,
  UMEDA,
} from './support/spots';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const TOKYO = { bbox: '139.6,35.6,139.9,35.8' };

async function createSpotWithMembers() {
  const [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postSpot(author, { comment: '窓際の席がおすすめです' });
  return { author, reader, id };
}

describe('adding a spot', () => {
  test('stores the comment as its first comment', async () => {
    const { reader, id } = await createSpotWithMembers();

    const { items } = await reader.callApi(api.listSpotComments, { spotId: id });

    expect(items).toMatchObject([{ body: '窓際の席がおすすめです' }]);
  });

  test('treats a blank comment as none', async () => {
    const spot = await postSpot(await createMember(server), { comment: ' \n' });

    expect(spot.replyCount).toBe(0);
  });

  test('returns the same spot for a repeated request', async () => {
    const author = await createMember(server);
    const input = { ...SPOT_INPUT, comment: 'おすすめです' };
    const sendSpot = () => author.callApi(api.createSpot, input, { 'idempotency-key': 'key' });

    expect(await sendSpot()).toEqual(await sendSpot());
  });

  test.each(['name', 'address', 'comment'])('refuses a phone number in the %s', async (field) => {
    await expect(
      postSpot(await createMember(server), { [field]: '電話 090-1234-5678' }),
    ).rejects.toMatchObject({ code: 'personal_info', fields: { [field]: 'personal_info' } });
  });

  test('accepts a street address with a postal code', async () => {
    const address = '〒100-0005 東京都千代田区丸の内1-9-1';

    expect(await postSpot(await createMember(server), { address })).toMatchObject({ address });
  });
});

describe('the 30 m rule', () => {
  test.each(['喫茶ミカヅキ', '喫茶みかづき', '喫茶 ﾐｶﾂﾞｷ'])('refuses %s at 29 m', async (name) => {
    const { reader } = await createSpotWithMembers();

    await expect(postSpot(reader, { name, ...moveNorth(TOKYO_STATION, 29) })).rejects.toMatchObject(
      {
        code: 'already_exists',
        fields: { name: 'already_exists', location: 'already_exists' },
      },
    );
  });

  test.each([
    ['the same name at 31 m', moveNorth(TOKYO_STATION, 31)],
    ['another name at the same point', { name: 'バー満月' }],
  ])('accepts %s', async (_description, input) => {
    const { reader } = await createSpotWithMembers();

    expect(await postSpot(reader, input)).toMatchObject(input);
  });

  test('accepts one of eight concurrent duplicates', async () => {
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));

    const results = await Promise.all(
      members.map((member, index) =>
        member.sendRequest(api.createSpot, { ...SPOT_INPUT, ...moveNorth(TOKYO_STATION, index) }),
      ),
    );

    expect(results.map((result) => result.status).sort()).toEqual([200, ...Array(7).fill(409)]);
  });

  test('does not count refused duplicates against the hourly limit', async () => {
    const { reader } = await createSpotWithMembers();
    for (let attempt = 0; attempt < 10; attempt += 1)
      await reader.sendRequest(api.createSpot, SPOT_INPUT);

    expect(await postSpot(reader, UMEDA)).toMatchObject(UMEDA);
  });

  test('rate-limits a member after 120 refused duplicates', async () => {
    const { reader } = await createSpotWithMembers();
    for (let attempt = 0; attempt < 120; attempt += 1)
      await reader.sendRequest(api.createSpot, SPOT_INPUT);

    await expect(postSpot(reader)).rejects.toMatchObject({ code: 'slow_down' });
  });
});

describe('a viewport', () => {
  test('omits spots outside its box', async () => {
    const { reader, id } = await createSpotWithMembers();
    await postSpot(reader, UMEDA);

    expect(getIds(await reader.callApi(api.listSpots, TOKYO))).toEqual([id]);
  });

  test('filters by category', async () => {
    const { reader } = await createSpotWithMembers();
    const bar = await postSpot(reader, { name: 'バー満月', category: 'bar' });

    const page = await reader.callApi(api.listSpots, { ...TOKYO, category: 'bar' });

    expect(getIds(page)).toEqual([bar.id]);
  });

  test('may cross the antimeridian', async () => {
    const { reader, id } = await createSpotWithMembers();
    const honolulu = await postSpot(reader, { lat: 21.3, lng: -157.8 });

    const page = await reader.callApi(api.listSpots, { bbox: '139,20,-150,40' });

    expect(getIds(page)).toEqual([honolulu.id, id]);
  });

  test('keeps featured and liked spots when it exceeds the cap', async () => {
    const moderator = await createModerator(server);
    const featured = await postSpot(moderator);
    const liked = await postSpot(moderator, { name: 'バー満月' });
    await moderator.callApi(api.correctSpot, { id: featured.id, featured: true });
    await moderator.callApi(api.setSpotLike, { id: liked.id, on: true });
    await sql`
      WITH created AS (
        INSERT INTO content (kind, created_at, title, excerpt, body)
        SELECT 'spot', now(), '公園', '', '' FROM generate_series(1, ${MAX_VIEWPORT_SPOTS})
        RETURNING id
      )
      INSERT INTO spots (id, name_key, category, lat, lng)
      SELECT id, '公園', 'scenery', 35.7, 139.7 FROM created
    `.execute(server.db);

    const page = await moderator.callApi(api.listSpots, TOKYO);

    expect(page).toMatchObject({ truncated: true, items: { length: MAX_VIEWPORT_SPOTS } });
    expect(getIds(page).slice(0, 2)).toEqual([featured.id, liked.id]);
  });

  test.each(['', '1,2,3', 'a,b,c,d', ',,,', '139,36,140,35', '35,139,36,140'])(
    'refuses the box "%s"',
    async (bbox) => {
      const member = await createMember(server);

      await expect(member.callApi(api.listSpots, { bbox })).rejects.toMatchObject({
        code: 'invalid',
      });
    },
  );
});

describe('searching by name', () => {
  test('ranks exact, prefix and other matches of the folded name', async () => {
    const member = await createMember(server);
    const names = ['ミカヅキ', 'ミカヅキ食堂', '喫茶ミカヅキ'];
    for (const name of [...names, 'バー満月']) await postSpot(member, { name });

    const { items } = await member.callApi(api.searchSpots, { q: 'みかづき' });

    expect(items.map((spot) => spot.name)).toEqual(names);
  });

  test('treats a wildcard as text', async () => {
    const { reader } = await createSpotWithMembers();

    expect(await reader.callApi(api.searchSpots, { q: '%' })).toEqual({ items: [] });
  });
});

describe('likes', () => {
  test('count once for each member under concurrent requests', async () => {
    const { author, reader, id } = await createSpotWithMembers();

    await Promise.all(
      [author, reader, author, reader, reader].map((member) =>
        member.callApi(api.setSpotLike, { id, on: true }),
      ),
    );

    expect(await reader.callApi(api.getSpot, { id })).toMatchObject({ likeCount: 2, liked: true });
  });

  test('can be cleared', async () => {
    const { reader, id } = await createSpotWithMembers();
    await reader.callApi(api.setSpotLike, { id, on: true });

    const likeState = await reader.callApi(api.setSpotLike, { id, on: false });

    expect(likeState).toEqual({ likeCount: 0, liked: false, likeVersion: 2 });
  });
});

describe('deleting a spot', () => {
  test("erases its text and its author's comments", async () => {
    const { author, id } = await createSpotWithMembers();

    await author.callApi(api.deleteSpot, { id });

    const rows = await server.db.selectFrom('content').select(['title', 'body']).execute();
    expect(rows).toEqual(Array(2).fill({ title: null, body: '' }));
  });

  test('leaves it unattributed if another member has commented', async () => {
    const { author, reader, id } = await createSpotWithMembers();
    const comment = await postSpotComment(reader, id);

    await author.callApi(api.deleteSpot, { id });

    expect(await reader.callApi(api.getSpot, { id })).toMatchObject({
      author: null,
      replyCount: 1,
    });
    expect(getIds(await reader.callApi(api.listSpotComments, { spotId: id }))).toEqual([
      comment.id,
    ]);
  });

  test('responds to a retry with not_found if the spot stayed unattributed', async () => {
    const { author, reader, id } = await createSpotWithMembers();
    await postSpotComment(reader, id);
    await author.callApi(api.deleteSpot, { id });

    await expect(author.callApi(api.deleteSpot, { id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('is forbidden to other members', async () => {
    const { reader, id } = await createSpotWithMembers();

    await expect(reader.callApi(api.deleteSpot, { id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('the editor', () => {
  test('changes only the given fields', async () => {
    const { reader, id } = await createSpotWithMembers();

    await (await createModerator(server)).callApi(api.correctSpot, { id, name: '喫茶満月' });

    const { items } = await reader.callApi(api.searchSpots, { q: '満月' });
    expect(items).toMatchObject([{ ...SPOT_INPUT, name: '喫茶満月' }]);
  });

  test('refuses a correction that makes a duplicate', async () => {
    const moderator = await createModerator(server);
    await postSpot(moderator);
    const { id } = await postSpot(moderator, UMEDA);

    await expect(
      moderator.callApi(api.correctSpot, { id, ...TOKYO_STATION }),
    ).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  test('logs each change once', async () => {
    const moderator = await createModerator(server);
    const { id } = await postSpot(moderator);

    await moderator.callApi(api.correctSpot, { id, category: 'bar', featured: true });
    await moderator.callApi(api.correctSpot, { id, category: 'bar', featured: true });
    await moderator.callApi(api.correctSpot, { id, featured: false });

    const { items } = await moderator.callApi(api.listLog);
    expect(items.map((entry) => entry.action)).toEqual(['unfeature', 'feature', 'edit']);
  });

  test('lists a hidden spot that the map omits', async () => {
    const { id } = await createSpotWithMembers();
    const moderator = await createModerator(server);

    await moderator.callApi(api.applyAction, { targetType: 'spot', targetId: id, action: 'hide' });

    expect(getIds(await moderator.callApi(api.listSpots, TOKYO))).toEqual([]);
    expect(getIds(await moderator.callApi(api.listSpotsForModeration, { only: 'hidden' }))).toEqual(
      [id],
    );
  });
});
