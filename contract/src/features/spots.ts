import { array, boolean, number, object, string, type InferType } from 'yup';
import { contentIdInputSchema, contentSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import {
  definePublicText,
  defineUnfilteredText,
  serialIdSchema,
  type TextLimit,
} from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';
import { defineExpectedValues } from '../core/patch';
import { foldName } from '../core/text';
import { getDistanceMeters, type Coordinates } from './geography';

export const SPOT_CATEGORIES = ['cafe', 'restaurant', 'activity', 'scenery', 'bar'] as const;
export type SpotCategory = (typeof SPOT_CATEGORIES)[number];

export const SPOT_NAME_LIMIT: TextLimit = { min: 1, max: 60 };
export const SPOT_ADDRESS_LIMIT: TextLimit = { min: 0, max: 120 };
export const SPOT_COMMENT_LIMIT: TextLimit = { min: 1, max: 300, isMultiline: true };
export const OPTIONAL_SPOT_COMMENT_LIMIT: TextLimit = { ...SPOT_COMMENT_LIMIT, min: 0 };

export const MAX_VIEWPORT_SPOTS = 100;
export const DUPLICATE_RADIUS_METERS = 30;

type NamedLocation = Coordinates & { name: string };

export function isDuplicateSpot(first: NamedLocation, second: NamedLocation): boolean {
  return (
    foldName(first.name) === foldName(second.name) &&
    getDistanceMeters(first, second) <= DUPLICATE_RADIUS_METERS
  );
}

const categorySchema = string().oneOf(SPOT_CATEGORIES);
const countSchema = number().integer().required();

const spotDetailsSchema = object({
  name: definePublicText(SPOT_NAME_LIMIT).defined(),
  category: categorySchema.required(),
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
  address: definePublicText(SPOT_ADDRESS_LIMIT),
});
export type SpotDetails = InferType<typeof spotDetailsSchema>;

export const spotInputSchema = spotDetailsSchema.shape({
  comment: definePublicText(OPTIONAL_SPOT_COMMENT_LIMIT),
});

export const spotCorrectionSchema = spotDetailsSchema.shape({ featured: boolean().required() });

export const spotCommentFormSchema = object({
  body: definePublicText(SPOT_COMMENT_LIMIT).defined(),
});

const likeFields = {
  likeCount: countSchema,
  /** Whether the viewer likes the spot. */
  liked: boolean().required(),
  /** Increases with each change to `likeCount`. */
  likeVersion: countSchema,
};
const likeStateSchema = object(likeFields);
export type SpotLikeState = InferType<typeof likeStateSchema>;

const spotSchema = contentSchema.shape({
  kind: string()
    .oneOf(['spot'] as const)
    .required(),
  name: string().required(),
  category: categorySchema.required(),
  lat: number().required(),
  lng: number().required(),
  /** Empty if none was given. */
  address: string().defined(),
  featured: boolean().required(),
  /** The number of comments. */
  replyCount: countSchema,
  replyVersion: countSchema,
  ...likeFields,
});
export type Spot = InferType<typeof spotSchema>;

const spotCommentSchema = contentSchema.shape({
  kind: string()
    .oneOf(['spotComment'] as const)
    .required(),
  spotId: serialIdSchema.required(),
  body: string().required(),
});
export type SpotComment = InferType<typeof spotCommentSchema>;

const nameQuerySchema = defineUnfilteredText(SPOT_NAME_LIMIT);

export const spotEndpoints = {
  listSpots: defineEndpoint({
    method: 'GET',
    path: '/spots',
    summary: `List up to ${MAX_VIEWPORT_SPOTS} spots in a box: featured, then most liked, then newest`,
    access: 'member',
    input: object({
      bbox: string().required().meta({ description: 'west,south,east,north in degrees' }),
      category: categorySchema,
    }),
    response: object({
      items: array(spotSchema).required(),
      /** Whether the box holds more spots than `items`. */
      truncated: boolean().required(),
    }),
  }),
  searchSpots: defineEndpoint({
    method: 'GET',
    path: '/spots/search',
    summary: 'Find up to five spots by a part of the name',
    access: 'member',
    input: object({ q: nameQuerySchema.defined() }),
    response: object({ items: array(spotSchema).required() }),
  }),
  getSpot: defineEndpoint({
    method: 'GET',
    path: '/spots/:id',
    summary: 'Get a spot',
    access: 'member',
    input: contentIdInputSchema,
    response: spotSchema,
  }),
  createSpot: defineEndpoint({
    method: 'POST',
    path: '/spots',
    summary: `Add a spot, unless one with the same name is within ${DUPLICATE_RADIUS_METERS} m`,
    access: 'activeMember',
    acceptsIdempotencyKey: true,
    input: spotInputSchema,
    response: spotSchema,
  }),
  deleteSpot: defineEndpoint({
    method: 'DELETE',
    path: '/spots/:id',
    summary: "Delete the member's own spot. It stays unattributed if others have commented on it",
    access: 'member',
    input: contentIdInputSchema,
  }),
  setSpotLike: defineEndpoint({
    method: 'PUT',
    path: '/spots/:id/like',
    summary: "Set or clear the member's like on a spot",
    access: 'activeMember',
    input: contentIdInputSchema.shape({ on: boolean().required() }),
    response: likeStateSchema,
  }),
  listSpotComments: defineEndpoint({
    method: 'GET',
    path: '/spots/:spotId/comments',
    summary: 'List the comments on a spot, newest first',
    access: 'member',
    input: pageInputSchema.shape({ spotId: serialIdSchema.required() }),
    response: definePage(spotCommentSchema),
  }),
  createSpotComment: defineEndpoint({
    method: 'POST',
    path: '/spots/:spotId/comments',
    summary: 'Comment on a spot',
    access: 'activeMember',
    acceptsIdempotencyKey: true,
    input: spotCommentFormSchema.shape({ spotId: serialIdSchema.required() }),
    response: spotCommentSchema,
  }),
  deleteSpotComment: defineEndpoint({
    method: 'DELETE',
    path: '/spot-comments/:id',
    summary: "Delete the member's own comment and erase its text",
    access: 'member',
    input: contentIdInputSchema,
  }),
  listSpotsForModeration: defineEndpoint({
    method: 'GET',
    path: '/moderation/spots',
    summary: 'List all spots, hidden ones included, newest first',
    access: 'moderator',
    input: pageInputSchema.shape({
      q: nameQuerySchema,
      only: string().oneOf(['featured', 'hidden'] as const),
    }),
    response: definePage(spotSchema),
  }),
  getSpotForModeration: defineEndpoint({
    method: 'GET',
    path: '/moderation/spots/:id',
    summary: 'Get a spot, even a hidden one',
    access: 'moderator',
    input: contentIdInputSchema,
    response: spotSchema,
  }),
  correctSpot: defineEndpoint({
    method: 'PATCH',
    path: '/moderation/spots/:id',
    summary: 'Correct or feature a spot',
    access: 'moderator',
    input: spotCorrectionSchema
      .partial()
      .concat(contentIdInputSchema)
      .shape({
        expected: defineExpectedValues({
          name: string(),
          category: string(),
          lat: number(),
          lng: number(),
          address: string(),
        }),
      }),
    response: spotSchema,
  }),
};
