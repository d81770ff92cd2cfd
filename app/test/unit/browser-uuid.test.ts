import { expect, it } from 'vitest';
import { createUuid } from '../../src/platform/browser/uuid';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const uuids = Array.from({ length: 200 }, createUuid);

it('creates version 4 UUIDs', () => {
  for (const uuid of uuids) expect(uuid).toMatch(UUID_V4);
});

it('creates a different UUID on each call', () => {
  expect(new Set(uuids).size).toBe(uuids.length);
});
