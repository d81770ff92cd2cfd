import { accountEndpoints as endpoints } from '@atobanashi/contract/features/accounts';
import { HOUR_MS } from '../../core/clock';
import { runTransaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { createThrottle } from '../../core/throttle';
import { closeAccount } from './close-account';
import { eraseActivity } from './erase-activity';
import { exportData } from './export-data';

export function registerAccountRoutes(context: RouteContext): void {
  const { addRoute, config, log } = context;
  const exportThrottle = createThrottle({ maxCount: 20, windowMs: HOUR_MS });

  addRoute(endpoints.deleteAccount, async ({ input: { posts }, viewer }) => {
    await runTransaction(context, (transaction) =>
      closeAccount(transaction, config.jwtSecret, { userId: viewer.id, posts }),
    );
    // The account is deleted, so the member cannot retry. `resumeErasuresJob` does.
    await eraseActivity(context, viewer.id).catch((error: unknown) =>
      log.error({ err: error }, 'Erasure after an account deletion failed'),
    );
  });

  addRoute(endpoints.exportData, async ({ viewer }) => {
    await exportThrottle.consumePoint(viewer.id);
    return exportData(context, viewer.id);
  });
}
