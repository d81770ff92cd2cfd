import { createHash } from 'node:crypto';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { Database } from '../database/database';
import type { Viewer } from '../sessions';

/** The parts of a route call that identify a create request. */
export interface CreateRequest {
  viewer: Viewer;
  input: object;
  idempotencyKey: string | undefined;
}

function hashInput(input: object): Buffer {
  return createHash('sha256').update(JSON.stringify(input)).digest();
}

export function toIdempotencyColumns({ idempotencyKey, input }: CreateRequest): {
  idempotency_key: string | null;
  request_hash: Buffer | null;
} {
  if (idempotencyKey === undefined) return { idempotency_key: null, request_hash: null };
  return { idempotency_key: idempotencyKey, request_hash: hashInput(input) };
}

/** Returns the id that an identical earlier request created. Throws if its key had other input. */
export async function findIdempotentContentId(
  db: Database,
  { viewer, input, idempotencyKey }: CreateRequest,
): Promise<string | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const earlier = await db
    .selectFrom('content')
    .select(['id', 'status', 'request_hash'])
    .where('author_id', '=', viewer.id)
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  if (earlier && !earlier.request_hash?.equals(hashInput(input))) {
    throw new ApiError('already_sent', 'This Idempotency-Key was already used with other content', {
      contentId: earlier.status === 'deleted' ? undefined : earlier.id,
    });
  }
  return earlier?.id;
}
