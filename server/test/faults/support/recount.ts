import { REACTION_KINDS } from '@atobanashi/contract/features/experiences';
import { queryDatabase } from '../../support/test-database';

const COUNTER_QUERIES = [
  `SELECT 'reply_count', id, reply_count,
     (SELECT count(*) FROM content AS child WHERE child.parent_id = content.id AND child.status = 'visible')
   FROM content`,
  `SELECT 'spots.like_count', id, like_count, (SELECT count(*) FROM spot_likes WHERE spot_id = spots.id)
   FROM spots`,
  ...REACTION_KINDS.map(
    (kind) =>
      `SELECT '${kind}_count', id, ${kind}_count,
         (SELECT count(*) FROM reactions WHERE experience_id = experiences.id AND kind = '${kind}')
       FROM experiences`,
  ),
];

/** Returns every stored counter that differs from a recount of its rows. */
export function findCounterMismatches(databaseUrl: string) {
  return queryDatabase(
    databaseUrl,
    `SELECT * FROM (${COUNTER_QUERIES.join(' UNION ALL ')}) AS counters (name, id, stored, recounted)
     WHERE stored <> recounted`,
  );
}
