import type { AnyObjectSchema, InferType } from 'yup';

/**
 * Who may call an endpoint. Each level also requires the levels before it.
 * - `guest`: anyone.
 * - `account`: a valid token, with or without a profile.
 * - `member`: a profile, even if suspended.
 * - `activeMember`: a profile that is not suspended.
 * - `moderator`: the moderator role.
 */
export type Access = 'guest' | 'account' | 'member' | 'activeMember' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Fields named in `path` are path parameters. The rest form the query or the JSON body. */
  input?: AnyObjectSchema;
  /** Only fields declared here are sent. Without it or `responseType`, the response is 204. */
  response?: AnyObjectSchema;
  /** The media type of a response that is not JSON. */
  responseType?: string;
  /** Set if the request body is a file instead of JSON. */
  upload?: { mediaTypes: readonly string[]; maxBytes: number };
  acceptsIdempotencyKey?: boolean;
  /** Marks a POST that is safe to repeat without a key. Every other method must be. */
  isIdempotent?: boolean;
}

export type InputOf<E extends Endpoint> = E extends { input: AnyObjectSchema }
  ? InferType<E['input']>
  : Record<string, never>;

export type ResponseOf<E extends Endpoint> = E extends { response: AnyObjectSchema }
  ? InferType<E['response']>
  : undefined;

/** Checks the shape of `endpoint` and keeps its literal types. */
export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function hasJsonBody(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && endpoint.method !== 'DELETE' && !endpoint.upload;
}

export function getPathParameterNames(endpoint: Endpoint): string[] {
  return endpoint.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}

interface EncodedRequest {
  /** The path and the query string. */
  url: string;
  body?: Record<string, unknown>;
}

/** Distributes `input` over the path, the query string and the body of `endpoint`. */
export function encodeRequest(endpoint: Endpoint, input: Record<string, unknown>): EncodedRequest {
  const parameterNames = getPathParameterNames(endpoint);
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const entries = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !parameterNames.includes(name),
  );
  if (hasJsonBody(endpoint)) return { url: path, body: Object.fromEntries(entries) };
  const query = entries.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length === 0 ? path : `${path}?${query.join('&')}` };
}
