import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createGeocoder } from '../../src/features/spots/places/geocoder';
import { createPlace } from '../../src/features/spots/places/place';

const bundledGeocoder = createGeocoder(async () => []);

async function searchNames(query: string, geocoder = bundledGeocoder) {
  return (await geocoder.search(query)).map((place) => place.name);
}

function createSpot(name: string) {
  return createPlace({ id: name, kind: 'spot', lat: 35.66, lon: 139.7, name, detail: '' });
}

describe('spelling variants', () => {
  test.each([
    ['渋谷駅', ['渋谷', '渋谷駅', '澁谷驛', 'しぶや', 'シブヤえき', 'ｼﾌﾞﾔ', ' 渋\u200B谷\u3000']],
    ['渋谷駅', ['SHIBUYA', 'ｓｈｉｂｕｙａ', 'sibuya', 'Shibuya Station', 'shibuya-eki']],
    ['新橋駅', ['shimbashi', 'shinbashi', 'sinnbasi', 'Shimbashi Sta.']],
    ['大手町駅', ['Ōtemachi', 'otemachi', 'ootemati', 'Ohtemachi']],
    ['八丁堀駅', ['hatchobori', 'hacchoubori', 'hattyôbori', 'はっちょーぼり']],
    ['霞ケ関駅', ['霞ヶ関駅 東京', '東京 霞が関', '霞関', 'kasumigaseki']],
    ['御茶ノ水駅', ['お茶の水', '御茶之水', 'ochanomizu']],
    ['四ツ谷駅', ['四谷', '四ッ谷', 'よつや']],
    ['新宿三丁目駅', ['新宿3丁目', '新宿３丁目', 'shinjuku-sanchome']],
    ['代々木駅', ['代代木']],
    ['ユニバーサル・スタジオ・ジャパン', ['USJ', 'ユニバ', 'universal studios']],
  ])('finds %s first by %j', async (expectedName, queries) => {
    for (const query of queries) expect((await searchNames(query))[0], query).toBe(expectedName);
  });
});

describe('several words', () => {
  test.each([
    ['渋谷 ヒカリエ', '渋谷ヒカリエ'],
    ['ヒカリエ\u3000渋谷', '渋谷ヒカリエ'],
    ['大阪 梅田', '大阪梅田駅'],
    ['大阪 水族館', '海遊館'],
    ['池袋の水族館', 'サンシャイン水族館'],
    ['名古屋栄', '栄'],
    ['調布 深大寺', '深大寺'],
    ['なら公園', '奈良公園'],
    ['伊香保 石段街', '伊香保温泉'],
    ['JR目黒駅', '目黒駅'],
    ['恵比寿駅 西口', '恵比寿駅'],
  ])('%s finds %s first', async (query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  test('an area selects among namesakes', async () => {
    const [place] = await bundledGeocoder.search('福岡 赤坂');
    expect(place?.display_name).toBe('赤坂駅, 福岡市営地下鉄空港線');
  });

  test.each(['恵比寿 焼き鳥', 'アトレ恵比寿', '鳥貴族恵比寿店'])(
    '%s falls back to the area that it names',
    async (query) => {
      expect((await searchNames(query))[0]).toBe('恵比寿駅');
    },
  );
});

describe('ranking', () => {
  test('lists a smaller exact match before a bigger prefix match', async () => {
    const names = await searchNames('根津');
    expect(names.slice(0, 2)).toEqual(['根津駅', '根津美術館']);
  });

  test.each([
    ['栄', '栄, 愛知県名古屋市'],
    ['天神', '天神, 福岡県福岡市'],
  ])('lists the biggest %s first', async (query, expectedDisplayName) => {
    expect((await bundledGeocoder.search(query))[0]?.display_name).toBe(expectedDisplayName);
  });

  test('the suffix 駅 selects the station over its city', async () => {
    expect((await searchNames('横浜'))[0]).toBe('横浜市');
    expect((await searchNames('横浜駅'))[0]).toBe('横浜駅');
  });

  test('finds a renamed station by its old name', async () => {
    expect(await searchNames('仲木戸')).toEqual(['京急東神奈川駅']);
  });

  test.each(['', ' \u200B', '|', '.*', '😀', 'zzzzzz', '存在しない公園', '渋谷'.repeat(101)])(
    'finds nothing for query %#',
    async (query) => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  test('returns at most five distinct places for any query', async () => {
    const word = fc.constantFrom('東京', '駅', 'の', ' ', '公園', '栄', 'a', 'shin', 'おお');
    const query = fc.array(fc.oneof(word, word, fc.string({ unit: 'binary' })), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(query, async (parts) => {
        const ids = (await bundledGeocoder.search(parts.join(''))).map((place) => place.id);
        expect(ids.length).toBeLessThanOrEqual(5);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1 },
    );
  });
});

describe('added spots', () => {
  afterEach(() => {
    vi.useRealTimers();
  });

  test('merges spots and bundled places by exact, prefix and substring match', async () => {
    const spots = ['喫茶ヒカリエ前', 'ヒカリエ食堂'].map(createSpot);
    const geocoder = createGeocoder(async () => spots);
    expect(await searchNames('ひかりえ', geocoder)).toEqual([
      '渋谷ヒカリエ',
      'ヒカリエ食堂',
      '喫茶ヒカリエ前',
    ]);
  });

  test('lists a spot before a place that matches only a part of the query', async () => {
    const geocoder = createGeocoder(async () => [createSpot('喫茶こもれび')]);
    expect(await searchNames('渋谷 こもれび', geocoder)).toEqual(['喫茶こもれび', '渋谷駅']);
  });

  test('returns bundled places when the spot search rejects', async () => {
    const geocoder = createGeocoder(() => Promise.reject(new Error('offline')));
    expect(await searchNames('ヒカリエ', geocoder)).toEqual(['渋谷ヒカリエ']);
  });

  test('returns bundled places when the spot search times out', async () => {
    vi.useFakeTimers();
    const geocoder = createGeocoder(() => new Promise(() => {}));
    const pendingNames = searchNames('ヒカリエ', geocoder);
    await vi.advanceTimersByTimeAsync(1500);
    expect(await pendingNames).toEqual(['渋谷ヒカリエ']);
  });

  test('sends no request for a blank query', async () => {
    const searchSpots = vi.fn(async () => []);
    await createGeocoder(searchSpots).search('\u3000');
    expect(searchSpots).not.toHaveBeenCalled();
  });
});
