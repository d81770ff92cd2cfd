import { object, string, type InferType } from 'yup';
import { defineEndpoint } from '../core/endpoint';
import {
  defineUnfilteredText,
  serialIdSchema,
  timestampSchema,
  type TextLimit,
} from '../core/fields';
import { parseHttpUrl } from '../core/http-url';
import { definePage, pageInputSchema } from '../core/paging';
import { defineExpectedValues } from '../core/patch';

const NEWS_STATUSES = ['draft', 'published'] as const;
export type NewsStatus = (typeof NEWS_STATUSES)[number];

export const HEADLINE_LIMIT: TextLimit = { min: 1, max: 150 };
export const SOURCE_NAME_LIMIT: TextLimit = { min: 1, max: 50 };
export const SUMMARY_LIMIT: TextLimit = { min: 0, max: 600, isMultiline: true };

const ISO_TIMESTAMP_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export const newsInputSchema = object({
  status: string().oneOf(NEWS_STATUSES).required(),
  headline: defineUnfilteredText(HEADLINE_LIMIT).defined(),
  summary: defineUnfilteredText(SUMMARY_LIMIT)
    .defined()
    .test(
      'too_short',
      'A published item must have a summary',
      (summary, { parent }) => summary !== '' || parent.status !== 'published',
    ),
  sourceName: defineUnfilteredText(SOURCE_NAME_LIMIT).defined(),
  url: string()
    .meta({ description: 'An http or https URL' })
    .transform((url: string) => parseHttpUrl(url) ?? url)
    .defined()
    .test(
      'invalid_url',
      'url must be an http or https URL',
      (url) => url === undefined || parseHttpUrl(url) !== undefined,
    ),
});
export type NewsInput = InferType<typeof newsInputSchema>;

/** The date of the original article. It must not be in the future, and defaults to now. */
const publishedAtSchema = timestampSchema
  .matches(ISO_TIMESTAMP_PATTERN)
  .test(
    'invalid',
    'publishedAt must be a real time',
    (text) => text === undefined || !Number.isNaN(Date.parse(text)),
  );

const idInputSchema = object({ id: serialIdSchema.required() });

const newsItemSchema = idInputSchema.shape({
  headline: string().required(),
  summary: string().defined(),
  sourceName: string().required(),
  url: string().required(),
  publishedAt: timestampSchema.required(),
});
export type NewsItem = InferType<typeof newsItemSchema>;

const editableNewsItemSchema = newsItemSchema.shape({
  status: string().oneOf(NEWS_STATUSES).required(),
  /** The start of the feed's own description. Empty for an item written by hand. */
  feedExcerpt: string().defined(),
});
export type EditableNewsItem = InferType<typeof editableNewsItemSchema>;

export const newsEndpoints = {
  listNews: defineEndpoint({
    method: 'GET',
    path: '/news',
    summary: 'List published news, newest first',
    access: 'member',
    input: pageInputSchema,
    response: definePage(newsItemSchema),
  }),
  listEditableNews: defineEndpoint({
    method: 'GET',
    path: '/moderation/news',
    summary: 'List the drafts or the published news, newest first',
    access: 'moderator',
    input: pageInputSchema.concat(newsInputSchema.pick(['status'])),
    response: definePage(editableNewsItemSchema),
  }),
  getEditableNews: defineEndpoint({
    method: 'GET',
    path: '/moderation/news/:id',
    summary: 'Get a news item, published or not',
    access: 'moderator',
    input: idInputSchema,
    response: editableNewsItemSchema,
  }),
  createNews: defineEndpoint({
    method: 'POST',
    path: '/moderation/news',
    summary: 'Add a news item, or return an identical one that exists',
    access: 'moderator',
    isIdempotent: true,
    input: newsInputSchema.shape({ publishedAt: publishedAtSchema }),
    response: editableNewsItemSchema,
  }),
  updateNews: defineEndpoint({
    method: 'PATCH',
    path: '/moderation/news/:id',
    summary: 'Edit, publish or unpublish a news item',
    access: 'moderator',
    input: idInputSchema.concat(newsInputSchema.partial()).shape({
      publishedAt: publishedAtSchema,
      expected: defineExpectedValues({
        status: string(),
        headline: string(),
        summary: string(),
        sourceName: string(),
        url: string(),
      }),
    }),
    response: editableNewsItemSchema,
  }),
  deleteNews: defineEndpoint({
    method: 'DELETE',
    path: '/moderation/news/:id',
    summary: 'Discard a news item, which no feed then imports again',
    access: 'moderator',
    input: idInputSchema,
  }),
};
