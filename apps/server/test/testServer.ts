import type { SignInReply } from '@fudemichi/protocol';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { randomBytes, randomUUID } from 'node:crypto';
import { connectToDatabase, type Db } from '../src/database';
import type { Surroundings } from '../src/dependencies';
import { createLog } from '../src/log';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { type MailCatcher, startMailCatcher } from './mailCatcher';
import { createTestDatabase } from './postgres';
import { localEnvironment } from './serverProcess';

export interface TestUser {
  email: string;
  token: string;
  accountId: string;
  /** A request with this user's token. */
  send(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
  ): Promise<LightMyRequestResponse>;
}

export interface TestServer {
  app: FastifyInstance;
  url: string;
  /** The settings that it runs on. A second server given these shares its database. */
  environment: Record<string, string>;
  db: Db;
  mail: MailCatcher;
  logLines: string[];
  /** The server's clock: the real one, plus all that `passTime` has added. */
  now(): number;
  passTime(millis: number): void;
  /** Signs in with a mailed code. With no address, it makes a new account. */
  signIn(email?: string): Promise<TestUser>;
  stop(): Promise<void>;
}

interface TestServerOptions extends Omit<Surroundings, 'log' | 'now'> {
  settings?: Record<string, string>;
}

/** Labels an injected request as coming from a new client, so that tests share no rate limit. */
export function newClientAddress(): string {
  return `10.${randomBytes(3).join('.')}`;
}

async function signIn(app: FastifyInstance, mail: MailCatcher, email: string): Promise<TestUser> {
  const post = { method: 'POST', remoteAddress: newClientAddress() } as const;
  await app.inject({ ...post, url: '/auth/request', payload: { email } });
  const code = mail.codeFor(email);
  const reply = await app.inject({ ...post, url: '/auth/verify', payload: { email, code } });
  if (reply.statusCode !== 200) throw new Error(`Signing in failed: ${reply.body}`);
  const { token, account_id } = reply.json<SignInReply>();
  const headers = { authorization: `Bearer ${token}` };
  return {
    email,
    token,
    accountId: account_id,
    send: (method, url, payload) => app.inject({ method, url, payload, headers }),
  };
}

/** The real server on a free local port, with a database and a mail catcher of its own. */
export async function startTestServer({
  settings,
  // No test may reach a real study tool.
  providers = {},
  ...surroundings
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const mail = await startMailCatcher();
  const environment = { ...localEnvironment(database.url, mail.url), ...settings };
  const logLines: string[] = [];
  const log = createLog('info', { write: line => logLines.push(line) });
  let timePassed = 0;
  const now = () => Date.now() + timePassed;
  const app = await startServer(readSettings(environment), {
    ...surroundings,
    providers,
    log,
    now,
  });
  const db = connectToDatabase(environment.DATABASE_URL, log);

  return {
    app,
    url: app.listeningOrigin,
    environment,
    db,
    mail,
    logLines,
    now,
    passTime(millis) {
      timePassed += millis;
    },
    signIn: (email = `${randomUUID()}@example.com`) => signIn(app, mail, email),
    async stop() {
      await Promise.all([app.close(), db.destroy(), mail.stop()]);
      await database.drop();
    },
  };
}
