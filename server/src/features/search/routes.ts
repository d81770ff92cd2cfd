import { searchEndpoints as endpoints } from '@atobanashi/contract/features/search';
import { splitSearchTerms } from '@atobanashi/contract/features/search/matches';
import type { RouteContext } from '../../core/http/router';
import { findPosts } from './find-posts';
import { findSimilarQuestions } from './similar-questions';

export function registerSearchRoutes({ addRoute, db, throttles }: RouteContext): void {
  addRoute(endpoints.searchPosts, async ({ input: { q, cursor }, viewer }) => {
    await throttles.searches.consumePoint(viewer.id);
    return findPosts(db, { viewerId: viewer.id, terms: splitSearchTerms(q), cursor });
  });

  addRoute(endpoints.listSimilarQuestions, async ({ input, viewer }) => {
    await throttles.searches.consumePoint(viewer.id);
    return { items: await findSimilarQuestions(db, viewer.id, input.title) };
  });
}
