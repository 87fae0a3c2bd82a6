/** An .apkg or .colpkg is a zip. Only its collection is read, never its media. */
import { crc32 } from 'node:zlib';
import { Decompress } from 'fzstd';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { checkUnpackedSize, UnreadableFile } from './fileContents';

const ZSTD_COLLECTION = 'collection.anki21b';
/** Newest first. Beside a newer collection, `collection.anki2` is a dummy with one note. */
const COLLECTIONS = [ZSTD_COLLECTION, 'collection.anki21', 'collection.anki2'];
/** Two bytes of protobuf, of which the second is the package's version: 3 for the newest kind. */
const META = 'meta';

export const DAMAGED = 'This Anki file is damaged or cut short. Export it again.';

async function readEntry(zip: ZipFile, entry: Entry): Promise<Buffer> {
  checkUnpackedSize(entry.uncompressedSize);
  const chunks: Uint8Array[] = [];
  let size = 0;
  const keep = (chunk: Uint8Array): void => {
    size += chunk.length;
    // Anki's zstd frames do not state their size, so it is counted as it comes.
    checkUnpackedSize(size);
    chunks.push(chunk);
  };
  const zstd = entry.fileName === ZSTD_COLLECTION ? new Decompress(keep) : undefined;

  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    if (zstd) zstd.push(chunk);
    else keep(chunk);
  }
  zstd?.push(new Uint8Array(), true);
  if (checksum !== entry.crc32) throw new UnreadableFile(DAMAGED);
  return Buffer.concat(chunks);
}

async function findCollection(zip: ZipFile): Promise<Entry> {
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    if ([META, ...COLLECTIONS].includes(entry.fileName)) entries.set(entry.fileName, entry);
  }
  const collection = COLLECTIONS.map(name => entries.get(name)).find(Boolean);
  if (!collection) {
    throw new UnreadableFile(
      'This archive holds no Anki collection. Export an .apkg or .colpkg from Anki.',
    );
  }
  const meta = entries.get(META);
  if (meta) {
    const version = (await readEntry(zip, meta))[1];
    if (version > COLLECTIONS.length) {
      throw new UnreadableFile(
        'This file is from a newer Anki. Export it again with “Support older Anki versions” on.',
      );
    }
    if (collection.fileName !== COLLECTIONS.at(-version)) throw new UnreadableFile(DAMAGED);
  }
  return collection;
}

/** The bytes of the package's SQLite file. */
export async function unpackCollection(path: string): Promise<Buffer> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(path, { autoClose: false });
    return await readEntry(zip, await findCollection(zip));
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile(DAMAGED, { cause: error });
  } finally {
    zip?.close();
  }
}
