import { systemEndpoints as endpoints } from '@atobanashi/contract/features/system';
import { sql } from 'kysely';
import type { RouteContext } from '../../core/http/router';

export function registerSystemRoutes({ addRoute, db }: RouteContext): void {
  addRoute(endpoints.getHealth, async () => {
    await sql`SELECT 1`.execute(db);
    return { status: 'ok' };
  });

  addRoute(endpoints.getOpenApi, async ({ request }) => JSON.stringify(request.server.swagger()));
}
