import { randomBytes } from 'node:crypto';
import {
  encodeRequest,
  type Endpoint,
  type InputOf,
  type ResponseOf,
} from '@atobanashi/contract/core/endpoint';
import { ApiError, type ErrorBody } from '@atobanashi/contract/core/errors';
import { allEndpoints } from '@atobanashi/contract/endpoints';
import type { ProfileInput, User } from '@atobanashi/contract/features/profiles';
import type { Mail } from '../src/core/mail/mailer';
import { findLatestCode } from './mailers';

type RequestHeaders = Record<string, string>;

/** Returns a random address in the IPv6 documentation range, for an X-Forwarded-For header. */
function createClientAddress(): string {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Calls a running server over HTTP as one client, for sample data and tests. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
    readonly clientAddress = createClientAddress(),
  ) {}

  /** Sends `input` unchecked and returns the raw response. */
  sendRequest(
    endpoint: Endpoint,
    input: Record<string, unknown> = {},
    headers: RequestHeaders = {},
  ): Promise<Response> {
    const { url, body } = encodeRequest(endpoint, input);
    return this.fetchPath(url, {
      method: endpoint.method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
    });
  }

  fetchPath(
    path: string,
    init: Omit<RequestInit, 'headers'> & { headers?: RequestHeaders } = {},
  ): Promise<Response> {
    const authorization = this.token && { authorization: `Bearer ${this.token}` };
    const headers = { 'x-forwarded-for': this.clientAddress, ...authorization, ...init.headers };
    return fetch(this.serverUrl + path, { ...init, headers });
  }

  /** Returns the response body, or rejects with an `ApiError`. */
  async callApi<E extends Endpoint>(
    endpoint: E,
    input?: InputOf<E>,
    headers?: RequestHeaders,
  ): Promise<ResponseOf<E>> {
    const response = await this.sendRequest(endpoint, input, headers);
    const body: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return body as ResponseOf<E>;
    const { code, message, fields } = body as ErrorBody;
    throw new ApiError(code, message, {
      fields,
      retryAfterSeconds: Number(response.headers.get('retry-after')),
    });
  }
}

export type MemberClient = ApiClient & { token: string; email: string; user: User };

/** A running server and the mail that it has sent. */
export interface ReachableServer {
  url: string;
  mails: Mail[];
}

/** Signs in through the real endpoints. `user` is null if the account has no profile. */
export async function signIn(
  server: ReachableServer,
  email: string,
): Promise<ApiClient & { token: string; email: string; user: User | null }> {
  const guest = new ApiClient(server.url);
  await guest.callApi(allEndpoints.sendCode, { email });
  const { token, user } = await guest.callApi(allEndpoints.verifyCode, {
    email,
    code: findLatestCode(server.mails, email),
  });
  return Object.assign(new ApiClient(server.url, token), { token, email, user });
}

/** Signs in, and creates `profile` unless the account has one. */
export async function signUp(
  server: ReachableServer,
  email: string,
  profile: ProfileInput,
): Promise<MemberClient> {
  const client = await signIn(server, email);
  const user =
    client.user ??
    (await client.callApi(allEndpoints.createProfile, { ...profile, ageConfirmed: true }));
  return Object.assign(client, { user });
}
