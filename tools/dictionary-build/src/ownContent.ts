/** Checks our own summaries and phrases against the dictionary, and ties each to its item. */
import { wordId } from '@fudemichi/dictionary';
import { hasJapanese, type AlignFurigana, type FuriganaPart } from '@fudemichi/japanese';
import { indexBy } from './lists';
import { Refusal } from './refusal';
import type { Kanji } from './sources/kanjidic';
import type { TableRow } from './sources/table';
import type { Written } from './sources/written';
import { pairsOf, type Headword } from './words/headwords';

export interface OwnPhrase {
  text: string;
  furigana: FuriganaPart[];
  translation: string;
}

interface OwnContent {
  /** By literal. */
  kanjiSummaries: Map<string, string>;
  wordSummaries: Map<Headword, string>;
  phrases: OwnPhrase[];
}

/** What a row is about and what to keep of it, or what is wrong with it. */
type Checked<Key, Value> = [item: Key, value: Value] | string;

/** Refuses with every fault at once. `words` come most everyday first, which settles homographs. */
export function checkOwnContent(
  written: Written,
  kanji: readonly Kanji[],
  words: readonly Headword[],
  align: AlignFurigana,
): OwnContent {
  const faults: string[] = [];

  function accept<Row extends TableRow<never>, Key, Value>(
    rows: Row[],
    check: (row: Row) => Checked<Key, Value>,
  ): Map<Key, Value> {
    const accepted = new Map<Key, Value>();
    const places = new Map<Key, string>();
    for (const row of rows) {
      const empty = Object.entries(row).find(([, cell]) => cell === '');
      const checked = empty ? `the ${empty[0]} is missing` : check(row);
      if (typeof checked === 'string') {
        faults.push(`${row.place}: ${checked}`);
      } else if (places.has(checked[0])) {
        faults.push(`${row.place}: a duplicate of ${places.get(checked[0])}`);
      } else {
        accepted.set(...checked);
        places.set(checked[0], row.place);
      }
    }
    return accepted;
  }

  const literals = new Set(kanji.map(each => each.literal));
  const kanjiSummaries = accept(written.kanjiSummaries, row =>
    literals.has(row.kanji) ? [row.kanji, row.summary] : `${row.kanji} is not a known kanji`,
  );

  const findWord = wordFinder(words, written.wordSummaries);
  const wordSummaries = accept(written.wordSummaries, row => {
    const word = findWord(row.word, row.reading);
    return word ? [word, row.summary] : `${row.word} (${row.reading}) is not a known word`;
  });

  const phrases = accept(written.phrases, ({ text, reading, translation }) => {
    const furigana = hasJapanese(text) && align(text, reading);
    return furigana
      ? [text, { text, furigana, translation }]
      : `${reading} cannot be aligned with ${text}`;
  });

  if (faults.length > 0) throw new Refusal(['data/written has faults:', ...faults].join('\n  '));
  return { kanjiSummaries, wordSummaries, phrases: [...phrases.values()] };
}

function wordFinder(
  words: readonly Headword[],
  wanted: readonly { reading: string }[],
): (spelling: string, reading: string) => Headword | undefined {
  const readings = new Set(wanted.map(row => row.reading));
  const byId = indexBy(
    words.filter(word => word.readings.some(reading => readings.has(reading.text))),
    word => pairsOf(word).map(pair => wordId(...pair)),
  );
  return (spelling, reading) => {
    const candidates = byId.get(wordId(spelling, reading)) ?? [];
    return candidates.find(word => word.text === spelling) ?? candidates[0];
  };
}
