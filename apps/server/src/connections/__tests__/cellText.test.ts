import { hasJapanese } from '@fudemichi/japanese';
import fc from 'fast-check';
import { headwordsIn } from '../files/cellText';

const textsIn = (cell: string) => headwordsIn(cell).map(({ text }) => text);

test.each([
  '生き返る',
  '生[い]き 返[かえ]る',
  '生（い）き返（かえ）る',
  '<ruby>生<rt>い</rt></ruby>き<ruby><rb>返</rb><rp>(</rp><rt>かえ</rt><rp>)</rp></ruby>る',
  '<ruby>生き返る<rt>いきかえる</rt></ruby>',
  '<b>生き</b>返る[sound:音声.mp3]<img src="画像.png">',
  '<style>p { font: 明朝 }</style>&nbsp;&#29983;き\u200b返る',
  '{{c1::生き{{c2,3::返る::動詞}}}}',
  '<div>to revive</div><div>生き返る</div>死者が生き返る',
  '1. 生き返る - to revive',
  'いきかえる (生き返る)',
  '生き返る【いきかえる】',
])('%s is 生き返る, with no reading glued on', cell => {
  expect(textsIn(cell)).toEqual(['生き返る']);
});

test.each([
  ['生物[なまもの]', 'なまもの'],
  ['<ruby>生<rt>なま</rt>物<rt>もの</rt></ruby>', 'なまもの'],
  ['読[よ]み 切[き]る', 'よみきる'],
  ['さむい (寒い)', 'さむい'],
  ['辛い（からい）', 'からい'],
  ['辛い - からい - spicy', 'からい'],
  ['生物', undefined],
])('the reading of %s is %s', (cell, reading) => {
  expect(headwordsIn(cell)).toMatchObject([{ reading }]);
});

test.each([
  ['足; 脚', ['足', '脚']],
  ['いい / よい', ['いい', 'よい']],
  ['～円', ['円']],
  ['ｺｰﾋｰ', ['コーヒー']],
  ['𠮟る', ['𠮟る']],
  ['時々', ['時々']],
  ['hola', []],
  ['猫、犬、りんご、テレビ', ['猫', '犬', 'りんご', 'テレビ']],
  ['猫 犬 りんご', ['猫', '犬', 'りんご']],
  ['猫、りんご、みかん', ['猫', 'りんご', 'みかん']],
  ['「犬」と「猫」', ['犬', '猫']],
  ['①学校⓪', ['学校']],
  ['日 ニチ ひ', ['日']],
  ['はい、私です、田中です。', ['私です', '田中です']],
  ['テレビ（名）', ['テレビ']],
  ['[名・他サ] 勉強', ['勉強']],
  ['ほか (他)', ['他']],
  ['きれい(な)', ['きれい']],
  ['りんご - apple - 赤いりんごが好きです。', ['りんご']],
  ['曖昧：はっきりしない様子', ['曖昧']],
  ['田中：「駅で待つ。」', ['田中', '駅で待つ']],
  ['犬 - dog, 猫 - cat', ['犬', '猫']],
  ['第1課：犬、猫', ['犬', '猫']],
])('%s holds %j', (cell, texts) => {
  expect(textsIn(cell)).toEqual(texts);
});

test('no markup is ever left in a word', () => {
  const piece = fc.constantFrom(
    '食',
    'べる',
    ' ',
    '[',
    ']',
    '（',
    '）',
    '<b>',
    '</rt>',
    '<rt>',
    '<',
    '{{c1::',
    '::',
    '}}',
    '&amp;',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), pieces =>
      textsIn(pieces.join('')).every(text => hasJapanese(text) && !/[\s<>[\]{}()&:]/.test(text)),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
