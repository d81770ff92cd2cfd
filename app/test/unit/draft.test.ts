import { expect, test } from 'vitest';
import { rebaseDraft } from '../../src/core/forms/draft';

const DRAFT = {
  values: { name: 'edited', tags: ['old'] },
  baseValues: { name: 'old', tags: ['old'] },
  idempotencyKey: 'key',
};

test('a field that the draft did not edit takes its saved value', () => {
  const { values } = rebaseDraft(DRAFT, { name: 'old', tags: ['new'] });

  expect(values).toEqual({ name: 'edited', tags: ['new'] });
});

test('an edited field keeps its base value, so that a conflict is detected', () => {
  const { baseValues } = rebaseDraft(DRAFT, { name: 'new', tags: ['new'] });

  expect(baseValues).toEqual({ name: 'old', tags: ['new'] });
});

test('an edit that has been saved is no longer a change', () => {
  const { values, baseValues } = rebaseDraft(DRAFT, { name: 'edited', tags: [] });

  expect(baseValues).toEqual(values);
});

test('a draft without baseValues restores every field', () => {
  const { values } = rebaseDraft({ ...DRAFT, baseValues: undefined }, { name: 'new', tags: [] });

  expect(values).toEqual(DRAFT.values);
});
