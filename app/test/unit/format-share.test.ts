import { expect, test } from 'vitest';
import { formatShare } from '../../src/features/insights/format-share';

test.each([
  [0, '0%'],
  [0.004, '<1%'],
  [0.3333, '33%'],
  [0.996, '>99%'],
  [1, '100%'],
])('formats %d as %s', (share, expected) => {
  expect(formatShare(share)).toBe(expected);
});
