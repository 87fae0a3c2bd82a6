import { isKana, isKatakana, kanaRomaji } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import type { Drawing } from '../sources/strokes';
import type { ListedKanji } from './kanjiList';

interface CharacterSources {
  kanji: readonly ListedKanji[];
  drawings: ReadonlyMap<string, Drawing>;
  lookAlikes: ReadonlyMap<string, string>;
  summaries: ReadonlyMap<string, string>;
}

/** These have no sound of their own. */
const MARKS: Record<string, string | undefined> = {
  ー: 'long vowel mark',
  々: 'repeat mark',
  ゝ: 'repeat mark',
  ヽ: 'repeat mark',
  ゞ: 'voiced repeat mark',
  ヾ: 'voiced repeat mark',
};

export function writeCharacters(
  connection: Connection,
  { kanji, drawings, lookAlikes, summaries }: CharacterSources,
): void {
  const shared = (literal: string): object => ({
    literal,
    strokes: drawings.get(literal)?.strokes ?? [],
    number_positions: drawings.get(literal)?.numberPositions ?? [],
    look_alikes: lookAlikes.get(literal) ?? '',
  });

  const kanaAndMarks = [...drawings.values()]
    .filter(({ literal }) => isKana(literal) || MARKS[literal])
    .map(({ literal, strokes }) => ({
      ...shared(literal),
      type: scriptOf(literal),
      meanings: MARKS[literal] ? [MARKS[literal]] : [],
      on_readings: [],
      kun_readings: [],
      romaji: /^[a-z]+$/.exec(kanaRomaji(literal))?.[0],
      stroke_count: strokes.length,
    }));
  insertRows(connection, 'characters', kanaAndMarks);

  const kanjiRows = kanji.map(each => ({
    ...shared(each.literal),
    type: 'kanji',
    meanings: each.meanings,
    on_readings: each.onReadings,
    kun_readings: each.kunReadings,
    stroke_count: each.strokeCount,
    jlpt: each.jlpt,
    grade: each.grade,
    radical: each.radical,
    summary: summaries.get(each.literal),
  }));
  insertRows(connection, 'characters', kanjiRows);
}

function scriptOf(literal: string): string {
  if (!isKana(literal)) return 'kanji';
  return isKatakana(literal) ? 'katakana' : 'hiragana';
}
