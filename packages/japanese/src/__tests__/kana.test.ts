import { kanaChart, kanaPrompt, kanaRomaji } from '../kana';

test.each([
  ['し', 'shi'],
  ['ツ', 'tsu'],
  ['ん', 'n'],
  ['じょ', 'jo'],
  ['っ', 'tsu'],
])('%s is "%s" in Hepburn', (kana, romaji) => {
  expect(kanaRomaji(kana)).toBe(romaji);
});

test.each([
  ['ぢ', 'ji (di)'],
  ['ヅ', 'zu (du)'],
  ['を', 'o (wo)'],
  ['ゃ', 'small ya'],
])('the prompt for %s tells it from its twin', (kana, prompt) => {
  expect(kanaPrompt(kana)).toBe(prompt);
});

test('no two kana of a script share a prompt', () => {
  const { basic, voiced, small } = kanaChart('katakana');
  const prompts = [...basic, ...voiced, ...small]
    .flat()
    .flatMap(cell => (cell ? kanaPrompt(cell.text) : []));
  expect(new Set(prompts).size).toBe(46 + 25 + 9);
});

test('the chart keeps a gap where a sound is missing', () => {
  const row = kanaChart('hiragana').basic[7];
  expect(row.map(cell => cell?.text)).toEqual(['や', undefined, 'ゆ', undefined, 'よ']);
});
