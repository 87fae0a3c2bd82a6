import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildDictionary } from './build';
import type { Sources } from './dataFiles';
import { editionOf } from './edition';
import { replaceFile } from './replaceFile';
import type { SearchTablesStarter } from './searchTables';

/** Builds the dictionary into a folder, unless the one there comes from the same inputs. */
export async function refreshDictionary(
  sources: Sources,
  folder: string,
  say: (line: string) => void,
  startSearch?: SearchTablesStarter,
): Promise<void> {
  const file = join(folder, 'dictionary.sqlite');
  const labelFile = join(folder, 'dictionary.json');
  const label = `${JSON.stringify({ edition: await editionOf(sources) })}\n`;

  if (!sources.sentences) {
    say('Only our own phrases are included. `npm run data:update` adds Tatoeba’s 150,000.');
  }
  if ([file, labelFile].every(existsSync) && (await readFile(labelFile, 'utf8')) === label) {
    say('The dictionary is up to date.');
    return;
  }

  const started = Date.now();
  const seconds = (): string => `${Math.round((Date.now() - started) / 1000)} s`;
  say('Building the dictionary');
  const announce = (step: string): void => say(`${seconds().padStart(6)}  ${step}`);
  const bytes = await buildDictionary(sources, announce, startSearch);
  await mkdir(folder, { recursive: true });
  await replaceFile(file, bytes);
  await replaceFile(labelFile, label);
  say(`Built the dictionary in ${seconds()}: ${Math.round(bytes.length / 1e6)} MB.`);
}
