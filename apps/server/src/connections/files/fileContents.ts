import { readFile, stat } from 'node:fs/promises';
import { MAX_STUDIED } from '../studied';

const MAX_UNPACKED_BYTES = 300_000_000;

/** Its message names the cause and the cure, and is shown to the learner. */
export class UnreadableFile extends Error {}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MAX_UNPACKED_BYTES) {
    throw new UnreadableFile('This file holds over 300 MB of cards. Export one deck at a time.');
  }
}

export function checkEntryCount(count: number): void {
  if (count > MAX_STUDIED) {
    throw new UnreadableFile(
      `This file has over ${MAX_STUDIED.toLocaleString('en')} entries. Split it, or export one deck at a time.`,
    );
  }
}

export async function readBytes(path: string): Promise<Buffer> {
  checkUnpackedSize((await stat(path)).size);
  return readFile(path);
}

export async function readText(path: string): Promise<string> {
  const bytes = await readBytes(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile(
      'This file is not UTF-8 text. Export it again. In a spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}
