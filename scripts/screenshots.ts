// Usage: npm run screenshots [-- --all [PATTERN]]
// Writes the README's images to docs/screenshots/. With --all, writes every scene and state in every
// variant to screenshots/ instead, or only those whose name (such as ja-320-dark/home)
// matches PATTERN.
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { openScene, setTheme, waitUntilLoaded } from '../e2e/scenes/open-scene';
import { createSceneData, type SceneData } from '../e2e/scenes/scene-data';
import { getScene, SCENES, type Scene, type Scenes } from '../e2e/scenes/scenes';
import { STATE_SCENES } from '../e2e/scenes/state-scenes';
import { AppDriver } from '../e2e/support/app-driver';
import { isolateNetwork } from '../e2e/support/network';
import { createTranslate } from '../e2e/support/translate';
import { startProductionStack } from '../server/test/support/server-process';
import { findChromium } from './find-chromium';

const ALL_SCENES: Scenes = {
  ...SCENES,
  ...Object.fromEntries(
    Object.entries(STATE_SCENES).map(([name, scene]) => [`states/${name}`, scene]),
  ),
};

const PHONE = { width: 390, height: 844 };
const LOCALES = ['ja', 'en'];
const THEMES = ['light', 'dark'] as const;
// Large text comes last, because it cannot be undone without a reload.
const LAYOUTS = [
  { name: '390', viewport: PHONE },
  { name: '320', viewport: { width: 320, height: 568 } },
  { name: 'desktop', viewport: { width: 1280, height: 800 } },
  { name: 'large-text', viewport: PHONE, hasLargeText: true },
];

const STRIPS = [
  {
    file: 'overview.webp',
    theme: 'light',
    background: '#F7DDD3',
    sceneNames: ['home', 'compare', 'question', 'map', 'deck'],
  },
  {
    file: 'overview-dark.webp',
    theme: 'dark',
    background: '#3F302B',
    sceneNames: ['welcome', 'experience', 'experience-edit', 'map', 'talk'],
  },
] as const;
const STRIP_PIXEL_RATIO = 2;
const STRIP_GAP = 56;
const STRIP_OUTPUT_WIDTH = 2000;

const { values: options, positionals } = parseArgs({
  options: { all: { type: 'boolean' } },
  allowPositionals: true,
});
const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });

async function createSceneApp(data: SceneData, scene: Scene, locale: string): Promise<AppDriver> {
  const context = await browser.newContext({
    locale,
    viewport: PHONE,
    deviceScaleFactor: options.all ? 1 : STRIP_PIXEL_RATIO,
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  await isolateNetwork(context);
  const app = new AppDriver(
    await context.newPage(),
    data.server.url,
    await createTranslate(locale),
  );
  await openScene(app, scene, data);
  return app;
}

/** Imitates a phone's 200% text size, which a browser does not apply to sizes in pixels. */
async function enlargeText(page: Page): Promise<void> {
  const texts = page.locator(
    ':is(main, [role=dialog]) :is([dir=auto], input, textarea):not([aria-hidden=true] *)',
  );
  await texts.evaluateAll((elements) => {
    for (const element of elements) {
      // The limit that `Screen` sets on its title.
      const scale = element.matches('main h1') ? 1.4 : 2;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
  // The public pages are sized in rem.
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
}

async function captureImage(page: Page, path?: string): Promise<Buffer> {
  // The map draws in a worker, and the page gives no sign of when it is done.
  if (await page.locator('canvas').first().isVisible()) await page.waitForTimeout(2000);
  return page.screenshot({ path });
}

async function writeVariants(data: SceneData, sceneName: string, locale: string): Promise<void> {
  const pattern = new RegExp(positionals[0] ?? '');
  const scene = getScene(sceneName, ALL_SCENES);
  let app: AppDriver | undefined;
  for (const { name, viewport, hasLargeText } of LAYOUTS) {
    const getImageName = (theme: string): string => `${locale}-${name}-${theme}/${sceneName}`;
    const themes = THEMES.filter((theme) => pattern.test(getImageName(theme)));
    if (themes.length === 0) continue;
    app ??= await createSceneApp(data, scene, locale);
    await app.page.setViewportSize(viewport);
    if (hasLargeText) await enlargeText(app.page);
    for (const theme of themes) {
      await setTheme(app, theme);
      // A resize makes the map request another area.
      await waitUntilLoaded(app, scene);
      await captureImage(app.page, `screenshots/${getImageName(theme)}.png`);
    }
  }
  await app?.page.context().close();
}

async function writeMatrix(data: SceneData): Promise<void> {
  const queue = Object.keys(ALL_SCENES).flatMap((sceneName) =>
    LOCALES.map((locale) => ({ sceneName, locale })),
  );

  async function runWorker(): Promise<void> {
    for (let job = queue.shift(); job; job = queue.shift()) {
      try {
        await writeVariants(data, job.sceneName, job.locale);
      } catch (error) {
        console.error(
          `Scene "${job.sceneName}" failed in locale "${job.locale}": ${String(error)}`,
        );
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
}

/** Writes the scenes side by side, with rounded corners. */
async function writeStrip(
  data: SceneData,
  { file, theme, background, sceneNames }: (typeof STRIPS)[number],
): Promise<void> {
  const width = PHONE.width * STRIP_PIXEL_RATIO;
  const height = PHONE.height * STRIP_PIXEL_RATIO;
  const layers = [];
  for (const [index, sceneName] of sceneNames.entries()) {
    const app = await createSceneApp(data, getScene(sceneName), 'ja');
    await setTheme(app, theme);
    await app.page.addStyleTag({
      content: `html { background: ${background} } #root { clip-path: inset(0 round 26px) }`,
    });
    const input = await captureImage(app.page);
    layers.push({ input, left: STRIP_GAP + index * (width + STRIP_GAP), top: STRIP_GAP });
    await app.page.context().close();
  }
  const strip = await sharp({
    create: {
      width: STRIP_GAP + layers.length * (width + STRIP_GAP),
      height: height + 2 * STRIP_GAP,
      channels: 3,
      background,
    },
  })
    .composite(layers)
    .png()
    .toBuffer();
  await mkdir('docs/screenshots', { recursive: true });
  await sharp(strip)
    .resize(STRIP_OUTPUT_WIDTH)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(`docs/screenshots/${file}`);
}

const stack = await startProductionStack();
try {
  const data = await createSceneData(stack);
  if (options.all) await writeMatrix(data);
  else for (const strip of STRIPS) await writeStrip(data, strip);
} finally {
  await browser.close();
  await stack.stopStack();
}
