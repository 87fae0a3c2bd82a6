/** The server for development. Its mail goes to a local catcher, which prints the code. */
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { startFakeProviders } from '../test/fakeProviders';
import { startMailCatcher } from '../test/mailCatcher';
import { ensureDatabase } from '../test/postgres';
import { openSampleLearners, SAMPLE_TOKENS } from './sampleLearners';

const DEV_DATABASE = 'fudemichi_dev';

/** Always the same, so that what it encrypted can be read after a restart. */
const DEV_SECRET_KEY = Buffer.alloc(32, 'development only').toString('base64');

async function main(): Promise<void> {
  let databaseUrl: string;
  try {
    databaseUrl = await ensureDatabase(DEV_DATABASE);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(`No PostgreSQL to use (${message || code}), so the app runs without its server.`);
    return;
  }

  const mail = await startMailCatcher(({ to, code }) => {
    console.log(`Sign-in code for ${to}: ${code}`);
  });
  const settings = readSettings({
    MAIL_FROM: 'Fudemichi <sign-in@example.com>',
    SECRET_KEY: DEV_SECRET_KEY,
    HOST: '127.0.0.1',
    PORT: '4000',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
  });
  const providers = await startFakeProviders();
  openSampleLearners(providers, Date.now());
  const app = await startServer(settings, { providers });
  console.log(`The server is at ${app.listeningOrigin}. Sign-in codes will be printed here.`);
  console.log(SAMPLE_TOKENS);
}

main().catch((error: Error) => {
  console.error(`The server did not start: ${error.message}`);
  process.exit(1);
});
