import { array, boolean, number, object, string, type InferType } from 'yup';
import { contentIdInputSchema, postSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import {
  definePublicText,
  defineUnfilteredText,
  serialIdSchema,
  type TextLimit,
} from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { normalizeAppName } from './matching-apps';

export const PARTNER_GENDERS = ['female', 'male', 'other', 'noAnswer'] as const;
export type PartnerGender = (typeof PARTNER_GENDERS)[number];

export const PARTNER_AGE_BANDS = [
  '18-19',
  '20-24',
  '25-29',
  '30-34',
  '35-39',
  '40-49',
  '50+',
] as const;
export type PartnerAgeBand = (typeof PARTNER_AGE_BANDS)[number];

export const SATISFACTION_LEVELS = [1, 2, 3, 4, 5];

export const REACTION_KINDS = ['like', 'laugh', 'empathy', 'cheer'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];
export type ReactionCounts = Record<ReactionKind, number>;

export const APP_NAME_LIMIT: TextLimit = { min: 1, max: 30 };
export const EXPERIENCE_BODY_LIMIT: TextLimit = { min: 10, max: 2000, isMultiline: true };

export const experienceInputSchema = object({
  appName: definePublicText(APP_NAME_LIMIT).transform(normalizeAppName).defined(),
  partnerGender: string().oneOf(PARTNER_GENDERS).required(),
  partnerAgeBand: string().oneOf(PARTNER_AGE_BANDS).required(),
  satisfaction: number().integer().oneOf(SATISFACTION_LEVELS).required(),
  body: definePublicText(EXPERIENCE_BODY_LIMIT).defined(),
});
export type ExperienceInput = InferType<typeof experienceInputSchema>;

const feedFiltersSchema = object({
  appName: defineUnfilteredText(APP_NAME_LIMIT).transform(normalizeAppName),
  satisfaction: number().integer().oneOf(SATISFACTION_LEVELS),
});
export type FeedFilters = InferType<typeof feedFiltersSchema>;

/** What a live event tells of a new experience. `appName` is a result of `getAppGroup`. */
export type FeedFilterFields = Required<FeedFilters>;

export function matchesFeedFilters(fields: FeedFilterFields, filters: FeedFilters): boolean {
  const filterNames = Object.keys(filters) as (keyof FeedFilters)[];
  return filterNames.every((name) => filters[name] === undefined || filters[name] === fields[name]);
}

const countSchema = number().integer().required();

const reactionFields = {
  reactionCounts: object({
    like: countSchema,
    laugh: countSchema,
    empathy: countSchema,
    cheer: countSchema,
  }).required(),
  myReactions: array(string().oneOf(REACTION_KINDS).required()).required(),
  /** Increases with each change to `reactionCounts`. */
  reactionVersion: countSchema,
};
const reactionStateSchema = object(reactionFields);
export type ReactionState = InferType<typeof reactionStateSchema>;

export const experienceSchema = postSchema.shape({
  kind: string()
    .oneOf(['experience'] as const)
    .required(),
  appName: string().required(),
  partnerGender: string().oneOf(PARTNER_GENDERS).required(),
  partnerAgeBand: string().oneOf(PARTNER_AGE_BANDS).required(),
  satisfaction: number().integer().required(),
  ...reactionFields,
});
export type Experience = InferType<typeof experienceSchema>;

const experiencePageSchema = definePage(experienceSchema);

export const experienceEndpoints = {
  listExperiences: defineEndpoint({
    method: 'GET',
    path: '/experiences',
    summary: 'List experiences, newest first',
    access: 'member',
    input: pageInputSchema.concat(feedFiltersSchema),
    response: experiencePageSchema,
  }),
  listMyExperiences: defineEndpoint({
    method: 'GET',
    path: '/me/experiences',
    summary: "List the member's own experiences, newest first",
    access: 'member',
    input: pageInputSchema,
    response: experiencePageSchema,
  }),
  listLikedExperiences: defineEndpoint({
    method: 'GET',
    path: '/me/liked',
    summary: 'List the experiences that the member liked, latest like first',
    access: 'member',
    input: pageInputSchema,
    response: experiencePageSchema,
  }),
  createExperience: defineEndpoint({
    method: 'POST',
    path: '/experiences',
    summary: 'Post an experience',
    access: 'activeMember',
    acceptsIdempotencyKey: true,
    input: experienceInputSchema,
    response: experienceSchema,
  }),
  getExperience: defineEndpoint({
    method: 'GET',
    path: '/experiences/:id',
    summary: 'Get an experience with its body',
    access: 'member',
    input: contentIdInputSchema,
    response: experienceSchema,
  }),
  updateExperience: defineEndpoint({
    method: 'PATCH',
    path: '/experiences/:id',
    summary: "Edit the member's own experience within 24 hours of posting",
    access: 'activeMember',
    input: contentIdInputSchema.concat(experienceInputSchema.partial()),
    response: experienceSchema,
  }),
  deleteExperience: defineEndpoint({
    method: 'DELETE',
    path: '/experiences/:id',
    summary: "Delete the member's own experience and erase its text",
    access: 'member',
    input: contentIdInputSchema,
  }),
  setReaction: defineEndpoint({
    method: 'POST',
    path: '/reactions',
    summary: 'Turn one reaction on or off',
    access: 'activeMember',
    isIdempotent: true,
    input: object({
      experienceId: serialIdSchema.required(),
      kind: string().oneOf(REACTION_KINDS).required(),
      on: boolean().required(),
    }),
    response: reactionStateSchema,
  }),
};
