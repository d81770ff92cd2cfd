import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedImage } from '../platform';

const JPEG_QUALITY = 0.9;

/** Uses the system's photo picker, which needs no permission. Rejects an undecodable file. */
export async function pickSquareImage(size: number): Promise<PickedImage | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = result.assets?.[0];
  if (!asset) return null;

  // The picker may report a size of 0, so the decoded image is measured instead.
  const context = ImageManipulator.manipulate(asset.uri);
  const original = await context.renderAsync();
  const cropSize = Math.min(original.width, original.height);
  const outputSize = Math.min(cropSize, size);
  const square = await context
    .crop({
      originX: Math.floor((original.width - cropSize) / 2),
      originY: Math.floor((original.height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();
  const { uri, base64 } = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });

  // A decoded photo holds tens of megabytes of native memory until it is released.
  for (const sharedObject of [context, original, square]) sharedObject.release();
  if (!base64) throw new Error('ImageManipulator returned no base64 data.');
  return { uri, jpegBytes: decodeBase64(base64) };
}

function decodeBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}
