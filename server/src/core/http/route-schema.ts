import {
  getPathParameterNames,
  hasJsonBody,
  type Endpoint,
} from '@atobanashi/contract/core/endpoint';
import { FIELD_ERROR_CODES, STATUS_BY_ERROR_CODE } from '@atobanashi/contract/core/errors';
import type { FastifySchema } from 'fastify';
import { toJsonSchema } from './json-schema';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

const ERROR_SCHEMA = {
  type: 'object',
  description: 'A refusal or failure',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(STATUS_BY_ERROR_CODE) },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string', enum: FIELD_ERROR_CODES } },
    contentId: { type: 'string' },
    savedValues: { type: 'object', additionalProperties: true },
  },
};

function describeSuccess({ response, responseType }: Endpoint): Record<number, unknown> {
  if (response) return { 200: toJsonSchema(response.describe()) };
  if (responseType) return { 200: { content: { [responseType]: { schema: BINARY_SCHEMA } } } };
  return { 204: { type: 'null', description: 'No content' } };
}

/** Describes `endpoint` for the OpenAPI document and for Fastify's response serialiser. */
export function createRouteSchema(operationId: string, endpoint: Endpoint): FastifySchema {
  const schema: FastifySchema = {
    operationId,
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'guest' ? [] : [{ bearer: [] }],
    response: { ...describeSuccess(endpoint), default: ERROR_SCHEMA },
  };
  if (endpoint.input) {
    const parameterNames = getPathParameterNames(endpoint);
    const otherFields = toJsonSchema(endpoint.input.omit(parameterNames).describe());
    schema.params = toJsonSchema(endpoint.input.pick(parameterNames).describe());
    schema[hasJsonBody(endpoint) ? 'body' : 'querystring'] = otherFields;
  }
  if (endpoint.upload) {
    schema.consumes = endpoint.upload.mediaTypes;
    schema.body = BINARY_SCHEMA;
  }
  if (endpoint.acceptsIdempotencyKey) {
    schema.headers = { type: 'object', properties: { 'Idempotency-Key': { type: 'string' } } };
  }
  return schema;
}
