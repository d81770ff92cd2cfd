import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { Spot } from '@atobanashi/contract/features/spots';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { DAY_MS } from '../src/core/clock';
import { eraseReportTextsJob } from '../src/features/reports/jobs';
import { createMember, createModerator } from './support/fixtures';
import { applyAction, getQueue, sendReport, toTargetKey } from './support/moderation';
import { postSpot, postSpotComment } from './support/spots';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let author: MemberClient;
let reporter: MemberClient;
let moderator: MemberClient;

beforeEach(async () => {
  [author, reporter, moderator] = await Promise.all([
    createMember(server),
    createMember(server),
    createModerator(server),
  ]);
});

/** Returns a spot that was commented on, reported, and then deleted by `spotAuthor`. */
async function createUnattributedSpot(spotAuthor: MemberClient): Promise<Spot> {
  const spot = await postSpot(spotAuthor);
  await postSpotComment(reporter, spot.id);
  await sendReport(reporter, spot, { note: '補足' });
  await spotAuthor.callApi(api.deleteSpot, { id: spot.id });
  return spot;
}

test('the queue names the former author', async () => {
  await createUnattributedSpot(author);

  expect(await getQueue(moderator)).toMatchObject([{ user: { id: author.user.id } }]);
});

test('members see no author', async () => {
  const { id } = await createUnattributedSpot(author);

  expect((await reporter.callApi(api.getSpot, { id })).author).toBeNull();
});

test('a suspension reaches the former author', async () => {
  const spot = await createUnattributedSpot(author);

  await applyAction(moderator, 'suspend', spot);

  await expect(postSpotComment(author, spot.id)).rejects.toMatchObject({ code: 'suspended' });
});

test('the suspension can be lifted from the same target', async () => {
  const spot = await createUnattributedSpot(author);
  await applyAction(moderator, 'suspend', spot);

  await applyAction(moderator, 'unsuspend', spot);

  expect(await moderator.callApi(api.getTarget, toTargetKey(spot))).toMatchObject({
    user: { id: author.user.id },
    isUserSuspended: false,
  });
});

test('a moderator does not learn the reporter by deleting their own spot', async () => {
  const spot = await createUnattributedSpot(moderator);

  const { items } = await moderator.callApi(api.listReports, toTargetKey(spot));

  expect(items).toMatchObject([{ reporter: null, note: null }]);
  expect(await getQueue(moderator)).toMatchObject([{ notes: [] }]);
});

test('a report filed after the deletion names no author', async () => {
  const spot = await postSpot(author);
  await postSpotComment(reporter, spot.id);
  await author.callApi(api.deleteSpot, { id: spot.id });

  await sendReport(reporter, spot);

  expect(await getQueue(moderator)).toMatchObject([{ user: null }]);
});

test('the former author is erased 90 days after the report is closed', async () => {
  const spot = await createUnattributedSpot(author);
  await applyAction(moderator, 'dismiss', spot);

  server.clock.offsetMs = 90 * DAY_MS;
  await eraseReportTextsJob.run(server.services, undefined);

  const report = await server.db.selectFrom('reports').select('former_author_id').execute();
  expect(report).toEqual([{ former_author_id: null }]);
});
