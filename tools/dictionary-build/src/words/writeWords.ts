import {
  packFurigana,
  wordId,
  type StoredReading,
  type StoredSense,
  type StoredSpelling,
} from '@fudemichi/dictionary';
import type { AlignFurigana, FuriganaPart } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { mapLazily } from '../lists';
import type { Reading } from '../sources/jmdict';
import type { PitchOf } from '../sources/pitch';
import { findCompounds } from './compounds';
import { belongsTo, type Headword } from './headwords';
import type { WordIds } from './ids';
import type { RankedWord } from './ranking';
import { findRelated } from './related';

interface WordSources {
  words: readonly RankedWord[];
  ids: WordIds<RankedWord>;
  summaries: ReadonlyMap<Headword, string>;
  pitchOf: PitchOf;
  align: AlignFurigana;
}

export function writeWords(
  connection: Connection,
  { words, ids, summaries, pitchOf, align }: WordSources,
): void {
  const allCompounds = findCompounds(words);
  const allRelated = findRelated(words);

  const rows = mapLazily(words, word => {
    const { number, text, reading, common } = word;
    const id = ids.own.get(word);
    const compounds = allCompounds.get(word) ?? [];
    return {
      number,
      id: id === wordId(text, reading) ? null : id,
      text,
      reading,
      furigana: packFurigana(furiganaOf(word, align)),
      common,
      senses: word.senses.map(({ glosses, partsOfSpeech, tags, notes, onlyFor }) =>
        trimmed<StoredSense>([glosses, partsOfSpeech, tags, notes, onlyFor]),
      ),
      spellings: word.spellings.map(each => trimmed<StoredSpelling>([each.text, each.tags])),
      readings: word.readings.map(each => storedReading(word, each, pitchOf)),
      compounds: numbersOf(compounds),
      related: numbersOf(allRelated.get(word)?.filter(other => !compounds.includes(other))),
      summary: summaries.get(word),
    };
  });
  insertRows(connection, 'words', rows);
  insertRows(
    connection,
    'word_ids',
    mapLazily(ids.owners, ([id, word]) => ({ id, word: word.number })),
  );
}

export function furiganaOf(
  { text, reading }: Pick<Headword, 'text' | 'reading'>,
  align: AlignFurigana,
): FuriganaPart[] {
  if (text === reading) return [{ text }];
  return align(text, reading) ?? [{ text, reading }];
}

function storedReading(word: Headword, reading: Reading, pitchOf: PitchOf): StoredReading {
  const spellings = word.spellings.map(spelling => spelling.text);
  const forms = spellings.length > 0 ? spellings : word.readings.map(each => each.text);
  const notFor = spellings.filter(spelling => !belongsTo(reading, spelling));
  return trimmed([reading.text, pitchOf(forms, reading.text), reading.tags, notFor]);
}

function trimmed<Stored extends (string | unknown[] | undefined)[]>(stored: Stored): Stored {
  while (stored.length > 1 && stored.at(-1)?.length === 0) stored.pop();
  return stored;
}

function numbersOf(words: RankedWord[] = []): number[] | null {
  return words.length > 0 ? words.map(word => word.number) : null;
}
