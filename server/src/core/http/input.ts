import {
  getPathParameterNames,
  hasJsonBody,
  type Endpoint,
} from '@atobanashi/contract/core/endpoint';
import { ApiError, toFieldErrorCode, type FieldErrors } from '@atobanashi/contract/core/errors';
import type { FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { toJsonSchema, type JsonSchema } from './json-schema';

type JsonObject = Record<string, unknown>;

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_PATTERN = /\0|\p{Surrogate}/u;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const MAX_ARRAY_LENGTH = 1000;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Copies the declared keys of `value` and requires exact JSON types. yup alone would coerce
 * `"0x4"` to 4 and crash on a key named `constructor`.
 */
function copyDeclaredValue(value: unknown, schema: JsonSchema, path: string): unknown {
  if (value === null && schema.nullable) return value;
  if (schema.properties && isJsonObject(value)) {
    const entries = Object.entries(schema.properties)
      .filter(([name]) => value[name] !== undefined)
      .map(([name, child]) => [
        name,
        copyDeclaredValue(value[name], child, path ? `${path}.${name}` : name),
      ]);
    return Object.fromEntries(entries);
  }
  const { items } = schema;
  if (items && Array.isArray(value) && value.length <= MAX_ARRAY_LENGTH) {
    return value.map((item) => copyDeclaredValue(item, items, path));
  }
  if (schema.type === 'string' && typeof value === 'string' && !UNSTORABLE_PATTERN.test(value))
    return value;
  if (schema.type === 'boolean' && typeof value === 'boolean') return value;
  if (isNumericSchema(schema) && Number.isFinite(value)) return value;
  throw new ValidationError(`${path} must be a valid ${schema.type}`, value, path);
}

function isNumericSchema(schema: JsonSchema): boolean {
  return schema.type === 'number' || schema.type === 'integer';
}

function decodeQueryValue(value: unknown, schema: JsonSchema): unknown {
  if (value === '') return undefined;
  if (isNumericSchema(schema) && typeof value === 'string' && DECIMAL_PATTERN.test(value))
    return Number(value);
  if (schema.type === 'boolean' && (value === 'true' || value === 'false')) return value === 'true';
  return value;
}

function decodeQuery(query: JsonObject, { properties = {} }: JsonSchema): JsonObject {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      decodeQueryValue(query[name], schema),
    ]),
  );
}

function toApiError(error: ValidationError, endpoint: Endpoint): ApiError {
  const fields: FieldErrors = {};
  for (const { path, type } of error.inner.length > 0 ? error.inner : [error]) {
    fields[path ?? ''] ??= toFieldErrorCode(type);
  }
  if (getPathParameterNames(endpoint).some((name) => name in fields)) {
    return new ApiError('not_found', 'The path names no resource');
  }
  const summary = Object.entries(fields).map(([name, code]) => `${name}: ${code}`);
  const code = Object.values(fields).includes('personal_info') ? 'personal_info' : 'invalid';
  return new ApiError(code, `Invalid input (${summary.join(', ')})`, { fields });
}

/** Returns a function that gathers and validates the input of `endpoint` from a request. */
export function createInputParser(endpoint: Endpoint): (request: FastifyRequest) => unknown {
  const { input } = endpoint;
  if (!input) return () => ({});
  const schema = toJsonSchema(input.describe());

  return ({ body = {}, query, params }) => {
    const fields = hasJsonBody(endpoint) ? body : decodeQuery(query as JsonObject, schema);
    if (!isJsonObject(fields))
      throw new ApiError('invalid', 'The request body must be a JSON object');
    try {
      const declaredFields = copyDeclaredValue(
        { ...fields, ...(params as JsonObject) },
        schema,
        '',
      );
      return input.validateSync(declaredFields, { abortEarly: false, disableStackTrace: true });
    } catch (error) {
      throw ValidationError.isError(error) ? toApiError(error, endpoint) : error;
    }
  };
}
