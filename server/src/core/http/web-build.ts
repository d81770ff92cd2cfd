import { relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { WEB_BUILD_DIRECTORY } from '../../paths';
import type { Config } from '../config';
import { getMapSources } from './map-sources';

// Files in these directories have a content hash in their names.
const IMMUTABLE_PATH_PATTERN = /^(_expo[\\/]static|assets)[\\/]/;

export async function registerSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  const mapSources = getMapSources(config);
  // Not @fastify/helmet, which parses these options again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        connectSrc: ["'self'", 'blob:', 'data:', ...mapSources],
        workerSrc: ["'self'", 'blob:'],
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}

/** Serves the browser build. Its pages are at `/` and under `/app/`, clear of the API's paths. */
export async function registerWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_BUILD_DIRECTORY,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, filePath) {
      const isImmutable = IMMUTABLE_PATH_PATTERN.test(relative(WEB_BUILD_DIRECTORY, filePath));
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const path of ['/app', '/app/*']) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}
