/**
 * A conjugated word is a stem and a chain of endings: 書|か|せ|られ|な|かっ|た.
 * After each piece the word is at a stage, and the stage decides which endings may follow.
 */

/** Where a word starts once its dictionary ending is taken off. */
export const ROOTS = [
  'ichidan',
  'kureru',
  'godan-u',
  'godan-ku',
  'godan-gu',
  'godan-su',
  'godan-tsu',
  'godan-nu',
  'godan-bu',
  'godan-mu',
  'godan-ru',
  'iku',
  'tou',
  'nasaru',
  'suru',
  'suru-in-kanji',
  'aisuru',
  'zuru',
  'kuru',
  'kuru-in-kanji',
  'i-adjective',
  'ii',
  'na-adjective',
  'copula',
  'rough-adjective',
] as const;

export type Root = (typeof ROOTS)[number];

export type Stage =
  | Root
  | 'dictionary' // 書く
  | 'masu-stem' // 書き
  | 'nai-stem' // 書か
  | 'zu-stem' // 書か, but せ for する
  | 'ta-stem' // 書い
  | 'da-stem' // 読ん
  | 'te' // 書いて
  | 'must' // 書かなければ
  | 'masu' // 書きま
  | 'masen' // 書きません
  | 'volitional' // 書こ
  | 'slurred-ru' // 食べん
  | 'godan-fu' // 思 of 思ふ
  | 'kansai-adverb' // 高う
  | 'adjective-end' // 高い, 高かった
  | 'desu' // 静かで
  | 'polite-negative' // 静かではありません
  | 'end';

/** What is added, the stage that it leads to, and what a learner is told it means. */
export type Ending = [text: string, next: Stage, name?: string];

export type EndingTable = Partial<Record<Stage, Ending[]>>;
