import { parseArgs } from 'node:util';
import { BUILD_FOLDER, DOWNLOADS_FOLDER, findSources } from '../dataFiles';
import { refreshDictionary } from '../refresh';
import { runCommand } from '../refusal';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      downloads: { type: 'string', default: DOWNLOADS_FOLDER },
      out: { type: 'string', default: BUILD_FOLDER },
    },
  });
  await refreshDictionary(findSources(values.downloads), values.out, console.log);
});
