import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { Sources } from './dataFiles';
import { writtenFiles } from './sources/written';

const EDITION_LENGTH = 12;

/** A hash of everything that a build reads: the same inputs always give the same edition. */
export async function editionOf({ writtenFolder, ...files }: Sources): Promise<string> {
  const data = [...Object.values(files), ...(await writtenFiles(writtenFolder))];
  const hash = createHash('sha256');
  for (const file of [...data, ...codeFiles()]) {
    if (file) hash.update(await readFile(file));
  }
  return hash.digest('hex').slice(0, EDITION_LENGTH);
}

/** Our own modules that this process has loaded, and the list of the libraries that they use. */
function codeFiles(): string[] {
  const loaded = Object.keys(require.cache).filter(
    file => !file.split(sep).includes('node_modules'),
  );
  return [...loaded.sort(), join(__dirname, '../package.json')];
}
