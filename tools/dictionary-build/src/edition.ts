import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Sources } from './dataFiles';
import { writtenFiles } from './sources/written';

const EDITION_LENGTH = 12;

/** The build runs as one bundle, so this file holds all the code that shapes the dictionary. */
const PROGRAM = __filename;

/** A hash of everything that a build reads: the same inputs always give the same edition. */
export async function editionOf({ writtenFolder, ...files }: Sources): Promise<string> {
  const hash = createHash('sha256');
  for (const file of [PROGRAM, ...Object.values(files), ...(await writtenFiles(writtenFolder))]) {
    if (file) hash.update(await readFile(file));
  }
  return hash.digest('hex').slice(0, EDITION_LENGTH);
}
