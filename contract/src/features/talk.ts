import { array, number, object, string, type InferType } from 'yup';
import { defineEndpoint } from '../core/endpoint';
import { defineUnfilteredText, serialIdSchema, uuidSchema, type TextLimit } from '../core/fields';
import { defineExpectedValues } from '../core/patch';

export const GENRE_ICONS = [
  'palette',
  'utensils',
  'plane',
  'briefcase',
  'compass',
  'moon',
  'music',
  'book',
  'film',
  'paw',
  'leaf',
  'sparkles',
] as const;
export type GenreIcon = (typeof GENRE_ICONS)[number];

// Every device stores the whole library, so its size is bounded.
export const MAX_GENRE_COUNT = 24;
export const MAX_TOPIC_COUNT = 1000;

export const GENRE_NAME_LIMIT: TextLimit = { min: 1, max: 12 };
export const GENRE_NAME_EN_LIMIT: TextLimit = { min: 0, max: 24 };
export const TOPIC_TEXT_LIMIT: TextLimit = { min: 1, max: 80 };
export const TOPIC_TEXT_EN_LIMIT: TextLimit = { min: 0, max: 160 };

export const genreInputSchema = object({
  name: defineUnfilteredText(GENRE_NAME_LIMIT).defined(),
  nameEn: defineUnfilteredText(GENRE_NAME_EN_LIMIT).defined(),
  icon: string().oneOf(GENRE_ICONS).required(),
});

export const topicInputSchema = object({
  genreId: serialIdSchema.required(),
  text: defineUnfilteredText(TOPIC_TEXT_LIMIT).defined(),
  textEn: defineUnfilteredText(TOPIC_TEXT_EN_LIMIT).defined(),
});

const idInputSchema = object({ id: serialIdSchema.required() });
/** The position among siblings, from 1. As an input, a value past the end means last. */
const orderSchema = number().integer().min(1);
const savedFields = { id: serialIdSchema.required(), order: orderSchema.required() };

const genreSchema = genreInputSchema.shape(savedFields);
/** `name` is Japanese. It is also shown in English if `nameEn` is empty. */
export type TalkGenre = InferType<typeof genreSchema>;

const topicSchema = topicInputSchema.shape(savedFields);
/** `text` is Japanese. It is also shown in English if `textEn` is empty. */
export type TalkTopic = InferType<typeof topicSchema>;

const revisionSchema = object({ revision: uuidSchema.required() });
const librarySchema = revisionSchema.shape({
  genres: array(genreSchema).required(),
  topics: array(topicSchema).required(),
});
export type TalkLibrary = InferType<typeof librarySchema>;

export function getGenreTopics(library: TalkLibrary, genreId: string): TalkTopic[] {
  return library.topics.filter((topic) => topic.genreId === genreId);
}

// An edit may renumber siblings, so each one responds with the whole library.
export const talkEndpoints = {
  getTalkLibrary: defineEndpoint({
    method: 'GET',
    path: '/talk',
    summary: 'Get every genre and topic, in order and in both languages',
    access: 'member',
    response: librarySchema,
  }),
  getTalkRevision: defineEndpoint({
    method: 'GET',
    path: '/talk/revision',
    summary: 'Get the value that changes with each edit of a genre or topic',
    access: 'member',
    response: revisionSchema,
  }),
  createTalkGenre: defineEndpoint({
    method: 'POST',
    path: '/moderation/talk/genres',
    summary: 'Add a genre, unless an identical one exists',
    access: 'moderator',
    isIdempotent: true,
    input: genreInputSchema.shape({ order: orderSchema }),
    response: librarySchema,
  }),
  updateTalkGenre: defineEndpoint({
    method: 'PATCH',
    path: '/moderation/talk/genres/:id',
    summary: 'Edit or move a genre',
    access: 'moderator',
    input: idInputSchema.concat(genreInputSchema.partial()).shape({
      order: orderSchema,
      expected: defineExpectedValues({ name: string(), nameEn: string(), icon: string() }),
    }),
    response: librarySchema,
  }),
  deleteTalkGenre: defineEndpoint({
    method: 'DELETE',
    path: '/moderation/talk/genres/:id',
    summary: 'Delete a genre and its topics',
    access: 'moderator',
    input: idInputSchema,
    response: librarySchema,
  }),
  createTalkTopic: defineEndpoint({
    method: 'POST',
    path: '/moderation/talk/topics',
    summary: 'Add a topic, unless an identical one exists',
    access: 'moderator',
    isIdempotent: true,
    input: topicInputSchema.shape({ order: orderSchema }),
    response: librarySchema,
  }),
  updateTalkTopic: defineEndpoint({
    method: 'PATCH',
    path: '/moderation/talk/topics/:id',
    summary: 'Edit or move a topic',
    access: 'moderator',
    input: idInputSchema.concat(topicInputSchema.partial()).shape({
      order: orderSchema,
      expected: defineExpectedValues({ genreId: string(), text: string(), textEn: string() }),
    }),
    response: librarySchema,
  }),
  deleteTalkTopic: defineEndpoint({
    method: 'DELETE',
    path: '/moderation/talk/topics/:id',
    summary: 'Delete a topic',
    access: 'moderator',
    input: idInputSchema,
    response: librarySchema,
  }),
};
