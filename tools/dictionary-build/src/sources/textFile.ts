import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { Refusal } from '../refusal';

const CHUNK_BYTES = 256 * 1024;

/** The text of a UTF-8 file in pieces, unpacked when its name ends in `.gz`. */
export async function* textPieces(file: string): AsyncIterable<string> {
  const bytes = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  // An error in either stream reaches whoever reads the last, so the callback has nothing to do.
  const unpacked = file.endsWith('.gz')
    ? pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
    : bytes;
  try {
    yield* unpacked.setEncoding('utf8');
  } catch (cause) {
    throw new Refusal(`${file} cannot be read: ${(cause as Error).message}.`, { cause });
  }
}

export async function readText(file: string): Promise<string> {
  let text = '';
  for await (const piece of textPieces(file)) text += piece;
  return text;
}
