import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a function that writes a file and returns its path. The files go when the suite ends. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'fudemichi-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (contents: string | Uint8Array) => {
    const path = join(folder, randomUUID());
    writeFileSync(path, contents);
    return path;
  };
}
