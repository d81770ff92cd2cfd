// Renders every icon and splash image from assets/brand-mark.svg. The results are committed.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const PAPER = '#FBF7F1';
const CORAL = '#ED634E';
const CORAL_ON_DARK = '#FF8F7A';
const WHITE = '#FFFFFF';

interface Icon {
  file: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  scale: number;
  color: string;
  /** Transparent if omitted. */
  background?: string;
}

const APP_ICON = { scale: 0.66, color: PAPER, background: CORAL };

const ICONS: Icon[] = [
  { file: 'assets/icon.png', size: 1024, ...APP_ICON },
  // An Android launcher may mask everything outside the central circle of 66 in 108 dp.
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.44, color: PAPER },
  { file: 'assets/notification-icon.png', size: 96, scale: 0.92, color: WHITE },
  // Android masks a splash image to a circle too.
  { file: 'assets/splash-light.png', size: 1024, scale: 0.7, color: CORAL },
  { file: 'assets/splash-dark.png', size: 1024, scale: 0.7, color: CORAL_ON_DARK },
  { file: 'assets/favicon.png', size: 96, scale: 1, color: CORAL },
  { file: 'public/icons/apple-touch-icon.png', size: 180, ...APP_ICON },
  { file: 'public/icons/icon-192.png', size: 192, ...APP_ICON },
  { file: 'public/icons/icon-512.png', size: 512, ...APP_ICON },
  { file: 'public/icons/maskable-512.png', size: 512, ...APP_ICON, scale: 0.56 },
];

async function renderIcon({ file, size, scale, color, background }: Icon): Promise<void> {
  const svg = await readFile('assets/brand-mark.svg', 'utf8');
  const mark = await sharp(Buffer.from(svg.replace('currentColor', color)))
    .resize(Math.round(size * scale))
    .toBuffer();
  const image = sharp({
    create: { width: size, height: size, channels: 4, background: background ?? 'transparent' },
  }).composite([{ input: mark }]);
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(file);
}

void Promise.all(ICONS.map(renderIcon));
