import { ApiError } from '@atobanashi/contract/core/errors';
import { AVATAR_SIZE } from '@atobanashi/contract/features/profiles';
import sharp from 'sharp';
import type { Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';

const MAX_INPUT_PIXELS = 50_000_000;

// libvips picks a decoder by content, whatever the Content-Type says. Only these three may run.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No upload is decoded twice, so the cache would only hold memory.
sharp.cache(false);

/** Returns `upload` as an upright square WebP image without metadata. */
export async function encodeAvatar(upload: unknown): Promise<Buffer> {
  // sharp would read a string as a file path.
  if (!Buffer.isBuffer(upload)) throw new ApiError('invalid', 'Content-Type must be an image type');
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(AVATAR_SIZE, AVATAR_SIZE)
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid',
      `The body must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

/** Stores `image` under a new id, or no avatar for null, and deletes the previous image. */
export async function replaceAvatar(
  { db }: Transaction,
  userId: string,
  image: Buffer | null,
): Promise<void> {
  const previous = await db
    .selectFrom('users')
    .select('avatar_id')
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  const avatar =
    image &&
    (await db.insertInto('avatars').values({ image }).returning('id').executeTakeFirstOrThrow());
  await db
    .updateTable('users')
    .set((eb) => ({ avatar_id: avatar?.id ?? null, version: eb('version', '+', 1) }))
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('avatars').where('id', '=', previous.avatar_id).execute();
}
