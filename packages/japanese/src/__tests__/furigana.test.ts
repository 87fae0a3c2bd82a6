import fc from 'fast-check';
import { furiganaAligner } from '../furigana';
import { conjugatedFurigana, type FuriganaPart } from '../furiganaParts';
import { hasKanji } from '../script';

const READINGS: Record<string, string> = {
  学: 'ガク まな.ぶ',
  校: 'コウ',
  手: 'シュ て',
  紙: 'シ かみ',
  一: 'イチ ひと.つ',
  本: 'ホン もと',
  飼: 'シ か.う',
  犬: 'ケン いぬ',
  受: 'ジュ う.ける',
  付: 'フ つ.ける',
  大: 'ダイ おお.きい',
  人: 'ジン ニン ひと',
  気: 'キ ケ',
  入: 'ニュウ い.る',
  月: 'ゲツ つき',
  来: 'ライ く.る',
};

const align = furiganaAligner(kanji => READINGS[kanji]?.split(' ') ?? []);

const written = (parts: FuriganaPart[] | null) =>
  parts?.map(({ text, reading }) => (reading ? `[${text} ${reading}]` : text)).join('');

test.each([
  ['a doubled consonant', '学校', 'がっこう', '[学 がっ][校 こう]'],
  ['a voiced first sound', '手紙', 'てがみ', '[手 て][紙 がみ]'],
  ['h becoming p', '一本', 'いっぽん', '[一 いっ][本 ぽん]'],
  ['okurigana that the next reading starts with', '飼い犬', 'かいいぬ', '[飼 か]い[犬 いぬ]'],
  ['okurigana left unwritten', '受付', 'うけつけ', '[受 うけ][付 つけ]'],
  ['the repeat mark', '人々', 'ひとびと', '[人 ひと][々 びと]'],
  ['a repeated kanji with no known reading', '各々', 'おのおの', '[各 おの][々 おの]'],
  ['the small ヶ of a counter', '一ヶ月', 'いっかげつ', '[一 いっ][ヶ か][月 げつ]'],
  ['a reading of two kanji together', '大人気ない', 'おとなげない', '[大人 おとな][気 げ]ない'],
  ['a Latin letter', 'Ｔシャツ', 'ティーシャツ', '[Ｔ ティー]シャツ'],
  ['punctuation that the reading lacks', '犬、ネコ。', 'いぬねこ', '[犬 いぬ]、ネコ。'],
])('furigana copes with %s', (_, text, reading, expected) => {
  expect(written(align(text, reading))).toBe(expected);
});

test('a reading that disagrees with the kana of the text is refused', () => {
  expect(align('受ける', 'うかる')).toBeNull();
});

describe('for any mix of kana and kanji with a reading', () => {
  const kana = fc.string({ unit: fc.constantFrom(...'いかきてぬ'), minLength: 1, maxLength: 3 });
  const kanji = fc.constantFrom(...Object.keys(READINGS), '鬱', '𠮟');
  const piece = fc.oneof(
    kana.map(text => [text, text]),
    fc.tuple(kanji, kana),
  );
  const word = fc.array(piece, { minLength: 1, maxLength: 6 }).map(pieces => ({
    text: pieces.map(([text]) => text).join(''),
    reading: pieces.map(([, reading]) => reading).join(''),
  }));
  const SEEDED = { seed: 1, numRuns: 500 };

  test('the parts give back the text and the reading', () => {
    fc.assert(
      fc.property(word, ({ text, reading }) => {
        const parts = align(text, reading)!;
        expect(parts.map(part => part.text).join('')).toBe(text);
        expect(parts.map(part => part.reading ?? part.text).join('')).toBe(reading);
      }),
      SEEDED,
    );
  });

  test('readings stand over the kanji and nowhere else', () => {
    fc.assert(
      fc.property(word, ({ text, reading }) =>
        align(text, reading)!.every(part => hasKanji(part.text) === Boolean(part.reading)),
      ),
      SEEDED,
    );
  });
});

test.each([
  ['受ける', 'うける', '受けました', '[受 う]けました'],
  ['気に入る', 'きにいる', '気に入らない', '[気 き]に[入 い]らない'],
  ['気に入る', 'きにいる', '気にいらない', '[気 き]にいらない'],
])('%s (%s) keeps its furigana as %s', (text, reading, surface, expected) => {
  expect(written(conjugatedFurigana(align(text, reading)!, surface))).toBe(expected);
});

test.each([
  ['来れば', 'く'],
  ['来ます', 'き'],
  ['来なさい', 'き'],
  ['来ながら', 'き'],
  ['来ない', 'こ'],
  ['来よう', 'こ'],
  ['来い', 'こ'],
])('the 来 of %s is read %s', (surface, reading) => {
  expect(conjugatedFurigana(align('来る', 'くる')!, surface)[0].reading).toBe(reading);
});
