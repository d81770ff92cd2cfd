import sharp from 'sharp';

/** Returns a JPEG with GPS tags and EXIF orientation 6. Upright, it is red above and blue below. */
export function createSidewaysPhoto() {
  return sharp({ create: { width: 300, height: 400, channels: 3, background: 'red' } })
    .extend({ right: 300, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 52/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns 'red' or 'blue' for the top left, top right, bottom left and bottom right of `image`. */
export async function readQuadrantColors(image: Buffer) {
  const redLevels = await sharp(image).resize(2, 2).extractChannel('red').raw().toBuffer();
  return Array.from(redLevels, (level) => (level > 127 ? 'red' : 'blue'));
}
