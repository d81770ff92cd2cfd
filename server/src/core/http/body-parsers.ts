import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../clock';
import type { Viewer } from '../sessions';
import { createThrottle } from '../throttle';

const MAX_UNCOUNTED_BYTES = 2 * 1024;
const MAX_BYTES_PER_MINUTE = 2 * 1024 * 1024;

export function registerBodyParsers(app: FastifyInstance): void {
  // Prototype keys are ignored like any other undeclared field.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  // Validating text takes CPU in proportion to its length, and precedes each route's own limit.
  const byteThrottle = createThrottle({ maxCount: MAX_BYTES_PER_MINUTE, windowMs: MINUTE_MS });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const byteCount = Buffer.byteLength(body);
      // Many clients send this content type on requests that have no body.
      if (byteCount === 0) return done(null, undefined);
      if (byteCount <= MAX_UNCOUNTED_BYTES) return parseJson(request, body, done);
      const sender = request.getDecorator<Viewer | null>('viewer')?.id ?? request.ip;
      byteThrottle.consumePoint(sender, byteCount).then(() => parseJson(request, body, done), done);
    },
  );
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}
