import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { BUILD_FOLDER, DOWNLOADS_FOLDER, findSources, REPOSITORY } from '../dataFiles';
import { refreshDictionary } from '../refresh';
import { runCommand } from '../refusal';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      downloads: { type: 'string', default: DOWNLOADS_FOLDER },
      out: { type: 'string', default: BUILD_FOLDER },
    },
  });
  const sources = findSources(resolve(REPOSITORY, values.downloads));
  await refreshDictionary(sources, resolve(REPOSITORY, values.out), console.log);
});
