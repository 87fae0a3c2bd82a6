/** Renews the snapshot of strokes from a folder of KanjiVG's SVG files. */
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { STROKES_FILE } from '../dataFiles';
import { readKanjiVg } from '../sources/kanjiVg';
import { Refusal, runCommand } from '../refusal';

runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Refusal('Usage: npm run data:strokes -- <KanjiVG’s kanji folder>');
  const drawings = await readKanjiVg(folder);
  if (drawings.length === 0) throw new Refusal(`${folder} has no files such as 05f85.svg.`);
  const lines = drawings.map(drawing => `${JSON.stringify(drawing)}\n`);
  await writeFile(STROKES_FILE, gzipSync(lines.join(''), { level: 9 }));
  console.log(`Wrote the strokes of ${drawings.length} characters.`);
});
