import type { Root } from './stages';

/** By JMdict's code: the dictionary endings that a class can have, each with the root before it. */
const ROOTS_BY_CLASS = {
  v1: { る: 'ichidan' },
  'v1-s': { る: 'kureru' },
  v5u: { う: 'godan-u' },
  v5k: { く: 'godan-ku' },
  v5g: { ぐ: 'godan-gu' },
  v5s: { す: 'godan-su' },
  v5t: { つ: 'godan-tsu' },
  v5n: { ぬ: 'godan-nu' },
  v5b: { ぶ: 'godan-bu' },
  v5m: { む: 'godan-mu' },
  v5r: { る: 'godan-ru' },
  'v5r-i': { る: 'godan-ru' },
  'v5k-s': { く: 'iku' },
  'v5u-s': { う: 'tou' },
  v5aru: { る: 'nasaru' },
  'vs-i': { する: 'suru', 為る: 'suru-in-kanji' },
  'vs-s': { する: 'aisuru' },
  vz: { ずる: 'zuru' },
  vk: { くる: 'kuru', る: 'kuru-in-kanji' },
  'adj-i': { い: 'i-adjective' },
  'adj-ix': { いい: 'ii', い: 'i-adjective' },
  cop: { だ: 'copula' },
  vs: { '': 'suru' },
  'adj-na': { '': 'na-adjective' },
} satisfies Record<string, Record<string, Root>>;

export type WordClass = keyof typeof ROOTS_BY_CLASS;

export interface Stem {
  /** The part that never changes: 食べ for 食べる, and nothing for する. */
  text: string;
  root: Root;
}

export function isWordClass(partOfSpeech: string): partOfSpeech is WordClass {
  return partOfSpeech in ROOTS_BY_CLASS;
}

/** The first of these JMdict codes that conjugates. */
export function wordClassOf(partsOfSpeech: string[]): WordClass | null {
  return partsOfSpeech.find(isWordClass) ?? null;
}

/** JMdict files ござる with the regular verbs, but it makes ございます as なさる makes なさいます. */
const GOZARU = /(ござ|[ご御]座)る$/;

/** Null for a spelling that lacks its class's ending, as the slang すげえ lacks い. */
export function stemOf(word: string, wordClass: WordClass): Stem | null {
  const roots: Record<string, Root> = ROOTS_BY_CLASS[GOZARU.test(word) ? 'v5aru' : wordClass];
  const ending = Object.keys(roots).find(candidate => word.endsWith(candidate));
  if (ending === undefined) return null;
  return { text: word.slice(0, word.length - ending.length), root: roots[ending] };
}

/** Each row of the chart, as a, i, u, e, o. */
const CHART_ROWS =
  'かきくけこがぎぐげごさしすせそざじずぜぞたちつてとだぢづでどなにぬねのばびぶべぼまみむめもやいゆえよらりるれろわいうえお';

/** Rough speech runs an adjective's last two vowels together: すごい is すげえ, and さむい is さみい. */
export function roughStemOf({ text, root }: Stem): Stem | null {
  const place = CHART_ROWS.indexOf(text.slice(-1));
  if (root !== 'i-adjective' || !text || place < 0) return null;
  const [, i, u, e] = CHART_ROWS.slice(place - (place % 5));
  const last = [i, u].includes(CHART_ROWS[place]) ? i : e;
  return { text: text.slice(0, -1) + last, root: 'rough-adjective' };
}
