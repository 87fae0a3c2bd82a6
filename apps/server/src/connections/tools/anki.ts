import { createReadStream } from 'node:fs';
import { text as readStream } from 'node:stream/consumers';
import { type Collection, readCollection } from '../files/ankiCollection';
import { unpackCollection } from '../files/ankiPackage';
import { readBytes } from '../files/fileContents';
import { readTextList } from '../files/textList';
import { readTables } from '../files/wordTable';
import type { StudyTool } from './studyTool';

const ZIP_MARK = 'PK';
const SQLITE_MARK = 'SQLite format 3';

const NO_REVIEWS =
  'This file holds no reviews, so it cannot tell what you find hard. For that, export a deck package with “Include scheduling information” on.';

/** A file is told by its first bytes, since a phone's picker may rename it. */
export async function readAnkiFile(path: string, now: number): Promise<Collection> {
  const opening = await readStream(createReadStream(path, { end: SQLITE_MARK.length }));
  if (opening.startsWith(ZIP_MARK)) return readCollection(await unpackCollection(path), now);
  if (opening.startsWith(SQLITE_MARK)) return readCollection(await readBytes(path), now);
  return { tables: await readTextList(path), cards: [] };
}

export const anki: StudyTool = {
  source: 'flashcards',
  async readFile(path, now) {
    const { tables, cards } = await readAnkiFile(path, now);
    const reviewed = cards.some(card => card.answeredAt !== null);
    return { ...readTables(tables), notice: reviewed ? undefined : NO_REVIEWS };
  },
};
