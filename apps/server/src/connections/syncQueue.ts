/** Syncs are jobs in PostgreSQL, so they outlive a restart and run on one server only. */
import { CompiledQuery } from 'kysely';
import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { DbTransaction } from '../database';

const QUEUE = 'tool-sync';
/** A sync spends nearly all its time waiting for the tool, so one server runs several. */
const WORKERS = 8;

/** A job names no account. Its connection points to it, by `job_id`. */
export interface SyncJob {
  id: string;
  /** How many tries have failed before this one. */
  failures: number;
}

export interface SyncQueue {
  /** Gives the job's id. The job exists only if the transaction commits. */
  add(trx: DbTransaction, failures?: number, delayMs?: number): Promise<string>;
  /** False too for a job that was given up, after its servers died three times. */
  isPending(trx: DbTransaction, jobId: string | null): Promise<boolean>;
  drop(trx: DbTransaction, jobId: string | null): Promise<void>;
  work(run: (job: SyncJob) => Promise<void>): Promise<void>;
  /** Has this server look for jobs now, and not at its next poll. */
  wake(): void;
  close(): Promise<void>;
}

function within(trx: DbTransaction): PgBoss.ConnectionOptions {
  return {
    db: { executeSql: (text, values) => trx.executeQuery(CompiledQuery.raw(text, values)) },
  };
}

export async function openSyncQueue(connectionString: string, log: Logger): Promise<SyncQueue> {
  const boss = new PgBoss({ connectionString, max: 2, schedule: false });
  boss.on('error', err => log.warn({ err }, 'The queue of syncs met an error'));
  await boss.start();
  // These retries are for a server that died during a job. A tool's own failures queue a new job.
  await boss.createQueue(QUEUE, { name: QUEUE, retryLimit: 2, expireInMinutes: 30 });
  const workerIds: string[] = [];

  return {
    async add(trx, failures = 0, delayMs = 0) {
      const id = randomUUID();
      await boss.send(QUEUE, { failures }, { id, startAfter: delayMs / 1000, ...within(trx) });
      return id;
    },
    async isPending(trx, jobId) {
      const job =
        jobId && (await boss.getJobById(QUEUE, jobId, { includeArchive: false, ...within(trx) }));
      return job ? ['created', 'retry', 'active'].includes(job.state) : false;
    },
    async drop(trx, jobId) {
      if (jobId) await boss.deleteJob(QUEUE, jobId, within(trx));
    },
    async work(run) {
      while (workerIds.length < WORKERS) {
        workerIds.push(
          await boss.work<Omit<SyncJob, 'id'>>(QUEUE, ([{ id, data }]) => run({ id, ...data })),
        );
      }
    },
    wake: () => workerIds.forEach(id => boss.notifyWorker(id)),
    close: () => boss.stop({ timeout: 5000 }),
  };
}
