const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = 'mobx|ofetch|destr|ufo|lucide-react-native|@maplibre|@formatjs';

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/phone/support/environment.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/support/setup.ts',
    ],
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.po$': '<rootDir>/test/phone/support/catalog-transformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 180_000,
};
