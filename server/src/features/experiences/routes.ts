import {
  experienceEndpoints as endpoints,
  toFeedFilterFields,
} from '@atobanashi/contract/features/experiences';
import { createPost } from '../../core/content/create-post';
import { hasChanges, lockEditablePost, writePostEdit } from '../../core/content/edit-post';
import { fetchOwnPostsPage } from '../../core/content/own-posts';
import { deleteOwnContent } from '../../core/content/status';
import { fetchPage } from '../../core/database/paging';
import { runTransaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { flagContent } from '../../core/moderation/flags';
import { fetchFeedPage } from './feed';
import { getExperience, selectExperiences, toExperience, toExperienceColumns } from './queries';
import { createReactionWriter } from './reaction-writer';

export function registerExperienceRoutes(context: RouteContext): void {
  const { addRoute, db, throttles } = context;
  const writeReaction = createReactionWriter(context);

  addRoute(endpoints.listExperiences, ({ input, viewer }) => fetchFeedPage(db, viewer.id, input));

  addRoute(endpoints.listMyExperiences, ({ input, viewer }) =>
    fetchOwnPostsPage(selectExperiences(db, viewer.id), {
      authorId: viewer.id,
      kind: 'experience',
      cursor: input.cursor,
      toItem: toExperience,
    }),
  );

  addRoute(endpoints.listLikedExperiences, ({ input, viewer }) => {
    const query = selectExperiences(db, viewer.id)
      .innerJoin('reactions', 'reactions.experience_id', 'experiences.id')
      .where('reactions.user_id', '=', viewer.id)
      .where('reactions.kind', '=', 'like');
    return fetchPage(query, {
      orderBy: 'reactions.id',
      direction: 'desc',
      cursor: input.cursor,
      toItem: toExperience,
    });
  });

  addRoute(endpoints.getExperience, ({ input, viewer }) => getExperience(db, viewer.id, input.id));

  addRoute(endpoints.createExperience, (call) =>
    runTransaction(context, async (transaction) => {
      const { input, viewer } = call;
      const { id, isNew } = await createPost(transaction, call, {
        kind: 'experience',
        body: input.body,
      });
      if (!isNew) return getExperience(transaction.db, viewer.id, id);
      await transaction.db
        .insertInto('experiences')
        .values({ id, ...toExperienceColumns(input) })
        .execute();
      await flagContent(transaction, { id, kind: 'experience', body: input.appName });
      const experience = await getExperience(transaction.db, viewer.id, id);
      transaction.publishNotification({
        audience: 'everyone',
        actorId: viewer.id,
        event: { type: 'experienceCreated', id, ...toFeedFilterFields(experience) },
      });
      return experience;
    }),
  );

  addRoute(endpoints.updateExperience, async ({ input: { id, ...changes }, viewer }) => {
    await throttles.edits.consumePoint(viewer.id);
    return runTransaction(context, async (transaction) => {
      const post = await lockEditablePost(transaction, {
        id,
        kind: 'experience',
        viewerId: viewer.id,
      });
      const current = await getExperience(transaction.db, viewer.id, id);
      if (!hasChanges(current, changes)) return current;
      await writePostEdit(transaction, post, changes);
      const edited = { ...(await getExperience(transaction.db, viewer.id, id)), ...changes };
      await transaction.db
        .updateTable('experiences')
        .set(toExperienceColumns(edited))
        .where('id', '=', id)
        .execute();
      if (edited.appName !== current.appName) {
        await flagContent(transaction, { id, kind: 'experience', body: edited.appName });
      }
      return edited;
    });
  });

  addRoute(endpoints.deleteExperience, ({ input, viewer }) =>
    deleteOwnContent(context, { id: input.id, kind: 'experience', viewerId: viewer.id }),
  );

  addRoute(endpoints.setReaction, async ({ input: { experienceId, kind, on }, viewer }) => {
    await throttles.reactions.consumePoint(viewer.id);
    return writeReaction({ viewerId: viewer.id, experienceId, kind, isOn: on });
  });
}
