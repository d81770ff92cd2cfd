import { array, object, string, type ISchema } from 'yup';
import { postSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { defineUnfilteredText, type TextLimit } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { experienceSchema, type Experience } from './experiences';
import { QUESTION_TITLE_LIMIT, questionSchema, type Question } from './questions';

export const SEARCH_QUERY_LIMIT: TextLimit = { min: 1, max: QUESTION_TITLE_LIMIT.max };

export type SearchResult = (Experience | Question) & {
  /** The parts of the body around the first match of each term. */
  snippet: string;
};

// yup has no unions, so the schema makes the fields of each kind optional.
const searchResultSchema = object({
  ...experienceSchema.partial().fields,
  ...questionSchema.partial().fields,
  ...postSchema.fields,
  kind: string().oneOf(['experience', 'question']).required(),
  snippet: string().defined(),
}) as unknown as ISchema<SearchResult>;

const querySchema = defineUnfilteredText(SEARCH_QUERY_LIMIT).defined();

export const searchEndpoints = {
  searchPosts: defineEndpoint({
    method: 'GET',
    path: '/search',
    summary: 'List the experiences and questions that contain every word of q, newest first',
    access: 'member',
    input: pageInputSchema.shape({ q: querySchema }),
    response: definePage(searchResultSchema),
  }),
  listSimilarQuestions: defineEndpoint({
    method: 'GET',
    path: '/search/similar-questions',
    summary: 'List up to three answered questions whose titles share keywords with title',
    access: 'member',
    input: object({ title: querySchema }),
    response: object({ items: array(questionSchema).required() }),
  }),
};
