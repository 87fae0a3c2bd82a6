import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const REPOSITORY = join(__dirname, '../../..');

const inData = (path: string): string => join(REPOSITORY, 'data', path);

export const BUILD_FOLDER = inData('build');
export const DOWNLOADS_FOLDER = inData('downloads');
export const STROKES_FILE = inData('snapshot/strokes.jsonl.gz');
export const KANJIDIC_FILE = inData('snapshot/kanjidic2.xml.gz');
export const LOOK_ALIKES_FILE = inData('derived/look-alikes.tsv');

/** What `npm run data:update` fetches, under the names that the EDRDG gives them. */
export const DOWNLOADS = {
  words: 'JMdict_e.gz',
  kanji: 'kanjidic2.xml.gz',
  sentences: 'examples.utf.gz',
};

/** The paths of everything that a dictionary is built from. */
export interface Sources {
  words: string;
  kanji: string;
  /** Null until the Tatoeba sentences are downloaded. */
  sentences: string | null;
  strokes: string;
  pitch: string;
  jlpt: string;
  radicals: string;
  lookAlikes: string;
  writtenFolder: string;
}

/** The committed snapshot, with any newer download in the place of its file. */
export function findSources(downloadsFolder = DOWNLOADS_FOLDER): Sources {
  const downloaded = (name: string): string | null => {
    const path = join(downloadsFolder, name);
    return existsSync(path) ? path : null;
  };
  return {
    words: downloaded(DOWNLOADS.words) ?? inData('snapshot/words.xml.gz'),
    kanji: downloaded(DOWNLOADS.kanji) ?? KANJIDIC_FILE,
    sentences: downloaded(DOWNLOADS.sentences),
    strokes: STROKES_FILE,
    pitch: inData('snapshot/pitch.tsv.gz'),
    jlpt: inData('snapshot/jlpt.tsv'),
    radicals: inData('snapshot/radicals.tsv'),
    lookAlikes: LOOK_ALIKES_FILE,
    writtenFolder: inData('written'),
  };
}
