/** How unlikely it is that a learner means a word, on the scale of `COMMON_COST`. */
import { COMMON_COST, EVERYDAY_COST, isNameTag } from '@fudemichi/dictionary';
import { isKatakana } from '@fudemichi/japanese';
import type { Form, Sense } from '../sources/jmdict';
import type { RankedWord } from '../words/ranking';

/** Keeps the first few words from being so cheap that they are seen everywhere. */
const RANK_OFFSET = 100;
const UNCOMMON_COST = 10;

/** Irregular, outdated, rare and search-only forms. */
const ODD_FORM_TAGS = ['iK', 'ik', 'io', 'oK', 'ok', 'rK', 'rk', 'sK', 'sk'];
const MARKED_SENSE_TAGS =
  'arch obs rare dated hist sl net-sl m-sl vulg derog chn hon hum poet'.split(' ');

export function wordCost({ number, common }: RankedWord): number {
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
  const { tags } = word.senses[senseIndex];
  const isMarked = tags.some(tag => MARKED_SENSE_TAGS.includes(tag) || isNameTag(tag));
  return (
    // However common 知る is, that says nothing for its lesser gloss "to sense".
    Math.max(wordCost(word), EVERYDAY_COST) +
    (senseIndex > 0 ? 14 + 3 * Math.min(senseIndex, 6) : 0) +
    (isMarked ? 12 : 0) +
    // Almost any English word can be borrowed, and whoever types "school" wants 学校, not スクール.
    (isKatakana(word.text) && word.spellings.length === 0 ? 4 : 0)
  );
}

/** What a gloss adds to its sense's cost for not being the first. */
export function glossCost(glossIndex: number): number {
  return glossIndex > 0 ? 6 + 3 * Math.min(glossIndex, 4) : 0;
}
