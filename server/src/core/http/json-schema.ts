import type { SchemaDescription, SchemaFieldDescription } from 'yup';

export interface JsonSchema {
  type: string;
  nullable?: boolean;
  description?: string;
  enum?: unknown[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

/** Converts yup's `describe()` to an OpenAPI 3.0 schema, which Fastify's serialiser reads too. */
export function toJsonSchema(field: SchemaFieldDescription): JsonSchema {
  const { type, tests, nullable, oneOf, meta } = field as SchemaDescription;
  const isInteger = tests.some((test) => test.name === 'integer');
  const schema: JsonSchema = { type: isInteger ? 'integer' : type };
  if (nullable) schema.nullable = true;
  if (meta?.description) schema.description = meta.description;
  if (oneOf.length > 0) schema.enum = nullable ? [...oneOf, null] : oneOf;
  if ('innerType' in field) schema.items = toJsonSchema(field.innerType as SchemaFieldDescription);
  if ('fields' in field) {
    const entries = Object.entries(field.fields) as [string, SchemaDescription][];
    const requiredNames = entries.filter(([, child]) => !child.optional).map(([name]) => name);
    schema.properties = Object.fromEntries(
      entries.map(([name, child]) => [name, toJsonSchema(child)]),
    );
    if (requiredNames.length > 0) schema.required = requiredNames;
  }
  return schema;
}
