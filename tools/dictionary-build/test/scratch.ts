import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const root = mkdtempSync(join(tmpdir(), 'fudemichi-dictionary-'));

afterAll(() => rmSync(root, { recursive: true }));

export const scratchFolder = () => mkdtempSync(join(root, 'case-'));

/** Packs the content when the name ends in `.gz`. */
export function scratchFile(name: string, content: string | Buffer, folder = scratchFolder()) {
  const file = join(folder, name);
  writeFileSync(file, name.endsWith('.gz') ? gzipSync(content) : content);
  return file;
}
