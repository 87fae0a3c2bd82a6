/** The ways that a word can be written, each with what a result shows for it. */
import { isSearchOnly } from '@fudemichi/dictionary';
import type { Form, Reading, Sense } from '../sources/jmdict';
import { belongsTo, readingOf } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { formCost } from './costs';

export interface WordForm {
  word: RankedWord;
  /** What is typed. */
  written: string;
  /** What is shown. For the reading ねこ, that is 猫 with ねこ. */
  text: string;
  reading: string;
  /** The senses that the word has when it is spelt and read so. */
  senses: Sense[];
  cost: number;
}

/** Often written in kana, though JMdict does not say so. */
const OFTEN_IN_KANA = new Set(
  '言う 行く 来る 見る 取る 上げる 良い 初めて 時 方 所 物 訳 内 後'.split(' '),
);

/** Whether it is the reading of a word that people write with kanji. */
export function isSpelledOut({ written, text }: WordForm): boolean {
  return written !== text && !OFTEN_IN_KANA.has(text);
}

function spellingFor(word: RankedWord, reading: Reading): string {
  if (word.text === word.reading) return reading.text;
  const spellings = word.spellings
    .filter(({ tags }) => !isSearchOnly(tags))
    .map(({ text }) => text);
  return [word.text, ...spellings].find(text => belongsTo(reading, text)) ?? reading.text;
}

/** A sense may be limited by spelling, by reading or by both. */
function sensesFor(word: RankedWord, text: string, reading: string): Sense[] {
  if (word.senses.every(({ onlyFor }) => onlyFor.length === 0)) return word.senses;
  const allows = ({ onlyFor }: Sense, forms: Form[], form: string): boolean =>
    onlyFor.includes(form) || !forms.some(each => onlyFor.includes(each.text));
  const senses = word.senses.filter(
    sense =>
      allows(sense, word.readings, reading) &&
      (text === reading || allows(sense, word.spellings, text)),
  );
  return senses.length > 0 ? senses : word.senses;
}

export function formsOf(word: RankedWord): WordForm[] {
  const toForm = (form: Form, ...pair: [string, string]): WordForm => {
    const [text, reading] = isSearchOnly(form.tags) ? [word.text, word.reading] : pair;
    const senses = sensesFor(word, text, reading);
    return { word, written: form.text, text, reading, senses, cost: formCost(word, form) };
  };
  return [
    ...word.spellings.map(form => toForm(form, form.text, readingOf(word, form.text))),
    ...word.readings.map(form => toForm(form, spellingFor(word, form), form.text)),
  ];
}
