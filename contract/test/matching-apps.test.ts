import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  getAppGroup,
  localizeAppName,
  MATCHING_APP_NAMES,
  normalizeAppName,
  OTHER_APPS,
} from '../src/features/matching-apps';
import { PROPERTY_OPTIONS } from './property-options';
import { createTypedVariants } from './text-arbitraries';

describe('normalizeAppName', () => {
  test.each([
    ['ペアーズ', 'Pairs'],
    ['ぺあーず', 'Pairs'],
    ['ﾀｯﾌﾟﾙ', 'tapple'],
    ['バチェラー・デート', 'バチェラーデート'],
    ['東カレ', '東カレデート'],
  ])('stores %s as %s', (typedName, expectedName) => {
    expect(normalizeAppName(typedName)).toBe(expectedName);
  });

  test('keeps a name outside the catalog as typed', () => {
    expect(normalizeAppName('Ｈｉｎｇｅ')).toBe('Ｈｉｎｇｅ');
  });

  test.each(MATCHING_APP_NAMES)('recognises %s in any case and width', (name) => {
    fc.assert(
      fc.property(createTypedVariants(name), (typedName) => {
        expect(normalizeAppName(typedName)).toBe(name);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(MATCHING_APP_NAMES)('recognises the English name of %s', (name) => {
    expect(normalizeAppName(localizeAppName(name, 'en'))).toBe(name);
  });
});

describe('getAppGroup', () => {
  test.each([
    ['Pairs', 'Pairs'],
    ['Hinge', OTHER_APPS],
  ])('groups %s under %s', (name, expectedGroup) => {
    expect(getAppGroup(name)).toBe(expectedGroup);
  });
});

describe('localizeAppName', () => {
  test.each([
    ['東カレデート', 'ja', '東カレデート'],
    ['東カレデート', 'en', 'Tokare Date'],
    ['恋活アプリ', 'en', '恋活アプリ'],
  ] as const)('shows %s in %s as %s', (name, locale, expectedName) => {
    expect(localizeAppName(name, locale)).toBe(expectedName);
  });
});
