import { ApiError } from '@atobanashi/contract/core/errors';
import { assertNoEditConflict } from '@atobanashi/contract/core/patch';
import {
  getGenreTopics,
  MAX_TOPIC_COUNT,
  talkEndpoints as endpoints,
} from '@atobanashi/contract/features/talk';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { deleteRow, describeUpdate, editLibrary } from './edit-library';
import { moveRow } from './queries';

const table = 'talk_topics';
const targetType = 'talkTopic';

export function registerTopicEditorRoutes(context: RouteContext): void {
  const { addRoute } = context;

  addRoute(endpoints.createTalkTopic, ({ input: { genreId, text, textEn, order }, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, async (db, library) => {
      const siblings = getGenreTopics(library, genreId);
      const isRepeat = siblings.some((topic) => topic.text === text && topic.textEn === textEn);
      if (isRepeat) return undefined;
      if (library.topics.length >= MAX_TOPIC_COUNT)
        throw new ApiError('too_large', `The library holds at most ${MAX_TOPIC_COUNT} topics`);
      const { id } = await db
        .insertInto(table)
        .values({ genre_id: genreId, text, text_en: textEn, position: 0 })
        .returning('id')
        .executeTakeFirstOrThrow();
      await moveRow(db, { table, id, siblings, order });
      return { action: 'create', targetId: id };
    }),
  );

  addRoute(endpoints.updateTalkTopic, ({ input: { expected, ...input }, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, async (db, library) => {
      const topic = library.topics.find(({ id }) => id === input.id);
      if (!topic) throw createNotFoundError();
      assertNoEditConflict(topic, input, expected);
      const { id, genreId, text, textEn } = { ...topic, ...input };
      await db
        .updateTable(table)
        .set({ genre_id: genreId, text, text_en: textEn })
        .where('id', '=', id)
        .execute();
      if (input.order !== undefined || genreId !== topic.genreId) {
        const siblings = getGenreTopics(library, genreId);
        await moveRow(db, { table, id, siblings, order: input.order });
      }
      return describeUpdate(topic, input);
    }),
  );

  addRoute(endpoints.deleteTalkTopic, ({ input, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, (db) =>
      deleteRow(db, table, input.id),
    ),
  );
}
