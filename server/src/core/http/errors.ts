import { ApiError, STATUS_BY_ERROR_CODE, type ErrorBody } from '@atobanashi/contract/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConstraintViolation } from '../database/database';
import { DatabaseUnavailableError } from '../database/pool';
import { createAccountDeletedError } from '../sessions';

/** Also the answer for what the viewer may not see, so that the two cases are indistinguishable. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The resource does not exist');
}

function toApiError(error: Error & Partial<FastifyError>): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('unavailable', message);
  if (isConstraintViolation(error, 'user_not_deleted')) return createAccountDeletedError();
  if (statusCode === 413) return new ApiError('too_large', message);
  if (statusCode < 500) return new ApiError('invalid', message);
  return new ApiError('internal', 'Internal server error');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields, contentId, savedValues, retryAfterSeconds } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  // The route pattern, because the URL may hold a search query or coordinates.
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).send({ code, message, fields, contentId, savedValues } satisfies ErrorBody);
}
