import { array, boolean, number, object, string, type InferType } from 'yup';
import { contentIdInputSchema, postSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import {
  definePublicText,
  defineUnfilteredText,
  serialIdSchema,
  type TextLimit,
} from '../core/fields';
import { MBTI_TYPES, type Mbti } from '../core/mbti';
import { definePage, pageInputSchema } from '../core/paging';
import { getAppGroup, normalizeAppName } from './matching-apps';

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

export const OUTCOMES = ['meetingAgain', 'couple', 'ended', 'undecided'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const TROUBLE_TAGS = ['noShow', 'unlikePhotos', 'scam', 'onlySex', 'attached'] as const;
export type TroubleTag = (typeof TROUBLE_TAGS)[number];

/** As the value of an `outcome` filter, selects `meetingAgain` and `couple`. */
export const MET_AGAIN = 'metAgain';
/** As the value of a `troubleTag` filter, selects posts with at least one tag. */
export const ANY_TROUBLE = 'any';

export const REACTION_KINDS = ['like', 'laugh', 'empathy', 'cheer'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];
export type ReactionCounts = Record<ReactionKind, number>;

export const APP_NAME_LIMIT: TextLimit = { min: 1, max: 30 };
export const EXPERIENCE_BODY_LIMIT: TextLimit = { min: 10, max: 2000, isMultiline: true };

const outcomeSchema = string().oneOf(OUTCOMES).nullable();
const troubleTagsSchema = array(string().oneOf(TROUBLE_TAGS).required());

/** Removes duplicates and sorts as in `TROUBLE_TAGS`. Unknown tags remain, to fail validation. */
function normalizeTroubleTags(tags: unknown): unknown {
  if (!Array.isArray(tags)) return tags;
  return [...new Set<TroubleTag>(tags)].sort(
    (first, second) => TROUBLE_TAGS.indexOf(first) - TROUBLE_TAGS.indexOf(second),
  );
}

export const experienceInputSchema = object({
  appName: definePublicText(APP_NAME_LIMIT).transform(normalizeAppName).defined(),
  partnerGender: string().oneOf(PARTNER_GENDERS).required(),
  partnerAgeBand: string().oneOf(PARTNER_AGE_BANDS).required(),
  satisfaction: number().integer().oneOf(SATISFACTION_LEVELS).required(),
  body: definePublicText(EXPERIENCE_BODY_LIMIT).defined(),
  outcome: outcomeSchema,
  troubleTags: troubleTagsSchema.transform(normalizeTroubleTags),
});
export type ExperienceInput = InferType<typeof experienceInputSchema>;

export const partnerFiltersSchema = object({
  partnerGender: string().oneOf(PARTNER_GENDERS),
  partnerAgeBand: string().oneOf(PARTNER_AGE_BANDS),
});
export type PartnerFilters = InferType<typeof partnerFiltersSchema>;

const feedFiltersSchema = partnerFiltersSchema.shape({
  appName: defineUnfilteredText(APP_NAME_LIMIT).transform(normalizeAppName),
  satisfaction: number().integer().oneOf(SATISFACTION_LEVELS),
  outcome: string().oneOf([...OUTCOMES, MET_AGAIN] as const),
  troubleTag: string().oneOf([...TROUBLE_TAGS, ANY_TROUBLE] as const),
  authorMbti: string().oneOf(MBTI_TYPES),
});
export type FeedFilters = InferType<typeof feedFiltersSchema>;

export function hasActiveFilter(filters: FeedFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** What a live event tells of a new experience. */
export interface FeedFilterFields {
  /** A result of `getAppGroup`, because any other name is a member's text. */
  appName: string;
  satisfaction: number;
  partnerGender: PartnerGender;
  partnerAgeBand: PartnerAgeBand;
  outcome: Outcome | null;
  troubleTags: TroubleTag[];
  authorMbti: Mbti | null;
}

export function toFeedFilterFields(experience: Experience): FeedFilterFields {
  return {
    appName: getAppGroup(experience.appName),
    satisfaction: experience.satisfaction,
    partnerGender: experience.partnerGender,
    partnerAgeBand: experience.partnerAgeBand,
    outcome: experience.outcome,
    troubleTags: experience.troubleTags,
    authorMbti: experience.author?.mbti ?? null,
  };
}

export function hasMetAgain(outcome: Outcome | null): boolean {
  return outcome === 'meetingAgain' || outcome === 'couple';
}

function matchesFeedFilter(
  fields: FeedFilterFields,
  name: keyof FeedFilters,
  value: string | number | undefined,
): boolean {
  if (value === undefined) return true;
  if (name === 'troubleTag')
    return fields.troubleTags.some((tag) => value === ANY_TROUBLE || value === tag);
  if (name === 'outcome' && value === MET_AGAIN) return hasMetAgain(fields.outcome);
  return fields[name] === value;
}

export function matchesFeedFilters(fields: FeedFilterFields, filters: FeedFilters): boolean {
  const filterNames = Object.keys(filters) as (keyof FeedFilters)[];
  return filterNames.every((name) => matchesFeedFilter(fields, name, filters[name]));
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
  outcome: outcomeSchema.defined(),
  troubleTags: troubleTagsSchema.required(),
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
