import { ApiError } from '@atobanashi/contract/core/errors';
import { moderationEndpoints as endpoints } from '@atobanashi/contract/features/moderation';
import { runTransaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { applyDecision } from './actions';
import { dismissReporter } from './dismiss-reporter';
import { listLog, listReports } from './history-queries';
import { countQueue, listQueue } from './queue-queries';
import { getTargetDetail } from './target-queries';

export function registerModerationRoutes(context: RouteContext): void {
  const { addRoute, db } = context;

  addRoute(endpoints.listQueue, ({ input, viewer }) => listQueue(db, viewer.id, input.cursor));
  addRoute(endpoints.countQueue, () => countQueue(db));
  addRoute(endpoints.getTarget, ({ input }) => getTargetDetail(db, input));
  addRoute(endpoints.listReports, ({ input, viewer }) => listReports(db, viewer.id, input));
  addRoute(endpoints.listLog, ({ input }) => listLog(db, input));

  addRoute(endpoints.applyAction, ({ input, viewer }) =>
    runTransaction(context, (transaction) => applyDecision(transaction, viewer.id, input)),
  );

  addRoute(endpoints.applyBulkAction, async ({ input: { targets, ...decision }, viewer }) => {
    let skippedCount = 0;
    // One transaction for each target, so that overlapping selections cannot deadlock.
    for (const target of targets) {
      try {
        await runTransaction(context, (transaction) =>
          applyDecision(transaction, viewer.id, { ...target, ...decision }),
        );
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        skippedCount += 1;
      }
    }
    return { skippedCount };
  });

  addRoute(endpoints.dismissReporter, ({ input, viewer }) =>
    dismissReporter(context, { moderatorId: viewer.id, reporterId: input.userId }),
  );
}
