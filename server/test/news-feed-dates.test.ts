import { afterEach, describe, expect, test, vi } from 'vitest';
import { parseFeedDate } from '../src/features/news/parse-feed-date';

const NOW = new Date('2024-06-01T00:00:00Z');

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles'])('on a host in %s', (timeZone) => {
  test.each([
    ['Wed, 01 May 2024 09:00:00', '2024-05-01T00:00:00Z'],
    ['2024-05-01T09:00:00', '2024-05-01T00:00:00Z'],
    ['2024-05-01T09:00:00.500', '2024-05-01T00:00:00.500Z'],
    ['2024/05/01 09:00', '2024-05-01T00:00:00Z'],
    ['2024-05-01', '2024-04-30T15:00:00Z'],
    ['01 May 2024', '2024-04-30T15:00:00Z'],
    ['Wed, 01 May 2024 09:00:00 JST', '2024-05-01T00:00:00Z'],
    ['Wed, 01 May 2024 09:00:00 +0900 (JST)', '2024-05-01T00:00:00Z'],
    ['Wed, 01 May 2024 09:00:00 EDT', '2024-05-01T13:00:00Z'],
    ['2024-05-01T09:00:00-02:00', '2024-05-01T11:00:00Z'],
    ['2024-05-01T09:00:00Z', '2024-05-01T09:00:00Z'],
    ['', NOW.toISOString()],
    ['unknown', NOW.toISOString()],
  ])('"%s" is %s', (text, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(parseFeedDate(text, NOW)).toEqual(new Date(expected));
  });
});
