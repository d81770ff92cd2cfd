import { foldName } from '@atobanashi/contract/core/text';
import type { Spot, SpotCategory, SpotDetails } from '@atobanashi/contract/features/spots';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { toContent, type ContentRow } from '../../core/content/rows';
import { selectVisibleContent, type ContentSchema } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import type { Spots } from '../../core/database/schema.generated';
import { createNotFoundError } from '../../core/http/errors';

interface SpotRow extends ContentRow {
  name: string;
  address: string;
  category: SpotCategory;
  lat: number;
  lng: number;
  featured: boolean;
  liked: boolean;
  like_count: number;
  like_version: number;
  reply_count: number;
  reply_version: number;
}

type ContentQuery = SelectQueryBuilder<ContentSchema, 'content' | 'users', ContentRow>;
export type SpotQuery = SelectQueryBuilder<ContentSchema, 'content' | 'users' | 'spots', SpotRow>;

export function joinSpots(query: ContentQuery, viewerId: string): SpotQuery {
  return query
    .innerJoin('spots', 'spots.id', 'content.id')
    .select([sql<string>`content.title`.as('name'), 'content.body as address'])
    .select(['category', 'lat', 'lng', 'featured', 'like_count', 'like_version'])
    .select(['content.reply_count', 'content.reply_version'])
    .select(
      sql<boolean>`EXISTS (
        SELECT FROM spot_likes WHERE spot_id = spots.id AND user_id = ${viewerId}
      )`.as('liked'),
    );
}

export function selectSpots(db: Database, viewerId: string): SpotQuery {
  return joinSpots(selectVisibleContent(db, viewerId), viewerId);
}

export function toSpot(row: SpotRow): Spot {
  return Object.assign(toContent(row), {
    kind: 'spot' as const,
    name: row.name,
    address: row.address,
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    featured: row.featured,
    liked: row.liked,
    likeCount: row.like_count,
    likeVersion: row.like_version,
    replyCount: row.reply_count,
    replyVersion: row.reply_version,
  });
}

export function toSpotColumns(spot: SpotDetails): Omit<Insertable<Spots>, 'id'> {
  return { name_key: foldName(spot.name), category: spot.category, lat: spot.lat, lng: spot.lng };
}

export async function getSpot(db: Database, viewerId: string, id: string): Promise<Spot> {
  const row = await selectSpots(db, viewerId)
    .where('content.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toSpot(row);
}
