import { isWhole, type Database } from '@fudemichi/dictionary';
import type { DictionaryFile } from '../device/services';

async function checked(opening: Promise<Database>): Promise<Database> {
  const db = await opening;
  if (await isWhole(db)) return db;
  throw new Error('The copy of the dictionary is cut short');
}

/** A kill or a full disk can leave half a copy on the device. Then it is made again. */
export function openDictionary(file: DictionaryFile): Promise<Database> {
  return checked(file.open()).catch(() => checked(file.replace()));
}
