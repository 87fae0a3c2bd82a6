import { wordId } from '@fudemichi/dictionary';
import { hasKanji, isKana, toHiragana } from '@fudemichi/japanese';
import { cheapestFirst } from '../lists';
import type { Written } from '../sources/written';
import { pairsOf, type Headword } from './headwords';
import { isName, isUnusual } from './wordKinds';

export interface ScoredWord extends Headword {
  /** How everyday the word lists make it. One point is about twice as frequent. */
  score: number;
  /** What a learner would type to find an everyday word: "station" for 駅. */
  plainEnglish?: string[];
}

export interface RankedWord extends ScoredWord {
  /** 1 for the most everyday word. */
  number: number;
  /** How many of Tatoeba's sentences have it. 0 for every word when they are not downloaded. */
  uses: number;
}

/** `ichi1` is a list of basic words. Newspapers (`news1`) put 政府 far ahead of 食べる. */
const LIST_POINTS: Record<string, number | undefined> = {
  ichi1: 3,
  spec1: 2,
  gai1: 1.5,
  news1: 1,
  spec2: 1,
  ichi2: 0.5,
  news2: 0.5,
  gai2: 0.5,
};
const NEWSPAPER_BANDS = 48;
const NEWSPAPER_POINTS = 1.5;
const BEGINNER_POINTS = 3;
const USES_WEIGHT = 0.8;

/** Most everyday first, as far as can be told without any sentences. */
export function scoreWords(
  words: readonly Headword[],
  everydayWords: Written['everydayWords'],
): ScoredWord[] {
  const scored: ScoredWord[] = cheapestFirst(
    words.map(word => Object.assign(word, { score: listScore(word) })),
    word => -word.score,
  );

  const readings = new Set(everydayWords.map(row => row.reading));
  const unclaimed = new Map(
    everydayWords.map((row, index) => [wordId(row.spelling, row.reading), index]),
  );
  for (const word of scored.filter(each => each.readings.some(({ text }) => readings.has(text)))) {
    const id = pairsOf(word)
      .map(pair => wordId(...pair))
      .find(each => unclaimed.has(each));
    if (!id) continue;
    const place = unclaimed.get(id) ?? 0;
    word.score += BEGINNER_POINTS * (2 - place / everydayWords.length);
    headWith(word, everydayWords[place]);
    word.plainEnglish = everydayWords[place].english.split(';').filter(Boolean);
    unclaimed.delete(id);
  }
  return cheapestFirst(scored, word => -word.score);
}

export function rankWords(
  words: readonly ScoredWord[],
  uses: ReadonlyMap<Headword, number>,
): RankedWord[] {
  const usesOf = (word: Headword): number => uses.get(word) ?? 0;
  return cheapestFirst(words, word => -word.score - USES_WEIGHT * Math.log2(1 + usesOf(word))).map(
    (word, index) => Object.assign(word, { number: index + 1, uses: usesOf(word) }),
  );
}

/** The snapshot puts 治す before 直す, and いかが before どう. A beginner's list knows which is met first. */
function headWith(word: Headword, { spelling, reading }: Written['everydayWords'][number]): void {
  if (hasKanji(word.text) && hasKanji(spelling)) Object.assign(word, { text: spelling, reading });
  if (isKana(word.text) && toHiragana(word.text) !== toHiragana(reading)) {
    Object.assign(word, { text: reading, reading });
  }
}

function listScore(word: Headword): number {
  const lists = [...word.spellings, ...word.readings].flatMap(form => form.priorities);
  const bands = lists.filter(list => list.startsWith('nf')).map(list => Number(list.slice(2)));
  return (
    (word.common ? 2 : 0) +
    Math.max(0, ...lists.map(list => LIST_POINTS[list] ?? 0)) +
    NEWSPAPER_POINTS * (1 - Math.min(NEWSPAPER_BANDS, ...bands) / NEWSPAPER_BANDS) +
    // The more a word is used, the more senses it gathers and the shorter it tends to be.
    0.4 * Math.log2(word.senses.length) -
    0.05 * word.reading.length -
    (isName(word) ? 1.5 : 0) -
    (isUnusual(word) ? 1 : 0)
  );
}
