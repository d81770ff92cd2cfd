import fc from 'fast-check';
import { expect, test } from 'vitest';
import { profileInputSchema } from '../src/features/profiles';
import { PROPERTY_OPTIONS } from './property-options';
import { createTypedVariants } from './text-arbitraries';

const RESERVED_NICKNAMES = [
  '運営',
  '運 営 チーム',
  '【公式】はな',
  'アトバナシ',
  'ﾓﾃﾞﾚｰﾀｰ',
  'スタッフA',
  '退会したユーザー',
  'Deleted user',
  'deleted_account',
  'admin01',
  'a.d.m.i.n',
];

test.each([...RESERVED_NICKNAMES, 'TeamAdmin', '\u0430dmin'])('reserves %s', async (nickname) => {
  await expect(profileInputSchema.validate({ nickname })).rejects.toMatchObject({
    type: 'reserved',
  });
});

test('reserves a nickname in any case and width', () => {
  fc.assert(
    fc.property(fc.constantFrom(...RESERVED_NICKNAMES).chain(createTypedVariants), (nickname) => {
      expect(profileInputSchema.isValidSync({ nickname })).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  'はなこ',
  'badminton',
  'Stafford',
  'カフェスタッフ',
  'hana_0412',
  'はな@婚活中',
  'Taro.K',
  '🐈🐈',
])('accepts %s', (nickname) => {
  expect(profileInputSchema.isValidSync({ nickname })).toBe(true);
});

test('rejects a nickname that contains a messaging ID', async () => {
  await expect(profileInputSchema.validate({ nickname: 'LINE:hana0412' })).rejects.toMatchObject({
    type: 'personal_info',
  });
});
