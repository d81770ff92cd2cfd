import type { RouteContext } from './core/http/router';
import type { Job } from './core/jobs';
import { purgeExpiredRowsJob } from './features/auth/jobs';
import { registerAuthRoutes } from './features/auth/routes';
import { registerExperienceRoutes } from './features/experiences/routes';
import { registerInsightRoutes } from './features/insights/routes';
import { refreshAppTotalsJob } from './features/insights/totals';
import { registerProfileRoutes } from './features/profiles/routes';
import { registerQuestionRoutes } from './features/questions/routes';
import { registerReplyRoutes } from './features/replies/routes';
import { registerSpotRoutes } from './features/spots/routes';
import { registerSystemRoutes } from './features/system/routes';

export function registerFeatureRoutes(context: RouteContext): void {
  registerAuthRoutes(context);
  registerExperienceRoutes(context);
  registerInsightRoutes(context);
  registerProfileRoutes(context);
  registerQuestionRoutes(context);
  registerReplyRoutes(context);
  registerSpotRoutes(context);
  registerSystemRoutes(context);
}

export const featureJobs: Job[] = [refreshAppTotalsJob, purgeExpiredRowsJob];
