/** The ways that a written form can stand in a sentence, and what each costs there. */
import { COMMON_COST, type Role } from '@fudemichi/dictionary';
import { hasKanji, isKana, isKatakana, isWordClass, stemOf, type Root } from '@fudemichi/japanese';
import type { Sense } from '../sources/jmdict';
import { grammarRoleOf, roleOf } from './roles';
import type { WordForm } from './wordForms';

export interface FormUse {
  /** The whole form, or its stem when there is a root. */
  text: string;
  root?: Root;
  role: Role;
  sense: Sense;
  /** Null for a use that search finds, but that is never picked out of a sentence. */
  sentenceCost: number | null;
}

const GRAMMAR_WORD_COST = 35;
const LATER_SENSE_COST = 8;
/** がい for 害. The shorter the reading, the more often it turns up by chance. */
const IN_KANA_COSTS = [0, 60, 35, 22];
const RARE_IN_KANA_COST = 25;
/** An expression such as ことになる loses to its words, which are what a learner looks up. */
const EXPRESSION_COST_PER_CHARACTER = 25;

function sentenceCostOf(form: WordForm, sense: Sense, role: Role): number {
  const { written, text, senses } = form;
  let cost = form.cost + (sense === senses[0] ? 0 : LATER_SENSE_COST);
  if (isKana(written) && !isKatakana(written)) {
    const isUsual = !hasKanji(text) || senses.some(({ tags }) => tags.includes('uk'));
    if (!isUsual) cost += IN_KANA_COSTS[Math.min(written.length, IN_KANA_COSTS.length - 1)];
    if (form.cost > COMMON_COST) cost += RARE_IN_KANA_COST;
  }
  if (sense.partsOfSpeech.includes('exp') && role !== 'opener') {
    cost += EXPRESSION_COST_PER_CHARACTER * written.length;
  }
  return cost;
}

function usesOfSense(form: WordForm, sense: Sense): FormUse[] {
  const { written, word } = form;
  const grammarRole =
    word.text === written || word.text === word.reading ? grammarRoleOf(written, sense) : undefined;

  return sense.partsOfSpeech.flatMap((code): FormUse[] => {
    const role =
      grammarRole ?? roleOf(code) ?? (sense.partsOfSpeech.join() === 'exp' ? 'adverb' : undefined);
    if (!role) return [];
    const sentenceCost = grammarRole ? GRAMMAR_WORD_COST : sentenceCostOf(form, sense, role);
    const whole = { text: written, role, sense, sentenceCost };
    const stem = isWordClass(code) && stemOf(written, code);
    if (!stem) return [whole];
    // A verb's stem also gives its dictionary form. A noun such as 勉強 stands without する too.
    return stem.text === written ? [whole, { ...whole, ...stem }] : [{ ...whole, ...stem }];
  });
}

/** The first use is always the whole form in its first sense. */
export function usesOf(form: WordForm): FormUse[] {
  const uses = form.senses.flatMap(sense => usesOfSense(form, sense));
  const [sense] = form.senses;
  const whole = uses.find(use => !use.root && use.sense === sense);
  const first: FormUse = whole ?? { text: form.written, role: 'noun', sense, sentenceCost: null };
  const isFirstOfItsKind = (use: FormUse): boolean =>
    uses.find(({ root, role }) => root === use.root && role === use.role) === use;
  return [first, ...uses.filter(use => use !== first && isFirstOfItsKind(use))];
}
