import { englishWords, wholeGlossTerms } from '@fudemichi/dictionary';
import { toHiragana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import type { Kanji } from '../sources/kanjidic';

/** Several hundred kanji are read コウ. */
const MAX_KANJI_PER_KEY = 24;

/** Keeps the very first kanji from leading with their last meaning. */
const RANK_OFFSET = 500;
/** A kanji counts as this many times rarer for a meaning or reading that is not its first. */
const LATER_FACTOR = 2;
/** And for a reading without its okurigana: き is 木 before it is the start of 決める. */
const STEM_FACTOR = 3;

type Key = [key: string, factor: number];

function keysOfReading(reading: string): Key[] {
  const [stem, okurigana = ''] = toHiragana(reading).replace(/-/g, '').split('.');
  return [
    [stem + okurigana, 1],
    [stem, STEM_FACTOR],
  ];
}

function keysOfMeaning(meaning: string): Key[] {
  return wholeGlossTerms(englishWords(meaning.replace(/\(.*?\)/g, ''))).map(term => [term, 1]);
}

/** KANJIDIC has the main meaning or reading first in each list. */
function keysOf({ meanings, onReadings, kunReadings }: Kanji): Key[] {
  const lists = [
    meanings.map(keysOfMeaning),
    onReadings.map(keysOfReading),
    kunReadings.map(keysOfReading),
  ];
  return lists.flatMap(([first = [], ...later]) => [
    ...first,
    ...later.flat().map(([key, factor]): Key => [key, factor * LATER_FACTOR]),
  ]);
}

/** `kanji` come with the most common first. */
export function indexKanji(connection: Connection, kanji: readonly Kanji[]): void {
  const listings = kanji.flatMap((each, rank) =>
    keysOf(each).map(([key, factor]) => ({
      literal: each.literal,
      key,
      cost: (rank + RANK_OFFSET) * factor,
    })),
  );
  const byKey = indexBy(
    cheapestFirst(listings, ({ cost }) => cost),
    ({ key }) => [key],
  );
  insertRows(
    connection,
    'kanji_keys',
    [...byKey].map(([key, found]) => ({
      key,
      literals: [...new Set(found.map(({ literal }) => literal))]
        .slice(0, MAX_KANJI_PER_KEY)
        .join(''),
    })),
  );
}
