import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { defineCompiledQuery } from '../src/core/database/compiled-query';
import { startTestServer } from './support/test-server';

const { db } = await startTestServer();

const selectTexts = defineCompiledQuery<{ first: string; second: string }, { texts: string[] }>(
  (getParameter) => sql<{ texts: string[] }>`SELECT ARRAY[
    ${getParameter('second')}, ${'constant'}, ${getParameter('first')}, ${getParameter('second')}
  ] AS texts`,
);

test('binds named values beside constant ones', async () => {
  expect(await selectTexts(db, { first: "it's", second: '$1' })).toEqual([
    { texts: ['$1', 'constant', "it's", '$1'] },
  ]);
});

test('keeps the values of concurrent calls apart', async () => {
  const results = await Promise.all([
    selectTexts(db, { first: 'a', second: 'b' }),
    selectTexts(db, { first: 'c', second: 'd' }),
  ]);

  expect(results.flat()).toEqual([
    { texts: ['b', 'constant', 'a', 'b'] },
    { texts: ['d', 'constant', 'c', 'd'] },
  ]);
});
