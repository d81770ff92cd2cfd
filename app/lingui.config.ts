import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'ja'],
  catalogs: [
    { path: '<rootDir>/locales/{locale}', include: ['<rootDir>/src'], exclude: ['**/*.d.ts'] },
  ],
  // Without origins, moving code leaves the catalogs unchanged.
  format: formatter({ origins: false }),
  orderBy: 'message',
});
