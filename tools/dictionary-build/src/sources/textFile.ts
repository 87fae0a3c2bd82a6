import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

const CHUNK_BYTES = 256 * 1024;

/** The text of a UTF-8 file in pieces, unpacked when its name ends in `.gz`. */
export function textPieces(file: string): AsyncIterable<string> {
  const bytes = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  if (!file.endsWith('.gz')) return bytes.setEncoding('utf8');
  // An error in either stream reaches whoever reads the last, so the callback has nothing to do.
  return pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => {}).setEncoding('utf8');
}

export async function readText(file: string): Promise<string> {
  let text = '';
  for await (const piece of textPieces(file)) text += piece;
  return text;
}
