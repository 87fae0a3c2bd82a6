import type { Database } from './database';

/** The build writes this last, so that it makes up the file's final bytes. */
export const SEAL = 'end of dictionary';

/** Whether a copy of the file reached its end. It reads a page or two, whatever the file's size. */
export async function isWhole(db: Database): Promise<boolean> {
  try {
    const [seal] = await db.select<{ text: string }>('SELECT text FROM seal');
    return seal?.text === SEAL;
  } catch {
    // SQLite refuses a file that has fewer pages than its header says.
    return false;
  }
}
