import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first: it opens a page in a fraction of the full browser's time.
const COMMAND_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const pathsOnPath = PATH.split(delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...pathsOnPath, ...MACOS_PATHS]).find(
    existsSync,
  );
  if (!executablePath) {
    console.error(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
    process.exit(1);
  }
  return executablePath;
}
