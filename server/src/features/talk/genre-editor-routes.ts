import { ApiError } from '@atobanashi/contract/core/errors';
import { assertNoEditConflict } from '@atobanashi/contract/core/patch';
import { MAX_GENRE_COUNT, talkEndpoints as endpoints } from '@atobanashi/contract/features/talk';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { deleteRow, describeUpdate, editLibrary } from './edit-library';
import { moveRow } from './queries';

const table = 'talk_genres';
const targetType = 'talkGenre';

export function registerGenreEditorRoutes(context: RouteContext): void {
  const { addRoute } = context;

  addRoute(endpoints.createTalkGenre, ({ input: { name, nameEn, icon, order }, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, async (db, { genres }) => {
      const isRepeat = genres.some(
        (genre) => genre.name === name && genre.nameEn === nameEn && genre.icon === icon,
      );
      if (isRepeat) return undefined;
      if (genres.length >= MAX_GENRE_COUNT)
        throw new ApiError('too_large', `The library holds at most ${MAX_GENRE_COUNT} genres`);
      const { id } = await db
        .insertInto(table)
        .values({ name, name_en: nameEn, icon, position: 0 })
        .returning('id')
        .executeTakeFirstOrThrow();
      await moveRow(db, { table, id, siblings: genres, order });
      return { action: 'create', targetId: id };
    }),
  );

  addRoute(endpoints.updateTalkGenre, ({ input: { expected, ...input }, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, async (db, { genres }) => {
      const genre = genres.find(({ id }) => id === input.id);
      if (!genre) throw createNotFoundError();
      assertNoEditConflict(genre, input, expected);
      const { id, name, nameEn, icon, order } = { ...genre, ...input };
      await db
        .updateTable(table)
        .set({ name, name_en: nameEn, icon })
        .where('id', '=', id)
        .execute();
      await moveRow(db, { table, id, siblings: genres, order });
      return describeUpdate(genre, input);
    }),
  );

  addRoute(endpoints.deleteTalkGenre, ({ input, viewer }) =>
    editLibrary(context, { moderatorId: viewer.id, targetType }, (db) =>
      deleteRow(db, table, input.id),
    ),
  );
}
