import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findTextConcerns, TEXT_CONCERNS } from '../src/features/think-twice';
import { PROPERTY_OPTIONS } from './property-options';
import { createTypedVariants } from './text-arbitraries';

const CASES = {
  abuse: {
    matches: [
      '死ねばいいのに',
      'お前ほんと頭悪いな',
      'ﾌﾞｽは黙ってろ',
      'あのクソ女、許さない',
      'だからモテないんだよデブ',
      '「楽しかった」じゃないだろ、このクズ',
      'You’re a pathetic loser.',
      'She was such a bitch.',
      'just kill yourself',
    ],
    nearMisses: [
      '「ブス」と言われた',
      '「死ね」の一言で終わった',
      'お前バカだろって言われた',
      'お前と呼ばれて気持ち悪いと思った',
      '私はブスだから自信がない',
      'サブスクの話で時間をつぶす',
      '楽しかったしね',
      '恥ずかしくて死ねる',
      'クズ男に引っかからない方法は？',
      'He called me a stupid bitch.',
      'You are not stupid for trusting him.',
    ],
  },
  solicitation: {
    matches: [
      '一緒にＦＸ始めませんか？',
      'スマホだけで月30万。興味ある方はDMください',
      '高収入のお仕事を紹介します',
      'キャスト募集中！',
      '私の招待コード使ってね',
      'I made 5k with crypto. DM me to learn how.',
      'Use my referral code',
    ],
    nearMisses: [
      'マルチに勧誘された',
      '一緒に投資を始めませんかと誘われた',
      '副業の話をされたら運営に連絡してください',
      '自己投資だと思ってジムを始めてみませんか',
      'おすすめのカフェを紹介します',
      'She tried to get me to invest in crypto.',
      'His bio said DM me for passive income.',
    ],
  },
  sexual: {
    matches: [
      '今夜エッチしませんか',
      'セフレ募集してます',
      '誰か今からホテル行かない？',
      'フェラが最高だった',
      'Anyone wanna hook up?',
      'send nudes',
    ],
    nearMisses: [
      'ホテルに誘われたけど断った',
      'エッチしませんかとメッセージが来た',
      'セフレ募集と書いてある人は避ける',
      '3回目でエッチするのは早いですか？',
      '無理やりフェラさせられました。相談先を知りたいです',
      'カフェラテを飲みながらフェラーリとパチンコの話',
      'He asked me to send nudes.',
      'I fucked up by being late.',
    ],
  },
  identifying: {
    matches: [
      '相手は山田太郎さんでした',
      '「山田花子」と名乗っていた',
      '本名は東雲太郎です',
      '彼は青葉銀行の新宿支店に勤めている',
      '株式会社サンプルで働いていると言っていた',
      'His name is John Doe.',
      'She works at Acme.',
    ],
    nearMisses: [
      '山田さん（仮名）と会いました',
      '山田先輩という人の紹介',
      '大手銀行に勤めている人でした',
      '市役所で働いている方',
      '本名は会うまで教えません',
      '上野動物園って人が多い',
      'He works at a bank.',
      'We went to a place called Blue Door.',
    ],
  },
};

describe.each(TEXT_CONCERNS)('%s', (concern) => {
  test.each(CASES[concern].matches)('fires on %j', (text) => {
    expect(findTextConcerns(text)).toEqual([concern]);
  });

  test.each(CASES[concern].nearMisses)('does not fire on %j', (text) => {
    expect(findTextConcerns(text)).toEqual([]);
  });
});

test('returns each concern once, in the order of TEXT_CONCERNS', () => {
  const text = '山田太郎さんへ。セフレ募集。副業しませんか。消えろ。黙れ。';
  expect(findTextConcerns(text)).toEqual(TEXT_CONCERNS);
});

test('reported speech does not exempt the next sentence', () => {
  expect(findTextConcerns('「ブス」と言われた。死ねばいいのに')).toEqual(['abuse']);
});

test('ignores case, width and invisible characters', () => {
  fc.assert(
    fc.property(createTypedVariants('you are an idiot'), (text) => {
      expect(findTextConcerns(text)).toEqual(['abuse']);
    }),
    PROPERTY_OPTIONS,
  );
});
