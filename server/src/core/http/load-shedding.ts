import { ApiError } from '@atobanashi/contract/core/errors';
import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';

const MAX_EVENT_LOOP_DELAY_MS = 250;
export const MAX_REQUESTS_UNDER_PRESSURE = 200;

function createUnavailableError(message: string): ApiError {
  return new ApiError('unavailable', message, { retryAfterSeconds: 1 });
}

/** Refuses a request before any work if the server is closing or overloaded. */
export async function registerLoadShedding(app: FastifyInstance): Promise<void> {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onRequest', (_request, _reply, done) => {
    if (isClosing) done(createUnavailableError('The server is shutting down'));
    else done();
  });

  let admittedCount = 0;
  await app.register(underPressure, {
    maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
    // A slow or paused machine delays the event loop too, so only the excess requests are refused.
    pressureHandler(request, reply) {
      // A socket would count as in progress for as long as it stays open.
      if (request.ws) return;
      if (admittedCount >= MAX_REQUESTS_UNDER_PRESSURE)
        throw createUnavailableError('The server is overloaded');
      admittedCount += 1;
      reply.raw.once('close', () => (admittedCount -= 1));
    },
  });
}
