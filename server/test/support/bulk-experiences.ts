import {
  OUTCOMES,
  PARTNER_AGE_BANDS,
  PARTNER_GENDERS,
  TROUBLE_TAGS,
} from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import type { MemberClient } from '../../dev/api-client';
import { toTextColumns } from '../../src/core/content/rows';
import type { Database } from '../../src/core/database/database';
import { toExperienceColumns } from '../../src/features/experiences/queries';
import { EXPERIENCE_INPUT } from './fixtures';

type ExperienceFields = Parameters<typeof toExperienceColumns>[0];

/** Draws from few apps and partners, so that filters and narrowings find matches. */
export const experienceFieldsArbitrary = fc.record({
  appName: fc.constantFrom('Pairs', 'with'),
  partnerGender: fc.constantFrom(...PARTNER_GENDERS.slice(0, 2)),
  partnerAgeBand: fc.constantFrom(...PARTNER_AGE_BANDS.slice(-2)),
  satisfaction: fc.integer({ min: 1, max: 5 }),
  outcome: fc.constantFrom(...OUTCOMES, null),
  troubleTags: fc.subarray([...TROUBLE_TAGS], { maxLength: 2 }),
});

/** Inserts a post without the API, whose hourly limit would refuse a large fixture. Returns its id. */
export async function insertExperience(
  db: Database,
  author: MemberClient,
  fields: Partial<ExperienceFields> = {},
) {
  const { id } = await db
    .insertInto('content')
    .values({
      kind: 'experience',
      author_id: author.user.id,
      created_at: new Date(),
      ...toTextColumns(EXPERIENCE_INPUT),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('experiences')
    .values({ id, ...toExperienceColumns({ ...EXPERIENCE_INPUT, ...fields }) })
    .execute();
  return id;
}
