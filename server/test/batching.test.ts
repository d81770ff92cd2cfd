import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { createBatcher, createBatchWriter } from '../src/core/database/batching';
import { DatabaseUnavailableError } from '../src/core/database/pool';

describe('a batcher', () => {
  function createDoublingBatcher(completion: Promise<unknown> = Promise.resolve()) {
    const batches: number[][] = [];
    const doubleNumber = createBatcher(async (numbers: readonly number[]) => {
      batches.push([...numbers]);
      await completion;
      return numbers.map((number) => 2 * number);
    });
    return { batches, doubleNumber };
  }

  test('returns each caller its own result', async () => {
    const { doubleNumber } = createDoublingBatcher();

    expect(await Promise.all([3, 1, 2].map(doubleNumber))).toEqual([6, 2, 4]);
  });

  test('runs concurrent calls as one batch, duplicates included', async () => {
    const { batches, doubleNumber } = createDoublingBatcher();

    await Promise.all([1, 1, 2].map(doubleNumber));

    expect(batches).toEqual([[1, 1, 2]]);
  });

  test('does not answer a call from a batch that started before it', async () => {
    let completeBatches = () => {};
    const completion = new Promise<void>((resolve) => (completeBatches = resolve));
    const { batches, doubleNumber } = createDoublingBatcher(completion);
    const earlierCall = doubleNumber(1);
    await setImmediate();

    const laterCall = doubleNumber(1);
    completeBatches();
    await Promise.all([earlierCall, laterCall]);

    expect(batches).toEqual([[1], [1]]);
  });
});

describe('a batch writer', () => {
  function createWriterThatRejectsZero(error: Error) {
    const batches: number[][] = [];
    const writeNumber = createBatchWriter(async (numbers: readonly number[]) => {
      batches.push([...numbers]);
      if (numbers.includes(0)) throw error;
      return [...numbers];
    });
    return { batches, writeNumber };
  }

  test('fails only the item that PostgreSQL rejects', async () => {
    const error = new pg.DatabaseError('Check violation', 0, 'error');
    const { writeNumber } = createWriterThatRejectsZero(error);

    expect(await Promise.allSettled([1, 0].map(writeNumber))).toEqual([
      { status: 'fulfilled', value: 1 },
      { status: 'rejected', reason: error },
    ]);
  });

  test('does not repeat a batch that may have committed', async () => {
    const error = new DatabaseUnavailableError(new Error('Connection terminated'));
    const { batches, writeNumber } = createWriterThatRejectsZero(error);

    await Promise.allSettled([1, 0].map(writeNumber));

    expect(batches).toEqual([[1, 0]]);
  });
});
