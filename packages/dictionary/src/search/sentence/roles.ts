/** What a word does in a sentence, and how likely each role is to follow each other one. */
import type { Inflection } from '@fudemichi/japanese';

export const ROLES = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'prenoun', // この, 大きな
  'opener', // しかし
  'number',
  'counter',
  'prefix',
  'suffix',
  'particle', // を, に
  'anywhere', // と, から, の: particles that follow a noun or a clause
  'afterClause', // けど, ので
  'closer', // よ, ね
  'copula',
  'exclamation', // はい, こんにちは
  'beforeNoun', // という, に関する
] as const;

export type Role = (typeof ROLES)[number];

export const GRAMMAR_ROLES: Role[] = [
  'particle',
  'anywhere',
  'afterClause',
  'closer',
  'copula',
  'beforeNoun',
];

/** What the text so far ends with. */
type Tail =
  | 'break' // the start, or punctuation
  | 'noun'
  | 'number'
  | 'prefix'
  | 'prenoun'
  | 'clause' // 読む, 高かった, です
  | 'stem' // 読み
  | 'link' // 読んで, 読めば, ゆっくり
  | 'particle'
  | 'closer';

/** The cost of each role, and last of a break, after each tail. */
// prettier-ignore
const JOIN_COSTS: Record<Tail, number[]> = {
  //         noun verb  adj  adv pren open  num  ctr  pre  suf  prt  any  aft clos  cop  exc  bef break
  break:    [   0,  10,   5,   0,   0,   0,   0,  60,  10,  60,  25,  25,  50,  60,  30,   0,  25,   0],
  noun:     [  15,  25,  25,  25,  25,  60,  15,  45,  30, -10,   0,   0,  70,  35,   0,  30,   0,   5],
  number:   [  30,  30,  30,  30,  30,  60,   0, -25,  40, -20,   5,   5,  70,  40,   5,  60,   5,   5],
  prefix:   [  10,  25,  35,  60,  80,  80,   0,  80,  60,  80,  90,  90,  90,  90,  90,  80,  90,  70],
  prenoun:  [   0,  30,  10,  20,  20,  60,   0,  50,  10,  50,  80,  20,  20,  80,  90,  60,  90,  90],
  clause:   [   0,  35,  25,  25,  20,  50,  10,  60,  15,  40,  25,   0,   0,   5,  10,  45,   0,   0],
  stem:     [  35,  32,  30,  45,  45,  70,  45,  70,  45,   0,  20,  30,  60,  55,  25,  45,  40,   0],
  link:     [   5,   0,   0,   5,   5,  45,   5,  60,  15,  60,  20,  10,  50,  20,  20,   5,  20,   0],
  particle: [   0,   0,   0,   0,   0,  45,   0,  60,  10,  60,  30,  15,  50,  35,  15,  25,  15,   5],
  closer:   [  45,  45,  45,  45,  45,  45,  45,  80,  55,  80,  50,  20,  60,   5,  50,  30,  10,   0],
};

export const BREAK = ROLES.length;

const TAIL_OF_ROLE: Record<Role, Tail> = {
  noun: 'noun',
  verb: 'clause',
  adjective: 'clause',
  adverb: 'link',
  prenoun: 'prenoun',
  opener: 'link',
  number: 'number',
  counter: 'noun',
  prefix: 'prefix',
  suffix: 'noun',
  particle: 'particle',
  anywhere: 'particle',
  afterClause: 'particle',
  closer: 'closer',
  copula: 'clause',
  exclamation: 'closer',
  beforeNoun: 'prenoun',
};

const TAIL_OF_ENDING: Record<string, Tail | undefined> = {
  stem: 'stem',
  noun: 'noun',
  seems: 'noun',
  'before a noun': 'prenoun',
  command: 'closer',
  'te-form': 'link',
  adverb: 'link',
  if: 'link',
  'casual if': 'link',
  when: 'link',
  while: 'link',
  unless: 'link',
  'without doing': 'link',
  'among other things': 'link',
};

export const JOINS_AFTER_BREAK = JOIN_COSTS.break;

export const joinsAfterRole = ROLES.map(role => JOIN_COSTS[TAIL_OF_ROLE[role]]);

export function joinsAfterEndings({ names }: Inflection): number[] {
  return JOIN_COSTS[TAIL_OF_ENDING[names.at(-1) ?? ''] ?? 'clause'];
}
