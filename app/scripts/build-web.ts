// Builds the browser app into dist/.
import { copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';
import { MAP_WORKER_PATH } from '../app.config';
import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|mjs|svg|webmanifest)$/;
const SCRIPT_FILE = /\.m?js$/;
/** The chunk that the app loads after its first screen, so that Talk works offline. */
const PRELOADED_CHUNK = /^DeckScreen-/;

async function listOutputFiles(): Promise<string[]> {
  const entries = await readdir(OUTPUT_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

async function copyMapWorker(): Promise<void> {
  const destination = path.join(OUTPUT_DIRECTORY, MAP_WORKER_PATH);
  await mkdir(path.dirname(destination), { recursive: true });
  await copyFile(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), destination);
}

async function createPrecacheEntry(file: string): Promise<PrecacheEntry> {
  const url = `/${path.relative(OUTPUT_DIRECTORY, file).replaceAll(path.sep, '/')}`;
  // A versioned URL needs no revision, which lets Workbox reuse the browser's HTTP cache.
  if (url.startsWith('/_expo/static/') || url.startsWith('/assets/'))
    return { url, revision: null };
  const content = await readFile(file);
  return { url, revision: createHash('sha256').update(content).digest('hex') };
}

/** Leaves out the on-demand scripts. Once used, they are in the browser's HTTP cache. */
async function listPrecachedFiles(): Promise<string[]> {
  const html = await readFile(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  return (await listOutputFiles()).filter((file) => {
    const name = path.basename(file);
    return !SCRIPT_FILE.test(name) || html.includes(name) || PRELOADED_CHUNK.test(name);
  });
}

async function buildServiceWorker(): Promise<void> {
  const files = await listPrecachedFiles();
  const precacheEntries = await Promise.all(files.map(createPrecacheEntry));
  await build({
    entryPoints: ['src/entry/service-worker.ts'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(precacheEntries) },
  });
}

async function compressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${file}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

async function buildWeb(): Promise<void> {
  console.log(runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]));
  // This file describes over-the-air updates, which the app does not use.
  await rm(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  await copyMapWorker();
  await buildServiceWorker();
  const files = await listOutputFiles();
  await Promise.all(files.filter((file) => COMPRESSIBLE_FILE.test(file)).map(compressFile));
}

void buildWeb();
