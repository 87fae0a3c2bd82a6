import { rename, rm, writeFile } from 'node:fs/promises';

/** Writes under another name and then renames, so that no reader ever finds half a file. */
export async function replaceFile(file: string, content: string | Uint8Array): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  try {
    await writeFile(partial, content);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
