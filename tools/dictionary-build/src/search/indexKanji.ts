import { englishWords, wholeGlossTerms } from '@fudemichi/dictionary';
import { toHiragana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import type { Kanji } from '../sources/kanjidic';

/** Several hundred kanji are read コウ. */
const MAX_KANJI_PER_KEY = 24;

/** Each list is in KANJIDIC's order, which has the main meaning or reading first. */
function keyListsOf({ meanings, onReadings, kunReadings }: Kanji): string[][][] {
  const readingKeys = (reading: string): string[] => {
    const [stem, okurigana = ''] = toHiragana(reading).replace(/-/g, '').split('.');
    return [stem + okurigana, stem];
  };
  return [
    meanings.map(meaning => wholeGlossTerms(englishWords(meaning.replace(/\(.*?\)/g, '')))),
    onReadings.map(readingKeys),
    kunReadings.map(readingKeys),
  ];
}

/** `kanji` come with the most common first. */
export function indexKanji(connection: Connection, kanji: readonly Kanji[]): void {
  const listings = kanji.flatMap((each, rank) =>
    keyListsOf(each).flatMap(list =>
      list.map((keys, place) => ({
        literal: each.literal,
        keys,
        cost: (rank + 500) * (place > 0 ? 2 : 1),
      })),
    ),
  );
  const byKey = indexBy(
    cheapestFirst(listings, ({ cost }) => cost),
    ({ keys }) => keys,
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
