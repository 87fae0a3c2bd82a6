/** How glosses and English queries become the terms of the `word_meanings` index. */
import { IRREGULAR_NOUNS, IRREGULAR_VERBS } from './irregularEnglish';

const FILLERS = new Set(['a', 'an', 'the', 'ones', 'someones']);

/** A longer gloss is found by its words alone. Nobody types it letter for letter. */
const MAX_WHOLE_GLOSS_WORDS = 4;

/** Lower case, with no accents or apostrophes: "Café's" is "cafes". */
export function englishWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/['’\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

interface Headword {
  words: string[];
  isVerb: boolean;
}

/** "To be in a hurry" is the verb "in hurry". */
function headwordOf(words: string[]): Headword {
  const isVerb = words.length > 1 && words[0] === 'to';
  const rest = words.slice(isVerb ? 1 : 0);
  const kept = rest.filter((word, index) => !FILLERS.has(word) && !(index === 0 && word === 'be'));
  return { words: kept.length > 0 ? kept : rest, isVerb };
}

/** A whole gloss as one term. The digit marks a verb, and keeps the index's stemmer off the term. */
function termOf({ words, isVerb }: Headword): string[] {
  const fits = words.length > 0 && words.length <= MAX_WHOLE_GLOSS_WORDS;
  return fits ? [words.join('') + (isVerb ? '01' : '00')] : [];
}

export function glossTerms(words: string[]): string[] {
  return [...words, ...termOf(headwordOf(words))];
}

/** The whole glosses that a query can be: "run" is also "to run". */
export function wholeGlossTerms(query: string[]): string[] {
  const headword = headwordOf(query);
  return [...termOf(headword), ...termOf({ ...headword, isVerb: true })];
}

type SuffixRule = [suffix: RegExp, replacement: string];

const S_RULES: SuffixRule[] = [
  [/([^s])s$/, '$1'],
  [/([sxzho])es$/, '$1'],
  [/ies$/, 'y'],
];
const PLURAL_RULES: SuffixRule[] = [...S_RULES, [/ves$/, 'f'], [/ves$/, 'fe']];
const COMPARATIVE_RULES: SuffixRule[] = [
  [/(...)(er|est)$/, '$1'],
  [/(...e)(r|st)$/, '$1'],
  [/(.)\1(er|est)$/, '$1'],
  [/i(er|est)$/, 'y'],
];
const VERB_RULES: SuffixRule[] = [
  ...S_RULES,
  // "Hoping" is not from "hop", which would double its p.
  [/^(?![^aeiou]*[aeiou][^aeiouwxy](?:ed|ing)$)(..+)(ed|ing)$/, '$1'],
  [/(..)(ed|ing)$/, '$1e'],
  [/(.)\1(ed|ing)$/, '$1'],
  [/ied$/, 'y'],
  [/ying$/, 'ie'],
];

/** A wrong guess is in no gloss, and finds nothing. */
function basesOf(word: string, rules: SuffixRule[], irregular?: Map<string, string>): string[] {
  const base = irregular?.get(word);
  if (base) return [base];
  return rules.filter(([suffix]) => suffix.test(word)).map(rule => word.replace(...rule));
}

function verbBaseTerms(query: string[]): string[] {
  const [first = '', ...rest] = headwordOf(query).words;
  return basesOf(first, VERB_RULES, IRREGULAR_VERBS).flatMap(verb =>
    termOf({ words: [verb, ...rest], isVerb: true }),
  );
}

function lastWordBaseTerms(query: string[], basesOfLast: (word: string) => string[]): string[] {
  const { words } = headwordOf(query);
  return basesOfLast(words[words.length - 1] ?? '').flatMap(base =>
    termOf({ words: [...words.slice(0, -1), base], isVerb: false }),
  );
}

/** The whole glosses that a query may be a tense or a plural of. */
export function baseGlossTerms(query: string[]): string[] {
  return [
    ...verbBaseTerms(query),
    ...lastWordBaseTerms(query, word => basesOf(word, PLURAL_RULES, IRREGULAR_NOUNS)),
  ];
}

/** "Big" for "bigger" and "biggest". */
export function uncomparedGlossTerms(query: string[]): string[] {
  return lastWordBaseTerms(query, word => basesOf(word, COMPARATIVE_RULES));
}

/** A noun that takes する is glossed as a noun, so "cleaning" also has to answer "to clean". */
export function verbTerms(gloss: string[]): string[] {
  return gloss[0]?.endsWith('ing')
    ? verbBaseTerms(gloss)
    : termOf({ ...headwordOf(gloss), isVerb: true });
}
