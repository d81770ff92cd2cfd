import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { AVATAR_SIZE } from '@atobanashi/contract/features/profiles';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { ApiClient } from '../dev/api-client';
import { createMember } from './support/fixtures';
import { createSidewaysPhoto, readQuadrantColors } from './support/images';
import { runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const photo = await createSidewaysPhoto();

function sendUpload(member: ApiClient, image: Buffer | string, contentType = 'image/jpeg') {
  const body = new Uint8Array(Buffer.from(image));
  return member.fetchPath('/me/avatar', {
    method: 'PUT',
    headers: { 'content-type': contentType },
    body,
  });
}

/** Returns the absolute URL of the stored avatar. */
async function uploadAvatar(member: ApiClient, image = photo, contentType?: string) {
  const { avatarUrl } = await (await sendUpload(member, image, contentType)).json();
  return server.url + avatarUrl;
}

async function downloadImage(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('turns a JPEG with orientation 6 upright', async () => {
  const avatar = await downloadImage(await uploadAvatar(await createMember(server)));

  expect(await readQuadrantColors(avatar)).toEqual(['red', 'red', 'blue', 'blue']);
});

test('removes the GPS tags and all other metadata', async () => {
  const avatar = await downloadImage(await uploadAvatar(await createMember(server)));

  const { exif, xmp, iptc, icc } = await sharp(avatar).metadata();

  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect({ exif, xmp, iptc, icc }).toEqual({});
});

test.each(['jpeg', 'png', 'webp'] as const)('re-encodes %s as a square WebP', async (format) => {
  const image = await sharp(photo).toFormat(format).toBuffer();

  const avatar = await downloadImage(
    await uploadAvatar(await createMember(server), image, `image/${format}`),
  );

  expect(await sharp(avatar).metadata()).toMatchObject({
    format: 'webp',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
  });
});

test.each([
  ['an empty body', '', 'image/jpeg'],
  ['text', 'not an image', 'image/jpeg'],
  ['a truncated JPEG', photo.subarray(0, 200), 'image/jpeg'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'image/png'],
  ['a JSON string', '"photo.jpg"', 'application/json'],
])('refuses %s and keeps the previous avatar', async (_name, body, contentType) => {
  const member = await createMember(server);
  const previousUrl = await uploadAvatar(member);

  const response = await sendUpload(member, body, contentType);

  expect(await response.json()).toMatchObject({ code: 'invalid' });
  expect((await fetch(previousUrl)).status).toBe(200);
});

test('refuses a small file that has too many pixels', async () => {
  const image = await sharp({
    create: { width: 8000, height: 6400, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

  expect((await sendUpload(await createMember(server), image, 'image/png')).status).toBe(400);
});

test('stops serving a replaced avatar', async () => {
  const member = await createMember(server);
  const previousUrl = await uploadAvatar(member);

  await uploadAvatar(member);

  expect((await fetch(previousUrl)).status).toBe(404);
});

test('stops serving a removed avatar', async () => {
  const member = await createMember(server);
  const url = await uploadAvatar(member);

  expect((await member.callApi(api.deleteAvatar)).avatarUrl).toBeNull();
  expect((await fetch(url)).status).toBe(404);
});

test('keeps one image after concurrent uploads', async () => {
  const member = await createMember(server);

  await runConcurrently(6, () => uploadAvatar(member));

  expect(await server.db.selectFrom('avatars').select('id').execute()).toHaveLength(1);
});

test('refuses the 21st upload in an hour', async () => {
  const member = await createMember(server);
  await runConcurrently(20, () => uploadAvatar(member));

  expect((await sendUpload(member, photo)).status).toBe(429);
});

test('removals count against the edit limit', async () => {
  const member = await createMember(server);
  await runConcurrently(120, () => member.sendRequest(api.deleteAvatar, {}));

  expect((await member.sendRequest(api.deleteAvatar, {})).status).toBe(429);
});
