/** Builds Anki's files, with the tables and columns that an importer reads. */
import { closeToBytes, insertRows, openInMemory } from '@fudemichi/sqlite/node';
import { zipSync } from 'fflate';

type Generation = 'anki2' | 'anki21' | 'anki21b';

export interface TestCard {
  type?: number;
  queue?: number;
  due?: number;
  ivl?: number;
  odue?: number;
  odid?: number;
  answers?: [time: number, ease: number][];
}

export interface TestNote {
  /** Notes with the same field names, in the same order, share a note type. */
  fields: Record<string, string>;
  madeAt?: number;
  cards?: TestCard[];
}

export const COLLECTION_MADE_AT = Date.UTC(2020, 0);

const TABLES = `
  CREATE TABLE col (crt, ver, models);
  CREATE TABLE notes (id INTEGER PRIMARY KEY, mid, flds);
  CREATE TABLE cards (id INTEGER PRIMARY KEY, nid, type, queue, due, ivl, odue, odid);
  CREATE TABLE revlog (id INTEGER PRIMARY KEY, cid INTEGER, ease);`;
const FIELDS_TABLE = `
  CREATE TABLE fields (ntid, ord, name TEXT COLLATE NOCASE, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE UNIQUE INDEX idx_fields_name_ntid ON fields (name, ntid);`;
const USE_ANKI_COLLATION = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'NOCASE', 'unicase');`;

async function ankiCollection(notes: TestNote[], ver: 11 | 18): Promise<Uint8Array> {
  const namesOf = (note: TestNote) => Object.keys(note.fields).join();
  const noteTypes = [...new Set(notes.map(namesOf))];
  const fields = noteTypes.map((names, ntid) =>
    names.split(',').map((name, ord) => ({ ntid, ord, name })),
  );
  const models = ver === 11 ? JSON.stringify({ ...fields.map(flds => ({ flds })) }) : '';
  const noteId = (index: number) => notes[index].madeAt ?? COLLECTION_MADE_AT + index;
  const cards = notes.flatMap((note, index) =>
    (note.cards ?? [{}]).map(card => ({ ...card, nid: noteId(index) })),
  );
  const unstudied = { type: 0, queue: 0, due: 1, ivl: 0, odue: 0, odid: 0 };

  const db = await openInMemory();
  db.exec(TABLES);
  insertRows(db, 'col', [{ crt: COLLECTION_MADE_AT / 1000, ver, models }]);
  insertRows(
    db,
    'notes',
    notes.map((note, index) => ({
      id: noteId(index),
      mid: noteTypes.indexOf(namesOf(note)),
      flds: Object.values(note.fields).join('\u001f'),
    })),
  );
  insertRows(
    db,
    'cards',
    cards.map(({ answers: _answers, ...card }, id) => ({ id, ...unstudied, ...card })),
  );
  insertRows(
    db,
    'revlog',
    cards.flatMap(({ answers = [] }, cid) => answers.map(([id, ease]) => ({ id, cid, ease }))),
  );
  if (ver === 18) {
    db.exec(FIELDS_TABLE);
    insertRows(db, 'fields', fields.flat());
    db.exec(USE_ANKI_COLLATION);
  }
  return closeToBytes(db);
}

export const ZSTD_BLOCK_BYTES = 128 * 1024;

/**
 * A zstd frame that, like Anki's, does not state its size. Node 20 cannot compress zstd, so a
 * block is either bytes stored as they are, or a count of zeros.
 */
export function zstdFrame(blocks: (Uint8Array | number)[]): Buffer {
  const frameHeader = Buffer.from('28b52ffd0058', 'hex');
  const parts = blocks.flatMap((block, index) => {
    const [kind, size, body] =
      typeof block === 'number' ? [1, block, Buffer.of(0)] : [0, block.length, block];
    const header = Buffer.alloc(3);
    header.writeUIntLE(size * 8 + kind * 2 + Number(index === blocks.length - 1), 0, 3);
    return [header, body];
  });
  return Buffer.concat([frameHeader, ...parts]);
}

function inBlocks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / ZSTD_BLOCK_BYTES) }, (_, index) =>
    bytes.subarray(index * ZSTD_BLOCK_BYTES, (index + 1) * ZSTD_BLOCK_BYTES),
  );
}

/** What is in a package. The two newer kinds also hold a dummy collection for older Ankis. */
export async function packageEntries(
  notes: TestNote[],
  generation: Generation,
): Promise<Record<string, Uint8Array>> {
  if (generation === 'anki2') return { 'collection.anki2': await ankiCollection(notes, 11) };
  const dummy = await ankiCollection([{ fields: { Front: '最新版に更新してください' } }], 11);
  const [version, collection] =
    generation === 'anki21'
      ? [2, await ankiCollection(notes, 11)]
      : [3, zstdFrame(inBlocks(await ankiCollection(notes, 18)))];
  return {
    meta: Uint8Array.of(8, version),
    'collection.anki2': dummy,
    [`collection.${generation}`]: collection,
  };
}

export async function ankiPackage(
  notes: TestNote[],
  generation: Generation = 'anki21b',
): Promise<Uint8Array> {
  return zipSync(await packageEntries(notes, generation));
}
