import { foldName } from '@atobanashi/contract/core/text';
import type {
  Experience,
  ExperienceInput,
  Outcome,
  PartnerAgeBand,
  PartnerGender,
  TroubleTag,
} from '@atobanashi/contract/features/experiences';
import { getAppGroup, OTHER_APPS } from '@atobanashi/contract/features/matching-apps';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { POST_COLUMNS, toPost, type PostRow } from '../../core/content/rows';
import { selectVisibleContent, type ContentSchema } from '../../core/content/visibility';
import type { Operand } from '../../core/database/compiled-query';
import type { Database } from '../../core/database/database';
import type { Experiences } from '../../core/database/schema.generated';
import { createNotFoundError } from '../../core/http/errors';
import {
  REACTION_COLUMNS,
  selectMyReactions,
  toReactionState,
  type ReactionRow,
} from './reactions';

export interface ExperienceRow extends PostRow, ReactionRow {
  app_name: string;
  partner_gender: PartnerGender;
  partner_age_band: PartnerAgeBand;
  satisfaction: number;
  outcome: Outcome | null;
  trouble_tags: TroubleTag[];
}

export type ExperienceQuery<Row = ExperienceRow> = SelectQueryBuilder<
  ContentSchema,
  'content' | 'users' | 'experiences',
  Row
>;

// The driver parses JSON faster than an array.
const TROUBLE_TAGS_COLUMN = sql<TroubleTag[]>`to_json(trouble_tags)`.as('trouble_tags');

export function selectExperiences(db: Database, viewerId: Operand<string>): ExperienceQuery {
  return selectVisibleContent(db, viewerId)
    .innerJoin('experiences', 'experiences.id', 'content.id')
    .select([...POST_COLUMNS, ...REACTION_COLUMNS, selectMyReactions(viewerId)])
    .select(['app_name', 'partner_gender', 'partner_age_band', 'satisfaction'])
    .select(['experiences.outcome', TROUBLE_TAGS_COLUMN]);
}

export function toExperience(row: ExperienceRow): Experience {
  return Object.assign(toPost(row), toReactionState(row), {
    kind: 'experience' as const,
    appName: row.app_name,
    partnerGender: row.partner_gender,
    partnerAgeBand: row.partner_age_band,
    satisfaction: row.satisfaction,
    outcome: row.outcome,
    troubleTags: row.trouble_tags,
  });
}

export async function getExperience(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Experience> {
  const row = await selectExperiences(db, viewerId)
    .select('content.body')
    .where('content.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toExperience(row);
}

export function toExperienceColumns(
  input: Omit<ExperienceInput, 'body'>,
): Omit<Insertable<Experiences>, 'id'> {
  const appGroup = getAppGroup(input.appName);
  return {
    app_name: input.appName,
    app_group: appGroup,
    other_app_key: appGroup === OTHER_APPS ? foldName(input.appName) : null,
    partner_gender: input.partnerGender,
    partner_age_band: input.partnerAgeBand,
    satisfaction: input.satisfaction,
    outcome: input.outcome ?? null,
    trouble_tags: input.troubleTags ?? [],
  };
}
