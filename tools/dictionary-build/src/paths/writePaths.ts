import { isKana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { indexBy } from '../lists';
import type { NumberedPhrase } from '../phrases/writePhrases';
import type { Headword } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { isPlain, standsByItself } from '../words/wordKinds';
import type { PlannedPath, PlannedUnit } from './plan';

const MOST_WORDS = 10;
const MOST_PHRASES = 10;
/** Longer ones are tiring to write one character at a time. */
const LONGEST_PHRASE = 18;
const WELL_KNOWN = 10_000;
const DRAWL = /[ぁ-ゖ]ー/;
const POLITE_ENDING = /(です|でした|ます|ました|ません|ましょう|ください)[かねよ]?。$/;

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
  const plainWords = words.filter(word => word.common && isPlain(word) && !DRAWL.test(word.text));
  // 埋める is two words, but there is only one way to write it.
  const byText = indexBy(plainWords.filter(isWorthWriting), word => [word.text]);
  const goodWords = [...byText.values()].map(([word]) => word);
  const vocabulary = new Set(plainWords);
  const goodPhrases = phrases.filter(
    phrase =>
      phrase.text.length <= LONGEST_PHRASE &&
      (phrase.quality === 'own' || isTextbookSentence(phrase, vocabulary)),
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
  // In kana, or with a capital in English, a little-used word is mostly a plant, a place or a brand.
  const mustBeWellKnown = isKana(word.text) || /^[A-Z]/.test(word.senses[0].glosses[0]);
  return (
    word.text.length > 1 && standsByItself(word) && (!mustBeWellKnown || word.number <= WELL_KNOWN)
  );
}

/** Tatoeba has slang, jokes and names. A polite sentence made only of plain words is safe to set. */
function isTextbookSentence(
  { text, quality, links }: NumberedPhrase,
  vocabulary: ReadonlySet<Headword>,
): boolean {
  const lettersInWords = links.reduce((sum, link) => sum + link.end - link.start, 0);
  return (
    quality !== 'crude' &&
    POLITE_ENDING.test(text) &&
    lettersInWords === text.replace(/[、。]/g, '').length &&
    links.every(link => vocabulary.has(link.word))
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
