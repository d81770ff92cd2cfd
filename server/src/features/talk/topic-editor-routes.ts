import { ApiError } from '@atobanashi/contract/core/errors';
import {
  getGenreTopics,
  MAX_TOPIC_COUNT,
  talkEndpoints as endpoints,
} from '@atobanashi/contract/features/talk';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { editLibrary } from './edit-library';
import { moveRow } from './queries';

const table = 'talk_topics';

export function registerTopicEditorRoutes(context: RouteContext): void {
  const { addRoute } = context;

  addRoute(endpoints.createTalkTopic, ({ input: { genreId, text, textEn, order } }) =>
    editLibrary(context, async ({ db }, library) => {
      const siblings = getGenreTopics(library, genreId);
      const isRepeat = siblings.some((topic) => topic.text === text && topic.textEn === textEn);
      if (isRepeat) return;
      if (library.topics.length >= MAX_TOPIC_COUNT)
        throw new ApiError('too_large', `The library holds at most ${MAX_TOPIC_COUNT} topics`);
      const { id } = await db
        .insertInto(table)
        .values({ genre_id: genreId, text, text_en: textEn, position: 0 })
        .returning('id')
        .executeTakeFirstOrThrow();
      await moveRow(db, { table, id, siblings, order });
    }),
  );

  addRoute(endpoints.updateTalkTopic, ({ input }) =>
    editLibrary(context, async ({ db }, library) => {
      const topic = library.topics.find(({ id }) => id === input.id);
      if (!topic) throw createNotFoundError();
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
    }),
  );

  addRoute(endpoints.deleteTalkTopic, ({ input }) =>
    editLibrary(context, async ({ db }) => {
      await db.deleteFrom(table).where('id', '=', input.id).execute();
    }),
  );
}
