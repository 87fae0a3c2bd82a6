/** The roles that a word can have in a sentence. */
import type { Role } from '@fudemichi/dictionary';
import type { Sense } from '../sources/jmdict';

const ROLE_BY_PART_OF_SPEECH: [RegExp, Role][] = [
  [/^(n|pn|vs|adj-(na|no|t|f))$/, 'noun'],
  [/^v([15kz]|s-[is])/, 'verb'],
  [/^adj-ix?$/, 'adjective'],
  [/^adv/, 'adverb'],
  [/^adj-pn$/, 'prenoun'],
  [/^conj$/, 'opener'],
  [/^int$/, 'exclamation'],
  [/^num$/, 'number'],
  [/^ctr$/, 'counter'],
  [/^(n-)?pref$/, 'prefix'],
  [/^(n-)?suf$/, 'suffix'],
  [/^cop$/, 'copula'],
];

/** JMdict calls all of these particles or expressions, which says nothing of where they stand. */
const GRAMMAR_WORDS: Partial<Record<Role, string>> = {
  particle: `を に へ で や こそ さえ すら でも ずつ として について にとって によって により
    において に対して に関して`,
  anywhere: `は も の が と から まで より か など だけ しか ばかり くらい ぐらい ほど のみ って とか
    なんて なら`,
  beforeNoun: 'という による における に対する に関する',
  afterClause: 'けど けれど けれども ので のに し ものの なので なのに',
  closer: 'よ ね わ ぞ ぜ な なあ かな かい かも かしら っけ',
  copula: `だ です である でしょう だろう らしい みたい べき かもしれない かもしれません
    のだ のです のである んだ んです なのだ なんだ なんです`,
};

const GRAMMAR_PARTS_OF_SPEECH = /^(prt|aux.*|cop|exp|conj|suf|adv)$/;

const grammarRoles = new Map(
  Object.entries(GRAMMAR_WORDS).flatMap(([role, words]) =>
    words.split(/\s+/).map(word => [word, role as Role]),
  ),
);

export function roleOf(partOfSpeech: string, sense: Sense): Role | undefined {
  // An expression that is nothing else may stand anywhere, as an adverb does.
  if (partOfSpeech === 'exp') return sense.partsOfSpeech.length === 1 ? 'adverb' : undefined;
  return ROLE_BY_PART_OF_SPEECH.find(([codes]) => codes.test(partOfSpeech))?.[1];
}

/** The role of は as a particle, and nothing for は as a reading of 歯. */
export function grammarRoleOf(text: string, sense: Sense): Role | undefined {
  const role = grammarRoles.get(text);
  return role && sense.partsOfSpeech.some(code => GRAMMAR_PARTS_OF_SPEECH.test(code))
    ? role
    : undefined;
}
