import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const PRODUCTION_ENTRY = join(__dirname, '../src/main.ts');

export interface ServerProcess {
  url: string;
  process: ChildProcess;
}

/** The least that a server needs, on a free local port. */
export function localEnvironment(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Fudemichi <sign-in@example.com>',
    SECRET_KEY: randomBytes(32).toString('base64'),
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the production entry with only these settings. Rejects with its words if it gives up. */
export async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', PRODUCTION_ENTRY], {
    cwd: __dirname,
    env: environment,
  });
  const complaint = text(child.stderr);
  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/listening at (http:[^"]+)/)?.[1];
    if (url) {
      // A log that nobody reads would fill the pipe and stall the server.
      setImmediate(() => child.stdout.resume());
      return { url, process: child };
    }
  }
  throw new Error(await complaint);
}
