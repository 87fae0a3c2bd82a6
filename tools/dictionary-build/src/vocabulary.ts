import { furiganaAligner, type AlignFurigana } from '@fudemichi/japanese';
import { listKanji, type ListedKanji } from './characters/kanjiList';
import type { Sources } from './dataFiles';
import { readJmdict } from './sources/jmdict';
import { readKanjidic } from './sources/kanjidic';
import { readStrokes, type Drawing } from './sources/strokes';
import { readTable } from './sources/table';
import { readWritten, type Written } from './sources/written';
import { toHeadword } from './words/headwords';
import { mendMisplacedIds } from './words/misplacedIds';
import { scoreWords, type ScoredWord } from './words/ranking';

export interface Vocabulary {
  written: Written;
  drawings: Map<string, Drawing>;
  /** Common first. */
  kanji: ListedKanji[];
  /** Most everyday first, as far as can be told without the sentences. */
  headwords: ScoredWord[];
  align: AlignFurigana;
}

export async function readVocabulary(sources: Sources): Promise<Vocabulary> {
  const written = await readWritten(sources.writtenFolder);
  const drawings = await readStrokes(sources.strokes);
  const jlptLists = await readTable(sources.jlpt, ['level', 'kanji']);
  const kanji = listKanji(await readKanjidic(sources.kanji), drawings, jlptLists);
  const readings = new Map(
    kanji.map(each => [each.literal, [...each.onReadings, ...each.kunReadings]]),
  );
  const align = furiganaAligner(literal => readings.get(literal) ?? []);

  const entries = await readJmdict(sources.words);
  mendMisplacedIds(entries);
  const headwords = scoreWords(entries.map(toHeadword), written.everydayWords);
  return { written, drawings, kanji, headwords, align };
}
