import type { RouteContext } from './core/http/router';
import type { Job } from './core/jobs';
import { resumeErasuresJob } from './features/accounts/erase-activity';
import { purgeRetainedSuspensionsJob } from './features/accounts/retained-suspensions';
import { registerAccountRoutes } from './features/accounts/routes';
import { purgeExpiredRowsJob } from './features/auth/jobs';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBlockRoutes } from './features/blocks/routes';
import { registerContentRoutes } from './features/content/routes';
import { registerExperienceRoutes } from './features/experiences/routes';
import { checkPushReceiptsJob, sendPushesJob } from './features/inbox/push-jobs';
import { registerInboxRoutes } from './features/inbox/routes';
import { registerInsightRoutes } from './features/insights/routes';
import { refreshAppTotalsJob } from './features/insights/totals';
import { sendDigestJob } from './features/moderation/digest';
import { registerModerationRoutes } from './features/moderation/routes';
import { importNewsJob } from './features/news/jobs';
import { registerNewsRoutes } from './features/news/routes';
import { registerPageRoutes } from './features/pages/routes';
import { registerProfileRoutes } from './features/profiles/routes';
import { purgeQuestionStateChangesJob } from './features/questions/jobs';
import { registerQuestionRoutes } from './features/questions/routes';
import { registerReplyRoutes } from './features/replies/routes';
import { registerSearchRoutes } from './features/search/routes';
import { eraseReportTextsJob } from './features/reports/jobs';
import { registerReportRoutes } from './features/reports/routes';
import { registerSpotRoutes } from './features/spots/routes';
import { registerSystemRoutes } from './features/system/routes';
import { registerTalkRoutes } from './features/talk/routes';

export function registerFeatureRoutes(context: RouteContext): void {
  registerAccountRoutes(context);
  registerAuthRoutes(context);
  registerBlockRoutes(context);
  registerContentRoutes(context);
  registerExperienceRoutes(context);
  registerInboxRoutes(context);
  registerInsightRoutes(context);
  registerModerationRoutes(context);
  registerNewsRoutes(context);
  registerPageRoutes(context);
  registerProfileRoutes(context);
  registerQuestionRoutes(context);
  registerReplyRoutes(context);
  registerSearchRoutes(context);
  registerReportRoutes(context);
  registerSpotRoutes(context);
  registerSystemRoutes(context);
  registerTalkRoutes(context);
}

export const featureJobs: Job[] = [
  eraseReportTextsJob,
  sendDigestJob,
  sendPushesJob,
  checkPushReceiptsJob,
  refreshAppTotalsJob,
  importNewsJob,
  purgeExpiredRowsJob,
  purgeQuestionStateChangesJob,
  purgeRetainedSuspensionsJob,
  resumeErasuresJob,
];
