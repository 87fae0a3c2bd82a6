import type { Logger } from 'pino';
import { connectToMail, type Mailer } from './accounts/mail';
import { type Importer, openImporter } from './connections/importing/importer';
import { openSyncQueue, type SyncQueue } from './connections/syncQueue';
import { LIVE_PROVIDERS, type Providers, providersWithout } from './connections/tools';
import { connectToDatabase, type Db, migrate } from './database';
import { createLog } from './log';
import { type AppStore, connectToAppStore } from './purchases/apple';
import { connectToGooglePlay, type GooglePlay } from './purchases/google';
import type { Settings } from './settings';

/** Everything outside the process that the routes use. */
export interface Dependencies {
  settings: Settings;
  log: Logger;
  now(): number;
  db: Db;
  mailer: Mailer;
  providers: Providers;
  syncQueue: SyncQueue;
  importer: Importer;
  /** Each is null when its settings are not given. */
  stores: { apple: AppStore | null; google: GooglePlay | null };
}

/** What the dev entry or a test may hand in, where a setting is not enough. */
export interface Surroundings {
  log?: Logger;
  now?(): number;
  providers?: Providers;
  /** Carries all requests to Google, whose library has a fixed address for signing in. */
  googleFetch?: typeof fetch;
}

export async function openDependencies(
  settings: Settings,
  {
    log = createLog(settings.LOG_LEVEL),
    now = Date.now,
    providers = LIVE_PROVIDERS,
    googleFetch,
  }: Surroundings,
): Promise<Dependencies> {
  const db = connectToDatabase(settings.DATABASE_URL, log);
  await migrate(db);
  const mailer = connectToMail(settings, log);
  const stores = {
    apple: connectToAppStore(settings),
    google: connectToGooglePlay(settings, log, googleFetch),
  };
  return {
    settings,
    log,
    now,
    db,
    mailer,
    stores,
    providers: providersWithout(providers, settings.TOOLS_OFF),
    syncQueue: await openSyncQueue(settings.DATABASE_URL, log),
    importer: openImporter(log),
  };
}

export async function closeDependencies({ db, syncQueue, importer }: Dependencies): Promise<void> {
  await syncQueue.close();
  await importer.close();
  await db.destroy();
}
