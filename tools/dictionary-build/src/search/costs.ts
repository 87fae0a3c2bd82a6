/** How unlikely it is that a learner means a word, on the scale of `COMMON_COST`. */
import { COMMON_COST, isNameTag } from '@fudemichi/dictionary';
import { isKatakana } from '@fudemichi/japanese';
import type { Form } from '../sources/jmdict';
import type { RankedWord } from '../words/ranking';

/** Keeps the first few words from being so cheap that they are seen everywhere. */
const RANK_OFFSET = 100;
const UNCOMMON_COST = 10;
/** However common 知る is, that says nothing for its lesser gloss "to sense". */
const LOWEST_MEANING_COST = 80;

const NARROWING_ASIDE = /\((?!esp\.|e\.g\.|[A-Z])/;

/** Irregular, outdated, rare and search-only forms. */
const ODD_FORM_TAGS = ['iK', 'ik', 'io', 'oK', 'ok', 'rK', 'rk', 'sK', 'sk'];
const MARKED_SENSE_TAGS =
  'arch obs rare dated hist sl net-sl m-sl vulg derog chn hon hum poet'.split(' ');

function wordCost({ number, common }: RankedWord): number {
  const cost = Math.round(10 * Math.log(number + RANK_OFFSET));
  return common ? Math.min(cost, COMMON_COST) : cost + UNCOMMON_COST;
}

/** A common word can have rare forms: 目標 is one of 目印's. */
export function formCost(word: RankedWord, form: Form): number {
  const cost = wordCost(word);
  if (form.text === word.text || form.text === word.reading) return cost;
  if (form.tags.some(tag => ODD_FORM_TAGS.includes(tag))) return Math.max(cost, COMMON_COST) + 12;
  return form.priorities.length > 0 ? cost + 8 : Math.max(cost, COMMON_COST - 10) + 8;
}

/** A word is found first by what it mainly means. */
export function senseCost(word: RankedWord, senseIndex: number): number {
  const { tags, glosses } = word.senses[senseIndex];
  const isMarked = tags.some(tag => MARKED_SENSE_TAGS.includes(tag) || isNameTag(tag));
  return (
    Math.max(wordCost(word), LOWEST_MEANING_COST) +
    (senseIndex > 0 ? 10 + 3 * Math.min(senseIndex, 6) : 0) +
    // The more things a word means, the less it means each: "muscle" is 筋肉 before 筋.
    2 * Math.min(word.senses.length - 1, 4) +
    Math.min(glosses.length - 1, 4) +
    (isMarked ? 12 : 0) +
    // Almost any English word can be borrowed, and whoever types "school" wants 学校, not スクール.
    (isKatakana(word.text) && word.spellings.length === 0 ? 4 : 0)
  );
}

/** What a gloss adds to the cost of its sense. */
export function glossCost(gloss: string, place: number): number {
  return (
    (place > 0 ? 4 + 3 * Math.min(place, 4) : 0) +
    // An aside narrows a gloss: "magic (illusion)".
    (NARROWING_ASIDE.test(gloss) ? 3 : 0) +
    // "Wet" is an adjective before it is "to wet".
    (gloss.startsWith('to ') ? 4 : 0)
  );
}
