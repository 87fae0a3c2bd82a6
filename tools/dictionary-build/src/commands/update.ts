import { parseArgs } from 'node:util';
import { DOWNLOADS_FOLDER } from '../dataFiles';
import { runCommand } from '../refusal';
import { updateDownloads } from '../update';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      from: { type: 'string', default: 'https://www.edrdg.org/pub/Nihongo' },
      downloads: { type: 'string', default: DOWNLOADS_FOLDER },
    },
  });
  await updateDownloads(values.from, values.downloads, console.log);
});
