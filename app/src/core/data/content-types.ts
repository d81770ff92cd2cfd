import { experienceEndpoints, type Experience } from '@atobanashi/contract/features/experiences';
import { questionEndpoints, type Question } from '@atobanashi/contract/features/questions';
import type { Reply } from '@atobanashi/contract/features/replies';
import { spotEndpoints, type Spot, type SpotComment } from '@atobanashi/contract/features/spots';

/** Every kind of content that the entity store holds. */
export type AnyContent = Experience | Question | Reply | Spot | SpotComment;

export type ContentOfKind<Kind extends AnyContent['kind']> = Extract<AnyContent, { kind: Kind }>;

/** The endpoint that returns one post in full. Replies and comments are refetched with their thread. */
export const POST_ENDPOINTS = {
  experience: experienceEndpoints.getExperience,
  question: questionEndpoints.getQuestion,
  spot: spotEndpoints.getSpot,
};

export type PostKind = keyof typeof POST_ENDPOINTS;

export function isPostKind(kind: string): kind is PostKind {
  return kind in POST_ENDPOINTS;
}
