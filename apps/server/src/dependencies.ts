import type { Logger } from 'pino';
import { connectToMail, type Mailer } from './accounts/mail';
import { connectToDatabase, type Db, migrate } from './database';
import { createLog } from './log';
import type { Settings } from './settings';

/** Everything outside the process that the routes use. */
export interface Dependencies {
  settings: Settings;
  log: Logger;
  now(): number;
  db: Db;
  mailer: Mailer;
}

/** What the dev entry or a test may hand in, where a setting is not enough. */
export interface Surroundings {
  log?: Logger;
  now?(): number;
}

export async function openDependencies(
  settings: Settings,
  { log = createLog(settings.LOG_LEVEL), now = Date.now }: Surroundings,
): Promise<Dependencies> {
  const db = connectToDatabase(settings.DATABASE_URL, log);
  await migrate(db);
  const mailer = connectToMail(settings, log);
  return { settings, log, now, db, mailer };
}

export async function closeDependencies({ db }: Dependencies): Promise<void> {
  await db.destroy();
}
