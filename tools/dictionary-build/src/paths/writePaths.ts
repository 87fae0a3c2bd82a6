import { isKana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { indexBy } from '../lists';
import type { NumberedPhrase } from '../phrases/writePhrases';
import { isFitToOffer, isUnusual, standsByItself } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import type { PlannedPath, PlannedUnit } from './plan';

const MOST_WORDS = 10;
const MOST_PHRASES = 10;
/** Longer ones are tiring to write one character at a time. */
const LONGEST_PHRASE = 18;

/** `words` and `phrases` come best first. */
export function writePaths(
  connection: Connection,
  paths: readonly PlannedPath[],
  words: readonly RankedWord[],
  phrases: readonly NumberedPhrase[],
): void {
  insertRows(
    connection,
    'paths',
    paths.map(({ id, series, title }) => ({ id, series, title })),
  );
  const goodWords = words.filter(isWorthWriting);
  const goodPhrases = phrases.filter(
    ({ quality, text }) => ['own', 'checked'].includes(quality) && text.length <= LONGEST_PHRASE,
  );

  for (const [series, seriesPaths] of indexBy(paths, path => [path.series])) {
    const unitFor = firstUnitFor(
      seriesPaths.flatMap(path => path.units),
      character => series !== 'kana' && (isKana(character) || character === '々'),
    );
    const wordsOf = indexBy(goodWords, word => unitFor(word.text));
    const phrasesOf = indexBy(goodPhrases, phrase => unitFor(phrase.text));

    const rows = seriesPaths.flatMap(path =>
      path.units.map(unit => ({
        ...unit,
        path: path.id,
        literals: unit.literals.join(''),
        words: (wordsOf.get(unit) ?? []).slice(0, MOST_WORDS).map(word => word.number),
        phrases: (phrasesOf.get(unit) ?? []).slice(0, MOST_PHRASES).map(phrase => phrase.number),
      })),
    );
    insertRows(connection, 'units', rows);
  }
}

function isWorthWriting(word: RankedWord): boolean {
  return (
    word.common &&
    word.text.length > 1 &&
    standsByItself(word) &&
    isFitToOffer(word) &&
    !isUnusual(word)
  );
}

/** Gives the unit that teaches the last character that a text needs, or none if no unit does. */
function firstUnitFor(
  units: readonly PlannedUnit[],
  isKnownBefore: (character: string) => boolean,
): (text: string) => PlannedUnit[] {
  const places = new Map(units.flatMap((unit, place) => unit.literals.map(each => [each, place])));
  return text => {
    const needed = (text.match(/[\p{L}\p{N}]/gu) ?? []).filter(each => !isKnownBefore(each));
    const unit = units[Math.max(...needed.map(character => places.get(character) ?? Infinity))];
    return unit ? [unit] : [];
  };
}
