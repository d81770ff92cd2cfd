import type { PartnerFilters } from '@atobanashi/contract/features/experiences';
import { insightEndpoints, type AppInsight } from '@atobanashi/contract/features/insights';
import { MATCHING_APP_NAMES, OTHER_APPS } from '@atobanashi/contract/features/matching-apps';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import type { RouteContext } from '../../core/http/router';
import { ALL_PARTNERS, toAppInsight } from './metrics';
import { refreshAppTotals } from './totals';

async function listAppInsights(db: Database, filters: PartnerFilters): Promise<AppInsight[]> {
  const rows = await db
    .selectFrom('app_totals')
    .select([
      'app_group',
      sql<Record<string, number>>`json_object_agg(metric, weight)`.as('weights'),
    ])
    .where('partner_gender', '=', filters.partnerGender ?? ALL_PARTNERS)
    .where('partner_age_band', '=', filters.partnerAgeBand ?? ALL_PARTNERS)
    .groupBy('app_group')
    .execute();
  const weightsByApp = new Map(rows.map((row) => [row.app_group, row.weights]));
  return [...MATCHING_APP_NAMES, OTHER_APPS]
    .map((appName) => toAppInsight(appName, weightsByApp.get(appName)))
    .sort((first, second) => second.authorCount - first.authorCount);
}

export function registerInsightRoutes(context: RouteContext): void {
  // Concurrent requests share one refresh, so that they do not fill the pool waiting for its lock.
  let pendingRefresh: Promise<void> | undefined;

  context.addRoute(insightEndpoints.compareApps, async ({ input }) => {
    pendingRefresh ??= refreshAppTotals(context).finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
    return { items: await listAppInsights(context.db, input) };
  });
}
