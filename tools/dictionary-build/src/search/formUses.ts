/** The ways that a written form can stand in a sentence, and what each costs there. */
import { COMMON_COST, type Role } from '@fudemichi/dictionary';
import {
  hasKanji,
  isKana,
  isKatakana,
  isWordClass,
  roughStemOf,
  stemOf,
  type Root,
} from '@fudemichi/japanese';
import type { Sense } from '../sources/jmdict';
import { grammarRoleOf, roleOf } from './roles';
import { isSpelledOut, type WordForm } from './wordForms';

export interface FormUse {
  /** The whole form, or its stem when there is a root. */
  text: string;
  root: Root | null;
  role: Role;
  sense: Sense;
  cost: number;
  /** Null for a use that search finds, but that is never picked out of a sentence. */
  sentenceCost: number | null;
}

/** By length. A longer one is less sure: 目的としている has と and する, and no として. */
const GRAMMAR_WORD_COSTS = [0, 35, 35, 45];
/** JMdict's word lists leave out most particles. */
const GRAMMAR_WORD_SEARCH_COST = 60;
const LATER_SENSE_COST = 8;
/** What follows 勉強 or 静か is nearly a word, so 風で is かぜ and で, and not a form of ふう. */
const NOUN_ENDING_COST = 14;
/** 今日は for こんにちは. */
const UNUSUAL_KANJI_COST = 12;
/** がい for 害. The shorter the reading, the more often it turns up by chance. */
const SPELLED_OUT_COSTS = [0, 60, 35, 22, 12];
const RARE_IN_HIRAGANA_COST = 25;
/** An expression such as ことになる loses to its words, which are what a learner looks up. */
const EXPRESSION_COST_PER_CHARACTER = 25;

function byLength(costs: number[], text: string): number {
  return costs[Math.min(text.length, costs.length - 1)];
}

/** For writing a word otherwise than people do. */
function scriptCost(form: WordForm): number {
  const { written, word, senses, cost } = form;
  if (hasKanji(written)) return word.text === word.reading ? UNUSUAL_KANJI_COST : 0;
  if (!isKana(written) || isKatakana(written)) return 0;
  const isUsual = !isSpelledOut(form) || senses.some(({ tags }) => tags.includes('uk'));
  return (
    (isUsual ? 0 : byLength(SPELLED_OUT_COSTS, written)) +
    (cost > COMMON_COST ? RARE_IN_HIRAGANA_COST : 0)
  );
}

/** ことになる is, and so is 早めに, which only adds に to a word. Greetings and everyday idioms are not. */
function isBetterSplit({ word, written }: WordForm, sense: Sense, role: Role): boolean {
  if (role === 'opener' || role === 'exclamation' || word.plainEnglish) return false;
  if (sense.partsOfSpeech.includes('exp')) return true;
  return role === 'adverb' && !word.common && hasKanji(written) && written.endsWith('に');
}

function sentenceCostOf(form: WordForm, sense: Sense, role: Role): number {
  return (
    form.cost +
    scriptCost(form) +
    (sense === form.senses[0] ? 0 : LATER_SENSE_COST) +
    (isBetterSplit(form, sense, role) ? EXPRESSION_COST_PER_CHARACTER * form.written.length : 0)
  );
}

function usesAs(code: string, form: WordForm, sense: Sense): FormUse[] {
  const { written, word } = form;
  const isAsUsual = word.text === written || word.text === word.reading;
  const grammarRole = isAsUsual ? grammarRoleOf(written, sense) : undefined;
  const role = grammarRole ?? roleOf(code, sense);
  if (!role) return [];

  const cost = grammarRole ? Math.min(form.cost, GRAMMAR_WORD_SEARCH_COST) : form.cost;
  const sentenceCost = grammarRole
    ? byLength(GRAMMAR_WORD_COSTS, written)
    : sentenceCostOf(form, sense, role);
  const whole = { text: written, root: null, role, sense, cost, sentenceCost };
  const stem = isWordClass(code) && stemOf(written, code);
  // An empty stem is tried at every place in a sentence, which only する and its like are worth.
  if (!stem || (!stem.text && !word.common)) return [whole];
  if (stem.text === written) {
    return [whole, { ...whole, root: stem.root, sentenceCost: sentenceCost + NOUN_ENDING_COST }];
  }
  // A verb's stem also gives its dictionary form.
  const roughStem = word.common && roughStemOf(stem);
  return (roughStem ? [stem, roughStem] : [stem]).map(each => ({ ...whole, ...each }));
}

/** One for each role and root, in its first sense. The first use is always the whole form. */
export function usesOf(form: WordForm): FormUse[] {
  const { written: text, senses, cost } = form;
  const uses: FormUse[] = [];
  for (const sense of senses) {
    for (const code of sense.partsOfSpeech) {
      for (const use of usesAs(code, form, sense)) {
        if (!uses.some(({ root, role }) => root === use.root && role === use.role)) uses.push(use);
      }
    }
  }
  if (uses[0]?.root === null && uses[0].sense === senses[0]) return uses;
  return [{ text, root: null, role: 'noun', sense: senses[0], cost, sentenceCost: null }, ...uses];
}
