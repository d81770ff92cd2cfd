import { contentEndpoints as endpoints } from '@atobanashi/contract/features/content';
import { isVisibleTo } from '../../core/content/visibility';
import type { RouteContext } from '../../core/http/router';

export function registerContentRoutes({ addRoute, db }: RouteContext): void {
  addRoute(endpoints.listContentVersions, async ({ input, viewer }) => {
    const items = await db
      .selectFrom('content')
      .select(['id', 'version'])
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(input.ids.split(',')))))
      .where(isVisibleTo(viewer.id))
      .execute();
    return { items };
  });
}
