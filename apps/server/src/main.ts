import { startServer } from './server';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const app = await startServer(readSettings(process.env));
  // Closing waits for the requests under way. The process then ends, having nothing left to do.
  // A signal can come twice, because npm passes on the one that a terminal or systemd sent to both.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= app.close()));
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to "localhost" has a code and an empty message.
  console.error(`The server did not start.\n${error.message || error.code}`);
  process.exit(1);
});
