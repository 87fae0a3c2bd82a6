/** Chooses the column that holds a table's words. */
import { isKana } from '@fudemichi/japanese';
import { isChosenByLearner } from './columnNames';
import { type Column, isVaried, share, usesKanji } from './columns';

interface Choice {
  word: Column;
  kana: Column | undefined;
  /** Whether nothing but its place or its shortness speaks for the word's column. */
  isGuess: boolean;
}

const LONGEST_USUAL_WORD = 8;

function fullest(columns: Column[]): number {
  return Math.max(0, ...columns.map(({ texts }) => texts.length));
}

function isFull({ texts }: Column, rivals: Column[]): boolean {
  return texts.length >= 0.8 * fullest(rivals);
}

function isShort({ texts }: Column): boolean {
  return share(texts, text => text.length <= LONGEST_USUAL_WORD) > 0.5;
}

function isNamedWord({ role }: Column): boolean {
  return role === 'word';
}

/** If not, it is a deck of sentences, whatever short notes some of them have. */
function hasColumnOfWords(columns: Column[]): boolean {
  return columns.filter(isShort).some(column => isFull(column, columns) || isNamedWord(column));
}

/** What marks the word's column, surest first. A sign that no column shows is passed over. */
const SIGNS_OF_THE_WORD: ((column: Column, rivals: Column[]) => boolean)[] = [
  ({ name }, rivals) => isChosenByLearner(name) && rivals.filter(isNamedWord).length === 1,
  ({ role }) => role !== 'aside',
  (column, rivals) => column.hasCloze || (isNamedWord(column) && rivals.some(one => one.hasCloze)),
  column => isVaried(column) || isNamedWord(column),
  (column, rivals) => (hasColumnOfWords(rivals) ? isShort(column) : isFull(column, rivals)),
  isNamedWord,
  usesKanji,
  isFull,
];

/** A beginner's list may give every word in kana, and kanji beside only a few. */
function couldSpell(column: Column, fuller: Column[]): boolean {
  const kana = fuller.filter(({ role }) => role !== 'aside');
  const isBeside = kana.some(({ index }) => Math.abs(index - column.index) === 1);
  const isAllJapanese = column.texts.length === column.filled;
  return (
    usesKanji(column) &&
    !kana.some(usesKanji) &&
    (isNamedWord(column) || (isBeside && isAllJapanese))
  );
}

function candidatesAmong(all: Column[]): Column[] {
  const columns = all.filter(({ role }) => role !== 'chinese');
  const fuller = columns.filter(({ texts }) => texts.length > fullest(columns) / 5);
  return columns.filter(column => fuller.includes(column) || couldSpell(column, fuller));
}

/** Long texts before short ones are definitions of words, or else sentences with a note each. */
function followsLongTexts(word: Column, columns: Column[]): boolean {
  const earlier = columns.filter(({ index, role }) => index < word.index && role !== 'aside');
  return !isNamedWord(word) && earlier.some(column => !isShort(column) && usesKanji(column));
}

export function chooseColumns(all: Column[]): Choice | undefined {
  const columns = candidatesAmong(all);
  const [word, ...asLikely] = SIGNS_OF_THE_WORD.reduce((rivals, sign) => {
    const marked = rivals.filter(column => sign(column, rivals));
    return marked.length > 0 ? marked : rivals;
  }, columns);
  if (!word) return undefined;

  const kana = columns.find(
    column => column !== word && column.role !== 'aside' && share(column.texts, isKana) > 0.5,
  );
  return { word, kana, isGuess: asLikely.length > 0 || followsLongTexts(word, columns) };
}
