import { startServer } from './server';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const app = await startServer(readSettings(process.env));
  // pg-boss can leave a timer running for good when it is stopped in the middle of a poll.
  const stop = (): Promise<void> => app.close().then(() => process.exit());
  // A signal can come twice, because npm passes on the one that a terminal or systemd sent to both.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to "localhost" has a code and an empty message.
  console.error(`The server did not start.\n${error.message || error.code}`);
  process.exit(1);
});
