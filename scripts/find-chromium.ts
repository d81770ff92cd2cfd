import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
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
