import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DOWNLOADS } from './dataFiles';
import { Refusal } from './refusal';
import { readJmdict } from './sources/jmdict';
import { readKanjidic } from './sources/kanjidic';
import { readTatoeba } from './sources/tatoeba';

type Say = (line: string) => void;

const FILES = [
  { name: DOWNLOADS.words, holds: 'words', read: readJmdict },
  { name: DOWNLOADS.kanji, holds: 'kanji', read: readKanjidic },
  { name: DOWNLOADS.sentences, holds: 'sentences', read: readTatoeba },
];

const MEGABYTE = 1e6;

/** Downloads today's sources. None replaces its old file until all have been read to their end. */
export async function updateDownloads(address: string, folder: string, say: Say): Promise<void> {
  await mkdir(folder, { recursive: true });
  const staging = await mkdtemp(join(folder, 'partial-'));
  try {
    for (const { name, holds, read } of FILES) {
      const url = `${address.replace(/\/$/, '')}/${name}`;
      say(`Downloading ${url}`);
      try {
        await writeFile(join(staging, name), download(url, say));
        const { length } = await read(join(staging, name));
        if (length === 0) throw new Error(`it has no ${holds}`);
        say(`  ${length.toLocaleString('en')} ${holds}`);
      } catch (error) {
        throw new Refusal(
          `${name} did not arrive whole: ${reasonOf(error)}. Nothing was replaced.`,
        );
      }
    }
    for (const { name } of FILES) await rename(join(staging, name), join(folder, name));
  } finally {
    await rm(staging, { recursive: true });
  }
}

async function* download(url: string, say: Say): AsyncIterable<Uint8Array> {
  // The files are packed already, and `fetch` would unpack whatever it had asked to have packed.
  const response = await fetch(url, { headers: { 'accept-encoding': 'identity' } });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);

  const size = Number(response.headers.get('content-length'));
  const total = size ? ` of ${(size / MEGABYTE).toFixed(1)}` : '';
  let received = 0;
  for await (const chunk of response.body) {
    const before = Math.floor(received / MEGABYTE);
    received += chunk.length;
    const megabytes = Math.floor(received / MEGABYTE);
    if (megabytes > before) say(`  ${megabytes}${total} MB`);
    yield chunk;
  }
}

/** `fetch` says only "fetch failed", and keeps what went wrong in the cause. */
function reasonOf(error: unknown): string {
  const { message, cause } = error as Error;
  return (cause as Error | undefined)?.message || message;
}
