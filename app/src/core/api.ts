import {
  encodeRequest,
  type Endpoint,
  type InputOf,
  type ResponseOf,
} from '@atobanashi/contract/core/endpoint';
import { ApiError, hasErrorCode, type ErrorBody } from '@atobanashi/contract/core/errors';
import { createFetch, FetchError } from 'ofetch';
import type { Connectivity } from './connectivity';
import { fetchCompleteResponse } from './fetch-complete-response';

const TIMEOUT_MS = 12_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 400;
// ofetch treats a network failure as status 500.
const RETRY_STATUS_CODES = [408, 500, 502, 503, 504];

const ofetch = createFetch({ fetch: fetchCompleteResponse });

interface CallOptions {
  idempotencyKey?: string;
  upload?: { bytes: ArrayBuffer; mediaType: string };
}

/** Calls an endpoint of the contract. Every failure rejects with an `ApiError`. */
export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: CallOptions,
) => Promise<ResponseOf<E>>;

interface ApiOptions {
  serverUrl: string;
  connectivity: Connectivity;
  token?: string;
  onError?(error: ApiError): void;
}

/** Why the server refuses a token for good. */
export type SessionEndReason = 'expired' | 'deleted';

export function getSessionEndReason(error: unknown): SessionEndReason | undefined {
  if (hasErrorCode(error, 'account_deleted')) return 'deleted';
  return hasErrorCode(error, 'unauthorized') ? 'expired' : undefined;
}

function toApiError(error: unknown): ApiError {
  const failure: FetchError<ErrorBody> | undefined =
    error instanceof FetchError ? error : undefined;
  // Without a code, the answer came from a proxy or the network failed.
  if (!failure?.data?.code) return new ApiError('unavailable', 'The server is unreachable');
  const retryAfterSeconds = Number(failure.response?.headers.get('retry-after')) || undefined;
  return new ApiError(failure.data.code, failure.data.message, {
    fields: failure.data.fields,
    contentId: failure.data.contentId,
    savedValues: failure.data.savedValues,
    retryAfterSeconds,
  });
}

export function createApi({ serverUrl, connectivity, token, onError }: ApiOptions): CallApi {
  return async (endpoint, input, { idempotencyKey, upload } = {}) => {
    if (!connectivity.isOnline) throw new ApiError('unavailable', 'The device is offline');
    const { url, body } = encodeRequest(endpoint, input);
    const isRepeatable = endpoint.method !== 'POST' || endpoint.isIdempotent || idempotencyKey;
    try {
      return await ofetch<ResponseOf<typeof endpoint>>(serverUrl + url, {
        method: endpoint.method,
        body: upload?.bytes ?? body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
          ...(upload && { 'content-type': upload.mediaType }),
        },
        timeout: TIMEOUT_MS,
        retry: isRepeatable ? RETRY_COUNT : 0,
        retryDelay: RETRY_DELAY_MS,
        retryStatusCodes: RETRY_STATUS_CODES,
        onRequest({ options }) {
          // ofetch reuses the first attempt's signal, which would leave a retry without its own timeout.
          options.signal = undefined;
        },
        onResponse({ response }) {
          // A Wi-Fi portal answers every request with its own page, and status 200.
          if (response.ok && response.headers.get('content-type')?.startsWith('text/html'))
            throw new Error(`${endpoint.path} returned HTML instead of JSON`);
        },
      });
    } catch (cause) {
      const error = toApiError(cause);
      onError?.(error);
      throw error;
    }
  };
}
