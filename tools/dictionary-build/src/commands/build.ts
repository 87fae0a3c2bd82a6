import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parentPort, workerData } from 'node:worker_threads';
import { BUILD_FOLDER, DOWNLOADS_FOLDER, findSources, REPOSITORY } from '../dataFiles';
import { refreshDictionary } from '../refresh';
import { runCommand } from '../refusal';
import { inSecondThread, serveSearchTables } from '../searchTables';

async function build(): Promise<void> {
  const { values } = parseArgs({
    options: {
      downloads: { type: 'string', default: DOWNLOADS_FOLDER },
      out: { type: 'string', default: BUILD_FOLDER },
    },
  });
  const sources = findSources(resolve(REPOSITORY, values.downloads));
  const folder = resolve(REPOSITORY, values.out);
  await refreshDictionary(sources, folder, console.log, inSecondThread(__filename));
}

if (parentPort) serveSearchTables(parentPort, workerData);
else runCommand(build);
