import { talkEndpoints as endpoints } from '@atobanashi/contract/features/talk';
import type { RouteContext } from '../../core/http/router';
import { registerGenreEditorRoutes } from './genre-editor-routes';
import { loadLibrary, loadRevision } from './queries';
import { registerTopicEditorRoutes } from './topic-editor-routes';

export function registerTalkRoutes(context: RouteContext): void {
  const { addRoute, db } = context;
  addRoute(endpoints.getTalkLibrary, () => loadLibrary(db));
  addRoute(endpoints.getTalkRevision, () => loadRevision(db));
  registerGenreEditorRoutes(context);
  registerTopicEditorRoutes(context);
}
