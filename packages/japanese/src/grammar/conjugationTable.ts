import { ENDINGS } from './endings';
import type { Stage } from './stages';
import { stemOf, type WordClass } from './wordClasses';

export interface ConjugationRow {
  label: string;
  plain: string;
  /** Null where the form has no polite counterpart in everyday use. */
  polite: string | null;
}

type Row = [label: string, plain: string[], polite?: string[]];

const withPolite = (label: string, ...names: string[]): Row => [label, names, [...names, 'polite']];

/** A word gets the rows that the grammar has endings for, so an adjective has no passive. */
const STATE_ROWS: Row[] = [
  withPolite('Present'),
  withPolite('Negative', 'negative'),
  withPolite('Past', 'past'),
  withPolite('Past negative', 'negative', 'past'),
  ['Te-form', ['te-form']],
  ['If', ['if']],
  ['When, if', ['when']],
  ['Before a noun', ['before a noun']],
  ['Adverb', ['adverb']],
];

const ACTION_ROWS: Row[] = [
  withPolite('Progressive', 'progressive'),
  withPolite('Want to', 'want to'),
  withPolite('Volitional', 'volitional'),
  ['Command', ['command'], ['request']],
  withPolite('Potential', 'potential'),
  withPolite('Passive', 'passive'),
  withPolite('Causative', 'causative'),
  withPolite('Causative passive', 'causative', 'passive'),
];

/** Nobody does these on purpose, so できられる and 見えろ are not Japanese. */
const STATE_VERBS = /(でき|出来|見え|聞こえ|要|ござ|御座)る$/;

/** 分かる already means "can understand", and 分かれる is another verb. */
const UNDERSTAND = /(分か|解|判)る$/;

/** 愛する borrows endings from 愛す: 愛さない. After a kanji read with a last っ or ん, する does not. */
const STRICT_SURU = /[察達発接罰熱決脱徹屈失逸欲律喫滅没絶圧列反関面瀕冠扮存産偏]する$/;

function rowsFor(word: string, wordClass: WordClass): Row[] {
  if (wordClass === 'v5r-i' || STATE_VERBS.test(word)) return STATE_ROWS;
  // The command of a respectful verb, such as ください, is already polite.
  if (wordClass === 'v5aru') return [...STATE_ROWS, ['Command', ['command']]];
  const hasPotential = !UNDERSTAND.test(word) && !STRICT_SURU.test(word);
  return [...STATE_ROWS, ...ACTION_ROWS].filter(([label]) => hasPotential || label !== 'Potential');
}

/** The standard endings that have these names. "Polite" goes wherever the grammar puts it. */
function writeEndings(stage: Stage, names: string[]): string | null {
  if (stage === 'end') return names.length === 0 ? '' : null;
  for (const [kana, next, name] of ENDINGS[stage] ?? []) {
    const wanted = name === 'polite' ? names.indexOf(name) : 0;
    if (name && !name.split(' or ').includes(names[wanted])) continue;
    const rest = writeEndings(next, name ? names.filter((_, index) => index !== wanted) : names);
    if (rest !== null) return kana + rest;
  }
  return null;
}

export function conjugationTable(word: string, wordClass: WordClass): ConjugationRow[] {
  const stem = stemOf(word, STRICT_SURU.test(word) ? 'vs-i' : wordClass);
  if (!stem) return [];
  const isAru = wordClass === 'v5r-i';

  const conjugate = (names: string[]): string | null => {
    const endings = writeEndings(stem.root, names);
    if (endings === null) return null;
    const form = stem.text + endings;
    // ある is the one verb that loses its stem in the negative.
    return isAru ? form.replace(/.ら(ない|なかった)$/, '$1') : form;
  };

  return rowsFor(word, wordClass).flatMap(([label, plainNames, politeNames]) => {
    const plain = conjugate(plainNames);
    return plain ? [{ label, plain, polite: politeNames ? conjugate(politeNames) : null }] : [];
  });
}
