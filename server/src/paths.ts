import { fileURLToPath } from 'node:url';

// This file and its bundled copy in dist/ are at the same depth, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
