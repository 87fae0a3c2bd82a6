import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { aProgressRow } from '../../test/rows';
import { spawnServer } from '../../test/serverProcess';
import { startTestServer } from '../../test/testServer';
import { lockAccount } from '../accounts/lock';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const WAITING_FOR_A_LOCK = sql`
  select pid from pg_stat_activity
  where datname = current_database() and wait_event = 'transactionid'`;

/** Starts a push, and runs `meanwhile` while the server is in the middle of it. */
async function pushInterrupted(url, meanwhile) {
  const { token, accountId } = await server.signIn();
  let reply;
  await server.db.transaction().execute(async trx => {
    await lockAccount(trx, accountId);
    reply = fetch(`${url}/progress`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ progress: [aProgressRow()] }),
    });
    while ((await WAITING_FOR_A_LOCK.execute(server.db)).rows.length === 0) await sleep(20);
    await meanwhile();
  });
  return reply;
}

test('the health route answers with no token', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test.each([
  [404, 'not_found', { url: '/nowhere' }],
  [400, 'bad_request', { url: '/%zz' }],
  [400, 'bad_request', { body: '{"email":', headers: { 'content-type': 'application/json' } }],
  [415, 'bad_request', { body: '<email/>', headers: { 'content-type': 'text/xml' } }],
  [413, 'too_large', { body: { email: 'x'.repeat(100_000) } }],
])('a %i has the one error shape, with the code %s', async (status, code, request) => {
  const reply = await server.app.inject({ method: 'POST', url: '/auth/request', ...request });

  expect([reply.statusCode, reply.json()]).toEqual([status, { code, message: expect.any(String) }]);
});

test.each([
  ['DELETE', '/me', 204],
  ['POST', '/connections/jpdb/sync', 404],
  ['PUT', '/progress', 400],
])('%s %s takes an empty JSON body as no body, and answers %i', async (method, url, status) => {
  const { token } = await server.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  expect((await server.app.inject({ method, url, headers })).statusCode).toBe(status);
});

test('a reply may not be cached', async () => {
  const reply = await (await server.signIn()).send('GET', '/progress');

  expect(reply.headers['cache-control']).toBe('no-store');
});

test('the dev entry with no PostgreSQL says so in one line, and ends without an error', () => {
  const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', '../../dev/main.ts'], {
    cwd: __dirname,
    // This folder has no PostgreSQL socket in it.
    env: { PGHOST: __dirname },
    encoding: 'utf8',
  });

  expect([status, stdout]).toEqual([0, expect.stringMatching(/^No PostgreSQL to use .*\n$/)]);
});

describe('the production entry', () => {
  test('refuses to start without a setting, and names it', async () => {
    await expect(spawnServer({ ...server.environment, SMTP_URL: '' })).rejects.toThrow(
      'The setting SMTP_URL is missing.',
    );
  });

  test('on SIGTERM, even a repeated one, finishes the request under way, then ends', async () => {
    const running = await spawnServer(server.environment);
    const ended = once(running.process, 'exit');

    const reply = await pushInterrupted(running.url, async () => {
      running.process.kill('SIGTERM');
      await sleep(200);
      running.process.kill('SIGTERM');
    });

    const [exitCode] = await ended;
    expect([reply.status, exitCode]).toEqual([200, 0]);
  });

  test('on SIGTERM, does not wait for a connection that has asked nothing', async () => {
    const running = await spawnServer(server.environment);
    const { hostname, port } = new URL(running.url);
    const unused = connect(Number(port), hostname);
    await once(unused, 'connect');

    const reply = await pushInterrupted(running.url, async () => {
      running.process.kill('SIGTERM');
      await once(unused, 'close');
    });

    expect(reply.status).toBe(200);
  });

  test('fails one request, and carries on, when PostgreSQL drops its connection', async () => {
    const running = await spawnServer(server.environment);

    const reply = await pushInterrupted(running.url, () =>
      sql`select pg_terminate_backend(pid) from (${WAITING_FOR_A_LOCK}) waiting`.execute(server.db),
    );
    const health = await fetch(`${running.url}/health`).finally(() => running.process.kill());

    expect([reply.status, health.status]).toEqual([500, 200]);
  });
});
