const { readFileSync } = require('node:fs');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const buildSettings = getConfig(__dirname, { skipPlugins: true }).exp.extra;

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

// Metro's cache key includes neither the settings that Babel inlines into web bundles nor, with
// Lingui's transformer, the Babel config.
const babelConfigSource = readFileSync(require.resolve('./babel.config.js'), 'utf8');
config.cacheVersion = JSON.stringify([buildSettings, babelConfigSource]);

// EAS, Gradle, Xcode and `expo export` all bundle through Metro, so this check covers each of them.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  const isPhoneRelease = !options.dev && options.platform !== 'web';
  if (isPhoneRelease && !buildSettings.serverUrl?.startsWith('https://')) {
    throw new Error('SERVER_URL must be set to an https URL for a phone release build.');
  }
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

// In development, serve the file that `scripts/build-web.ts` copies into an exported build.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  if (request.url !== buildSettings.mapWorkerPath) return middleware(request, response, next);
  response.setHeader('Content-Type', 'text/javascript');
  response.end(readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')));
};

module.exports = config;
