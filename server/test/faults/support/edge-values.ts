import fc from 'fast-check';
import type { JsonSchema } from '../../../src/core/http/json-schema';

const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const WRONG_TYPES = [undefined, null, true, 1, 'x', [], [null], { toString: 1 }];
const IDS = [
  ...['0', '-1', '1.5', '1e3', '１', '2147483648', '9'.repeat(18), '9'.repeat(19)],
  '00000000-0000-0000-0000-000000000000',
];
const TEXTS = [
  ...['', ' ', '\u200b', '\0', '\ud800', '\u0301'.repeat(300), 'あ'.repeat(1001)],
  ...["'", '\\', '%_', '{"a",}', 'a:* & !(b', '__proto__', 'constructor', '🙇‍♀️'],
  // NFKC expands this character to 18.
  ...[12, 30, 50, 500].map((length) => 'ﷺ'.repeat(length)),
];

const STRINGS_BY_FIELD: Record<string, string[]> = {
  cursor: IDS.flatMap((id) => [id, `${id}-0-${id}`, `0-1-${id}`]),
  bbox: [
    ...['-180,-90,180,90', '180,90,-180,-90', '0,0,0,0', '179,0,-179,1', ',,,', '1,2,3'],
    ...['NaN,0,1,1', '0,0,Infinity,1', '-1e308,-1e308,1e308,1e308', '0,0,5e-324,5e-324'],
  ],
  publishedAt: [
    ...['0000-01-01', '0001-01-01', '1969-12-31', '2026-02-30', '2026-13-01', '9999-12-31'],
    '-271821-04-20',
  ].map((date) => `${date}T00:00:00.000Z`),
  url: ['https://', 'https://[', 'https://example.com/%', 'https://example.com:99999', 'data:,'],
  email: ['@', '"@example.com', 'あ@example.com', `${'a'.repeat(300)}@example.com`],
};

/** Returns values at and beyond the limits of the field `name`. `realIds` name rows of every kind. */
export function getEdgeValues(name: string, schema: JsonSchema, realIds: string[]): unknown[] {
  if (schema.type === 'number' || schema.type === 'integer') return [...WRONG_TYPES, ...NUMBERS];
  if (schema.items) {
    const items = schema.items.enum ?? realIds.flatMap(createTargetKeys);
    return [
      ...WRONG_TYPES,
      items,
      ...items.map((item) => [item, item]),
      Array(1001).fill(items[0]),
    ];
  }
  if (schema.type !== 'string' || schema.enum) return WRONG_TYPES;
  if (name === 'id' || name.endsWith('Id')) return [...WRONG_TYPES, ...IDS, ...realIds];
  return [...WRONG_TYPES, ...TEXTS, ...(STRINGS_BY_FIELD[name] ?? [])];
}

function createTargetKeys(targetId: string) {
  return ['user', 'experience'].map((targetType) => ({ targetType, targetId }));
}

export const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', minLength: 20 }),
  fc.double(),
  fc.bigInt().map(String),
);
