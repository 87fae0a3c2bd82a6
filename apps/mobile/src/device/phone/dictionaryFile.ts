import type { Database, SqlValue } from '@fudemichi/dictionary';
import { open, type DB } from '@op-engineering/op-sqlite';
import type { DictionaryFile } from '../services';
import { NativeAppFiles } from './specs/NativeAppFiles';

let connection: DB | null = null;

async function connect({ afresh }: { afresh: boolean }): Promise<Database> {
  // An open connection would keep a deleted copy's space from the new one.
  connection?.close();
  connection = null;

  const location = await NativeAppFiles.dictionaryFolder(afresh);
  const db = open({ name: 'dictionary.sqlite', location, readOnly: true });
  connection = db;
  // On Android, SQLite may find no folder for the temporary file of a large sort.
  await db.execute('PRAGMA temp_store = MEMORY');
  return {
    select: async <Row>(sql: string, values?: SqlValue[]) =>
      (await db.execute(sql, values)).rows as Row[],
  };
}

export const dictionaryFile: DictionaryFile = {
  open: () => connect({ afresh: false }),
  replace: () => connect({ afresh: true }),
};
