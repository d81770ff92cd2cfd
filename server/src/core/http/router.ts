import type { Endpoint, InputOf, ResponseOf } from '@atobanashi/contract/core/endpoint';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { SharedThrottles } from '../content/throttles';
import type { CircuitBreaker } from '../database/circuit-breaker';
import type { Services } from '../services';
import type { Sessions, Viewer } from '../sessions';
import { assertAccess } from './access';
import { createInputParser } from './input';
import { createRouteSchema } from './route-schema';

const BEARER_PREFIX_PATTERN = /^Bearer /i;
const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

interface RouteCall<E extends Endpoint> {
  input: InputOf<E>;
  viewer: E['access'] extends 'guest' ? null : Viewer;
  idempotencyKey: string | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

type RouteResult<E extends Endpoint> = E extends { response: object }
  ? Promise<ResponseOf<E>>
  : E extends { responseType: string }
    ? Promise<Buffer | string>
    : Promise<void>;

type AddRoute = <E extends Endpoint>(
  endpoint: E,
  handler: (call: RouteCall<E>) => RouteResult<E>,
) => void;

/** The argument of each feature's `register…Routes` function. */
export interface RouteContext extends Services {
  addRoute: AddRoute;
  sessions: Sessions;
  throttles: SharedThrottles;
}

function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString() || undefined;
  if (key !== undefined && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'invalid',
      `Idempotency-Key exceeds ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
    );
  }
  return key;
}

/** Returns the one way to add an API route, which applies the endpoint's access level and schemas. */
export function createRouter(
  app: FastifyInstance,
  sessions: Sessions,
  circuitBreaker: CircuitBreaker,
  endpoints: Record<string, Endpoint>,
): AddRoute {
  app.decorateRequest('viewer', null);
  // Request schemas only document the API. `createInputParser` validates.
  app.setValidatorCompiler(() => () => true);

  return (endpoint, handler) => {
    const { method, path, access } = endpoint;
    const operationId = Object.keys(endpoints).find((name) => endpoints[name] === endpoint);
    if (!operationId) throw new Error(`${method} ${path} is missing from allEndpoints`);
    const parseInput = createInputParser(endpoint);

    app.route({
      method,
      url: path,
      schema: createRouteSchema(operationId, endpoint),
      bodyLimit: endpoint.upload?.maxBytes,
      // Runs before the body is read, so that a refused caller cannot make the server buffer one.
      async onRequest(request) {
        if (access === 'guest') return;
        const token = (request.headers.authorization ?? '').replace(BEARER_PREFIX_PATTERN, '');
        const claims = sessions.verifyToken(token);
        const viewer = await circuitBreaker.runOperation(() => sessions.loadViewer(claims));
        assertAccess(viewer, access);
        request.setDecorator('viewer', viewer);
      },
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const call: RouteCall<typeof endpoint> = {
          input: parseInput(request) as InputOf<typeof endpoint>,
          viewer: request.getDecorator('viewer'),
          idempotencyKey: readIdempotencyKey(request),
          request,
          reply,
        };
        const result = await circuitBreaker.runOperation<unknown>(() => handler(call));
        if (endpoint.response) return result;
        if (endpoint.responseType) return reply.type(endpoint.responseType).send(result);
        return reply.code(204).send();
      },
    });
  };
}
