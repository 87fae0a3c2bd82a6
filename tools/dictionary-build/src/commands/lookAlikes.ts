/** Renews data/derived/look-alikes.tsv, which takes too long to work out in every build. */
import { writeFile } from 'node:fs/promises';
import { KANJIDIC_FILE, LOOK_ALIKES_FILE } from '../dataFiles';
import { listLookAlikes } from '../lookAlikes/lists';
import { runCommand } from '../refusal';
import { readKanjidic } from '../sources/kanjidic';
import { readStrokes } from '../sources/strokes';

runCommand(async () => {
  const lists = listLookAlikes(await readStrokes(), await readKanjidic(KANJIDIC_FILE));
  const rows = [...lists].map(([literal, list]) => `${literal}\t${list.join('')}\n`).sort();
  await writeFile(LOOK_ALIKES_FILE, `literal\tlook_alikes\n${rows.join('')}`);
  console.log(`Wrote the look-alikes of ${lists.size} characters.`);
});
