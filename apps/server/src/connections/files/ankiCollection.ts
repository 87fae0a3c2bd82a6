/** Reads Anki's SQLite file, in schema 11 or in a later one. */
import type { Database } from '@fudemichi/dictionary';
import { asDatabase } from '@fudemichi/sqlite';
import { openInMemory } from '@fudemichi/sqlite/node';
import { z } from 'zod';
import { combine, type Standing } from '../studied';
import { standingOfCard, type Card } from './ankiCard';
import { DAMAGED } from './ankiPackage';
import { checkEntryCount, UnreadableFile } from './fileContents';
import type { Table } from './wordTable';

export interface Collection {
  /** The notes that have a card in play, by note type. */
  tables: Table[];
  cards: Card[];
}

const SUSPENDED_QUEUE = -1;

/** The header bytes that say which kind of journal a file uses: 1 for rollback, 2 for WAL. */
const JOURNAL_BYTES = [18, 20] as const;

/** Anki sorts names by a collation of its own, without which SQLite will not read `fields`. */
const DROP_ANKI_COLLATION = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'COLLATE unicase', 'COLLATE NOCASE');
  PRAGMA writable_schema = RESET;`;

/** Ease 1 is Again, and ease 0 a change of date that is no answer. */
const CARDS = `
  SELECT nid AS noteId, type, queue, ivl AS interval, iif(odid AND odue, odue, due) AS due,
    answeredAt, againAt
  FROM cards LEFT JOIN (
    SELECT cid, max(id) AS answeredAt, max(id) FILTER (WHERE ease = 1) AS againAt
    FROM revlog WHERE ease > 0 GROUP BY cid
  ) ON cid = cards.id`;

const modelsSchema = z.record(
  z.string(),
  z.object({ flds: z.array(z.object({ name: z.string() })) }),
);

/** A table with no rows yet for each note type, by its id. */
async function tablesOfNoteTypes(db: Database, models: string): Promise<Map<number, Table>> {
  // Schema 11 keeps note types as JSON. Later ones leave that column empty.
  const fields = models
    ? Object.entries(modelsSchema.parse(JSON.parse(models))).flatMap(([id, { flds }]) =>
        flds.map(({ name }) => ({ ntid: Number(id), name })),
      )
    : await db.select<{ ntid: number; name: string }>(
        'SELECT ntid, name FROM fields ORDER BY ntid, ord',
      );
  const tables = new Map<number, Table>();
  for (const { ntid, name } of fields) {
    tables.set(ntid, { names: [...(tables.get(ntid)?.names ?? []), name], rows: [] });
  }
  return tables;
}

async function readNotes(db: Database, now: number): Promise<Collection> {
  const [{ crt, models, noteCount }] = await db.select<{
    crt: number;
    models: string;
    noteCount: number;
  }>('SELECT crt, models, (SELECT count(*) FROM notes) AS noteCount FROM col');
  checkEntryCount(noteCount);

  const cards = await db.select<Card>(CARDS);
  const inPlay = cards.filter(({ queue }) => queue !== SUSPENDED_QUEUE);
  if (inPlay.length === 0 && noteCount > 0) {
    throw new UnreadableFile(
      'Every card in this file is suspended, so there is nothing to import.',
    );
  }
  const standings = new Map<number, Standing>();
  for (const card of inPlay) {
    const standing = standingOfCard(card, crt * 1000, now);
    standings.set(card.noteId, combine(standings.get(card.noteId) ?? standing, standing));
  }

  const tables = await tablesOfNoteTypes(db, models);
  const notes = await db.select<{ id: number; mid: number; flds: string }>(
    'SELECT id, mid, flds FROM notes',
  );
  for (const { id, mid, flds } of notes) {
    const standing = standings.get(id);
    const table = tables.get(mid) ?? { names: [], rows: [] };
    tables.set(mid, table);
    if (standing) table.rows.push({ cells: flds.split('\u001f'), standing });
  }
  return { tables: [...tables.values()], cards };
}

export async function readCollection(bytes: Buffer, now: number): Promise<Collection> {
  try {
    // Anki writes in WAL mode, which a database in memory cannot use.
    const connection = await openInMemory(bytes.fill(1, ...JOURNAL_BYTES));
    try {
      connection.exec(DROP_ANKI_COLLATION);
      return await readNotes(asDatabase(connection), now);
    } finally {
      connection.close();
    }
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile(DAMAGED, { cause: error });
  }
}
