import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createMember, createModerator, postExperience } from './support/fixtures';
import { getQueue, sendReport, toTargetKey } from './support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const NOTE = '先週この人と会った者です';

describe.each([
  ['post', (moderator: MemberClient) => postExperience(moderator)],
  ['profile', async (moderator: MemberClient) => moderator],
])("a report on a moderator's own %s", (_name, createTarget) => {
  let moderator: MemberClient;
  let reporter: MemberClient;
  let target: Awaited<ReturnType<typeof createTarget>>;

  beforeEach(async () => {
    [moderator, reporter] = await Promise.all([createModerator(server), createMember(server)]);
    target = await createTarget(moderator);
    await sendReport(reporter, target, { note: NOTE });
  });

  test('is queued for them without the note', async () => {
    expect(await getQueue(moderator)).toMatchObject([{ reportCount: 1, notes: [] }]);
  });

  test('is listed for them without the reporter and the note', async () => {
    const { items } = await moderator.callApi(api.listReports, toTargetKey(target));

    expect(items).toMatchObject([{ isAutomaticFlag: false, reporter: null, note: null }]);
  });

  test('is listed in full for another moderator', async () => {
    const colleague = await createModerator(server);

    const { items } = await colleague.callApi(api.listReports, toTargetKey(target));

    expect(items).toMatchObject([{ reporter: { id: reporter.user.id }, note: NOTE }]);
  });

  test("is left out of the reporter's record that they see", async () => {
    const otherPost = await postExperience(await createMember(server));
    await sendReport(reporter, otherPost);

    const { items } = await moderator.callApi(api.listReports, toTargetKey(otherPost));

    expect(items).toMatchObject([{ reporter: { openCount: 1 } }]);
  });

  test("stays open when they dismiss all of the reporter's reports", async () => {
    await moderator.callApi(api.dismissReporter, { userId: reporter.user.id });

    expect(await getQueue(moderator)).toMatchObject([{ reportCount: 1 }]);
  });
});
