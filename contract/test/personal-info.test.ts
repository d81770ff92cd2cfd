import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findPersonalInfo } from '../src/core/personal-info';
import { PROPERTY_OPTIONS } from './property-options';
import { createTypedVariants, mixedText } from './text-arbitraries';

// In each case, « and » enclose the expected match.
const BLOCKED_CASES = {
  phone: [
    '«090-1234-5678»',
    '番号は«０９０ー１２３４ー５６７８»です',
    '«09012345678»にご連絡を',
    '予約は«(03)1234-5678»へ',
    '«0120-123-456»にかけさせられた',
    '«+81 90 1234 5678» works too',
    'call «(212) 555-0100»',
    '«〇九〇の一二三四の五六七八»',
    '«ぜろきゅうぜろ、いちにさんよん、ごろくななはち»',
    '«oh nine oh, one two three four, five six seven eight»',
    '«O9O-I234-5678»',
    '«⓿❾⓿①②③④5️⃣6️⃣7️⃣8»',
    '«090🍎1234🍎5678»',
    '«090\n1234\n5678»',
    '«090ハイフン1234ハイフン5678»',
    '最初が«090、次が1234、最後が5678»',
    '頭にゼロをつけて«90-1234-5678»',
    '«090-1234-5678» 19時以降なら出ます',
  ],
  email: [
    '連絡は«hana.k+date@example.co.jp»へ',
    '«ｈａｎａ　＠　ｅｘａｍｐｌｅ．ｃｏｍ»',
    '«hanaアットマークexampleドットコム»',
    '«hana {at} example {dot} org»',
    'write to «hana at example dot com»',
    '«hana☆example.ne.jp» 星を変えてね',
    '«hana0412＠gmail»まで',
    '«hana0412のGmail»です',
    '«h a n a @ e x a m p l e . j p»',
  ],
  url: [
    '詳細は«https://example.com/a?b=1»。',
    '«ttp://example.jp/a»',
    '«example.co.jp»を見て',
    '«lin.ee/example»で追加',
    '«example.shop»というサイト',
    '«example.bar/a1b2»',
    '«example[.]com»',
    '«example。com»',
    '«example ドット ネット»',
    'go to «example dot io»',
    '«192.0.2.1/login»',
    '«booking.com/example»',
  ],
  messagingId: [
    'LINE ID: «hanako»',
    'LINE ID: «darling»',
    'IDは«12345678»です',
    'IDは«max99»です',
    'ﾗｲﾝ→«ｈａｎａｋｏ»',
    'L1NE «hana.k»',
    'ラ◯ンは «hana0412» だよ',
    '緑のアプリ «hana0412»',
    '🆔 «hanako»',
    '続きは «@hanako» で',
    '«hana0412» ←LINEです',
    '«hanako»でLINE検索して',
    'インスタやってます！«hanako»です',
    '彼のインスタを見たら«taro_golf»に家族写真があった',
    'Discordは«hana#1234»',
    'ID教えます。«h a n a 1 2»',
    'ラインは«エイチエーエヌエー12»',
    '«IDはローマ字ではなこ0412»です',
    'my insta is «hanatravels»',
    'Find me on Discord as «hanaplays»',
  ],
};

const ACCEPTED_CASES = {
  'a story that names a service': [
    'LINEを交換したのは2回目の帰りでした',
    'LINEのIDを聞かれたけど断った',
    'LINEでYOASOBIの話をした',
    'LINEはiPhone15で見るらしい',
    'インスタで見つけたCafe1894に行った',
    'LINEしながらSplatoon3。',
    'Pairs→LINE→Zoom→対面',
    'PayPayは10000円まで',
    'Her Instagram is gorgeous.',
    'I got her LINE! Success!',
    'His opening line was cheesy.',
  ],
  'times, dates and amounts': [
    '09:00-10:30 カフェ、11:00-13:00 映画',
    '03/14 2027 19時集合',
    '2026.09.01〜2026.12.31',
    '0900-1800 500円',
    '1,200円＋1,900円＋650円＝3,750円',
    '1,2,3,4,5,6,7,8,9,10回目まで割り勘',
  ],
  'a masked number': ['090-○○○○-○○○○', '090-xxxx-xxxx'],
  'a public help line': [
    '110',
    '#9110',
    '188',
    '#8891',
    '#8008',
    '0120-279-889',
    '０１２０２７９８８９',
    '#8008 / 0120-279-889 / 110',
  ],
  'an address': [
    '〒150-0002 東京都渋谷区渋谷1-2-3 B2F',
    '〒080-0010 帯広市大通南1234',
    '札幌市中央区 060-0063 1203号室',
  ],
  'an at sign that is no address': ['ランチ@bills', '集合＠渋谷', 'drinks @ 8pm', '(@_@) T_T'],
  'a period that is no domain': [
    'Mr.Childrenのライブ',
    'T.Y.HARBOR',
    '笑ったwww.また行きたい',
    'It was great.Love that place',
    'She works for a dot com company',
  ],
  'a brand named after its domain': ['Match.comで出会った', 'I looked at Booking.com'],
};

describe.each(Object.entries(BLOCKED_CASES))('%s', (kind, cases) => {
  test.each(cases)('matches %j', (markedText) => {
    const [prefix, expectedText, suffix] = markedText.split(/[«»]/);
    expect(findPersonalInfo(`${prefix}${expectedText}${suffix}`)).toEqual([
      { kind, text: expectedText },
    ]);
  });
});

describe.each(Object.entries(ACCEPTED_CASES))('%s', (_description, cases) => {
  test.each(cases)('accepts %j', (text) => {
    expect(findPersonalInfo(text)).toEqual([]);
  });
});

test('returns several matches in order of appearance', () => {
  expect(findPersonalInfo('090-1234-5678 080-1234-5678 か hana@example.com')).toEqual([
    { kind: 'phone', text: '090-1234-5678' },
    { kind: 'phone', text: '080-1234-5678' },
    { kind: 'email', text: 'hana@example.com' },
  ]);
});

test('matches a phone number that follows a help line', () => {
  expect(findPersonalInfo('0120-279-889 090-1234-5678')).toEqual([
    { kind: 'phone', text: '090-1234-5678' },
  ]);
});

test.each([
  ['phone', '090-1234-5678'],
  ['email', 'hana@example.com'],
  ['url', 'https://example.com/a'],
  ['messagingId', '@hana_0412'],
])('returns a %s exactly as typed, in any surrounding text', (kind, detail) => {
  fc.assert(
    fc.property(mixedText, createTypedVariants(detail), mixedText, (prefix, text, suffix) => {
      expect(findPersonalInfo(`${prefix}これは${text}です${suffix}`)).toContainEqual({
        kind,
        text,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds a phone number that a right-to-left override displays in reverse', () => {
  expect(findPersonalInfo('番号は\u202E8765-4321-090')).toEqual([
    { kind: 'phone', text: '8765-4321-090' },
  ]);
});
