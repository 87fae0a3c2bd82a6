import type { Ending, EndingTable } from './stages';

/** The last kana of a godan verb moves through its row of the chart: 書か, 書き, 書く, 書け, 書こ. */
export function godan([a, i, u, e, o]: string, pastStem: Ending): Ending[] {
  return [
    [u, 'dictionary'],
    [i, 'masu-stem'],
    [a, 'nai-stem'],
    [a, 'zu-stem'],
    pastStem,
    [`${e}ば`, 'end', 'if'],
    [e, 'end', 'command'],
    [o, 'volitional'],
    [e, 'ichidan', 'potential'],
    [`${a}れ`, 'ichidan', 'passive'],
    [`${a}せ`, 'ichidan', 'causative'],
    [a, 'godan-su', 'short causative'],
  ];
}

const ICHIDAN: Ending[] = [
  ['る', 'dictionary'],
  ['', 'masu-stem'],
  ['', 'nai-stem'],
  ['', 'zu-stem'],
  ['', 'ta-stem'],
  ['れば', 'end', 'if'],
  ['ろ', 'end', 'command'],
  ['よ', 'volitional'],
  ['られ', 'ichidan', 'potential or passive'],
  ['させ', 'ichidan', 'causative'],
];

function suru([sa, shi, su, se]: string): Ending[] {
  return [
    [`${su}る`, 'dictionary'],
    [shi, 'masu-stem'],
    [shi, 'nai-stem'],
    [se, 'zu-stem'],
    [shi, 'ta-stem'],
    [`${su}れば`, 'end', 'if'],
    [`${shi}ろ`, 'end', 'command'],
    [`${se}よ`, 'end', 'command'],
    [`${shi}よ`, 'volitional'],
    [`${su}べき`, 'end', 'should'],
    ['でき', 'ichidan', 'potential'],
    ['出来', 'ichidan', 'potential'],
    [`${sa}れ`, 'ichidan', 'passive'],
    [`${sa}せ`, 'ichidan', 'causative'],
  ];
}

function kuru(ki: string, ku: string, ko: string): Ending[] {
  return [
    [`${ku}る`, 'dictionary'],
    [ki, 'masu-stem'],
    [ko, 'nai-stem'],
    [ko, 'zu-stem'],
    [ki, 'ta-stem'],
    [`${ku}れば`, 'end', 'if'],
    [`${ko}い`, 'end', 'command'],
    [`${ko}よ`, 'volitional'],
    [`${ko}られ`, 'ichidan', 'potential or passive'],
    [`${ko}させ`, 'ichidan', 'causative'],
  ];
}

const GODAN_RU = godan('らりるれろ', ['っ', 'ta-stem']);

/** Where two endings have the same name, a conjugation table shows the first. */
export const VERB_STEMS: EndingTable = {
  ichidan: ICHIDAN,
  kureru: [['', 'end', 'command'], ...ICHIDAN],
  'godan-u': godan('わいうえお', ['っ', 'ta-stem']),
  'godan-ku': godan('かきくけこ', ['い', 'ta-stem']),
  'godan-gu': godan('がぎぐげご', ['い', 'da-stem']),
  'godan-su': godan('さしすせそ', ['し', 'ta-stem']),
  'godan-tsu': godan('たちつてと', ['っ', 'ta-stem']),
  'godan-nu': godan('なにぬねの', ['ん', 'da-stem']),
  'godan-bu': godan('ばびぶべぼ', ['ん', 'da-stem']),
  'godan-mu': godan('まみむめも', ['ん', 'da-stem']),
  'godan-ru': GODAN_RU,
  iku: godan('かきくけこ', ['っ', 'ta-stem']),
  tou: godan('わいうえお', ['う', 'ta-stem']),
  nasaru: [['いま', 'masu', 'polite'], ['い', 'end', 'command'], ...GODAN_RU],
  suru: suru('さしすせ'),
  'suru-in-kanji': suru('為為為為'),
  aisuru: [
    ['し', 'masu-stem'],
    ['さ', 'nai-stem'],
    ['さ', 'zu-stem'],
    ['せば', 'end', 'if'],
    ['せ', 'end', 'command'],
    ['そ', 'volitional'],
    ['せ', 'ichidan', 'potential'],
    ...suru('さしすせ'),
  ],
  zuru: [
    ['ずる', 'dictionary'],
    ['ずれば', 'end', 'if'],
    ['じ', 'ichidan'],
    ['ぜ', 'zu-stem'],
    ['ぜよ', 'end', 'command'],
    ['ぜられ', 'ichidan', 'potential or passive'],
  ],
  kuru: kuru('き', 'く', 'こ'),
  'kuru-in-kanji': kuru('', '', ''),
};
