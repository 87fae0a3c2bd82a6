/** Reading a deck and looking up its words takes seconds, so it is done on other threads. */
import { MINUTE_MS, type Tool } from '@fudemichi/study';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ApiError } from '../../errors';
import type { Report } from '../studied';
import type { Matched } from './sightings';
import type { FileTask, Refusal } from './worker';

const TIME_LIMIT_MS = 2 * MINUTE_MS;
const TOO_HEAVY = 'This file is too much to read at once. Split it, or export one deck at a time.';

export interface Importer {
  /** Throws a 422 that names the cause when the file gives nothing to import. */
  read(tool: Tool, path: string, now: number): Promise<Matched>;
  match(report: Report): Promise<Matched>;
  close(): Promise<void>;
}

export function openImporter(log: Logger): Importer {
  const pool = new Piscina({
    filename: require.resolve('./worker'),
    name: 'match',
    execArgv: ['--require', require.resolve('tsx/cjs')],
    // Each thread holds the dictionary in memory, so there are few and they do not linger.
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10 * MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 2048 },
  });
  pool.on('error', err => log.error({ err }, 'A thread of the importer failed'));

  function refuseIfTooHeavy(error: NodeJS.ErrnoException): Refusal {
    if (error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      return { refusal: TOO_HEAVY };
    }
    throw error;
  }

  return {
    async read(tool, path, now) {
      const task: FileTask = { tool, path, now };
      const result: Matched | Refusal = await pool
        .run(task, { name: 'read', signal: AbortSignal.timeout(TIME_LIMIT_MS) })
        .catch(refuseIfTooHeavy);
      if ('refusal' in result) throw new ApiError(422, 'unreadable_file', result.refusal);
      return result;
    },
    match: report => pool.run(report),
    close: () => pool.destroy(),
  };
}
