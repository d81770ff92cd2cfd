import type { MemberClient } from '../../dev/api-client';
import { queryDatabase } from './test-database';

interface ServerDatabase {
  databaseUrl: string;
}

/** Hides content in the database alone, so no live event is sent. */
export async function markContentHidden({ databaseUrl }: ServerDatabase, id: string) {
  await queryDatabase(
    databaseUrl,
    "UPDATE content SET status = 'hidden', version = version + 1 WHERE id = $1",
    [id],
  );
}

export async function insertBlock(
  { databaseUrl }: ServerDatabase,
  blocker: MemberClient,
  blocked: MemberClient,
) {
  await queryDatabase(databaseUrl, 'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)', [
    blocker.user.id,
    blocked.user.id,
  ]);
}

/** Returns the body of the experience that `insertExperiences` inserts at `position`, from 1. */
export function getInsertedBody(position: number) {
  return `デートの記録（${position}回目）`;
}

/** Inserts Pairs experiences with one timestamp, past the hourly limit. Returns their ids, newest first. */
export async function insertExperiences(
  { databaseUrl }: ServerDatabase,
  author: MemberClient,
  experienceCount: number,
) {
  const bodies = Array.from({ length: experienceCount }, (_, index) => getInsertedBody(index + 1));
  const rows = await queryDatabase(
    databaseUrl,
    `WITH inserted AS (
       INSERT INTO content (kind, author_id, created_at, body, excerpt)
       SELECT 'experience', $1, now(), body, body FROM unnest($2::text[]) AS body RETURNING id
     )
     INSERT INTO experiences (id, app_name, app_group, partner_gender, partner_age_band, satisfaction)
     SELECT id, 'Pairs', 'Pairs', 'male', '25-29', 4 FROM inserted RETURNING id`,
    [author.user.id, bodies],
  );
  return rows.map((row): string => row.id).reverse();
}
