import { expect, test } from 'vitest';
import { EntityStore } from '../../src/core/data/entities';
import { AUTHOR, createExperience } from './support/content-fixtures';

/** Holds the experiences 1 and 2, by one author. */
function createStore() {
  const entities = new EntityStore();
  entities.putContents([createExperience({ id: '1' }), createExperience({ id: '2' })]);
  return entities;
}

test("a newer author on one item reaches the author's other items", () => {
  const entities = createStore();

  entities.putContents([createExperience({ author: { ...AUTHOR, mbti: 'INFP', version: 2 } })]);

  expect(entities.getAnyContent('2')?.author?.mbti).toBe('INFP');
});

test('a stale response does not undo a profile change', () => {
  const entities = createStore();
  entities.putAuthor({ ...AUTHOR, nickname: 'なつき', version: 2 });

  entities.putContents([createExperience()]);

  expect(entities.getAnyContent('1')?.author?.nickname).toBe('なつき');
});

test("a deleted user's name leaves all of their items, despite a stale response", () => {
  const entities = createStore();

  entities.putContents([createExperience({ id: '1', author: null })]);
  entities.putContents([createExperience({ id: '2' })]);

  expect(entities.getAnyContent('2')?.author).toBeNull();
});

test('a stale response does not bring a removed item back', () => {
  const entities = createStore();
  entities.removeContent('1', 2);

  entities.putContents([createExperience({ version: 1 })]);

  expect(entities.hasContent('1')).toBe(false);
});

test('a removed item returns in a version that restored it', () => {
  const entities = createStore();
  entities.removeContent('1', 2);

  entities.putContents([createExperience({ version: 3 })]);

  expect(entities.hasContent('1')).toBe(true);
});

test('an identical copy changes no record', () => {
  const entities = createStore();
  const { revision } = entities;

  entities.putContents([createExperience()]);

  expect(entities.revision).toBe(revision);
});
