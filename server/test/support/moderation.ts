import type { ContentKind } from '@atobanashi/contract/core/content';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { Decision } from '@atobanashi/contract/features/moderation';
import type { ReportInput, TargetKey } from '@atobanashi/contract/features/reports';
import type { ApiClient, MemberClient, ReachableServer } from '../../dev/api-client';
import { createMember } from './fixtures';

type Target = { kind: ContentKind; id: string } | MemberClient;
type ReportDetails = Partial<Pick<ReportInput, 'reason' | 'note'>>;

export const ABUSIVE_TEXT = 'お前みたいなやつは死ねばいいのに。';

export function toTargetKey(target: Target): TargetKey {
  return 'user' in target
    ? { targetType: 'user', targetId: target.user.id }
    : { targetType: target.kind, targetId: target.id };
}

export function sendReport(reporter: ApiClient, target: Target, details: ReportDetails = {}) {
  return reporter.callApi(api.createReport, {
    ...toTargetKey(target),
    reason: 'slander',
    ...details,
  });
}

/** Has `reporterCount` new members report `target` concurrently, and returns them. */
export function addReports(
  server: ReachableServer,
  target: Target,
  reporterCount: number,
  details?: ReportDetails,
) {
  return Promise.all(
    Array.from({ length: reporterCount }, async () => {
      const reporter = await createMember(server);
      await sendReport(reporter, target, details);
      return reporter;
    }),
  );
}

export function applyAction(
  moderator: ApiClient,
  action: Decision['action'],
  target: Target,
  reason?: Decision['reason'],
) {
  return moderator.callApi(api.applyAction, { ...toTargetKey(target), action, reason });
}

export async function getQueue(moderator: ApiClient) {
  return (await moderator.callApi(api.listQueue, {})).items;
}

/** Returns the actions on the log's first page, oldest first. */
export async function getLoggedActions(moderator: ApiClient) {
  const { items } = await moderator.callApi(api.listLog, {});
  return items.map((entry) => entry.action).reverse();
}
