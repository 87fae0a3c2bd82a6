import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

/** The text of a UTF-8 file, unpacked when its name ends in `.gz`. */
export async function readText(file: string): Promise<string> {
  const bytes = await readFile(file);
  return (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
}
