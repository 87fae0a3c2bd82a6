import { asDatabase } from '@fudemichi/sqlite';
import { openInMemory } from '@fudemichi/sqlite/node';
import { buildDictionary } from '../src/build';
import type { Sources } from '../src/dataFiles';
import { jmdict, KANJIDIC, tsv, type SampleWord } from './formats';
import { scratchFile, scratchFolder } from './scratch';

interface Contents {
  words?: SampleWord[];
  sentences?: string;
  /** The files of data/written, by name. */
  written?: Record<string, string>;
}

export const BOOK = { spellings: ['本'], readings: ['ほん'], gloss: 'book' };

/** The splitter counts on する, whose empty stem sorts before any text. */
const SURU = { readings: ['する'], gloss: 'to do', partOfSpeech: 'vs-i', lists: ['ichi1'] };

const ONE_STROKE = { strokes: ['M20,50c20,0,40,0,70,0'], numberPositions: [[10, 50]], parts: [] };

export function smallSources({ words = [BOOK], sentences, written = {} }: Contents = {}): Sources {
  const writtenFolder = scratchFolder();
  for (const [name, text] of Object.entries(written)) scratchFile(name, text, writtenFolder);
  return {
    words: scratchFile('words.xml', jmdict([...words, SURU])),
    kanji: scratchFile('kanji.xml', KANJIDIC),
    sentences: sentences ? scratchFile('examples.utf', sentences) : null,
    strokes: scratchFile('strokes.jsonl', JSON.stringify({ literal: 'ー', ...ONE_STROKE })),
    pitch: scratchFile('pitch.tsv', ''),
    jlpt: scratchFile('jlpt.tsv', tsv(['level', 'kanji'])),
    radicals: scratchFile('radicals.tsv', tsv(['radical', 'meaning'])),
    lookAlikes: scratchFile('look-alikes.tsv', tsv(['literal', 'look_alikes'])),
    writtenFolder,
  };
}

/** The real build, on a handful of entries. */
export async function smallDictionary(contents: Contents) {
  return asDatabase(await openInMemory(await buildDictionary(smallSources(contents), () => {})));
}
