import { DAY_MS, MINUTE_MS } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import { newClientAddress, startTestServer } from '../../../test/testServer';
import { startServer } from '../../server';
import { readSettings } from '../../settings';
import { clientOf } from '../client';

const PROXY = '192.0.2.1';
const CLIENT = '198.51.100.7';

let server;

beforeAll(async () => {
  server = await startTestServer({ settings: { TRUST_PROXY: PROXY } });
});
afterAll(() => server.stop());
beforeEach(() => server.passTime(DAY_MS));

const newEmail = () => `${randomUUID()}@example.com`;

function post(url, { email = newEmail(), from = newClientAddress(), headers, app = server.app }) {
  const payload = { email, code: '000000' };
  return app.inject({ method: 'POST', url, payload, remoteAddress: from, headers });
}

async function countAllowed(times, send) {
  const replies = await Promise.all(Array.from({ length: times }, send));
  return replies.filter(reply => reply.statusCode !== 429).length;
}

test.each([
  ['codes for an address', 5, '/auth/request', { email: 'learner@example.com' }],
  ['codes for a client', 60, '/auth/request', { from: CLIENT }],
  ['guesses for a client', 120, '/auth/verify', { from: CLIENT }],
])('%s stop at %i, even when asked for all at once', async (_, max, url, sender) => {
  expect(await countAllowed(max + 3, () => post(url, sender))).toBe(max);
});

test('guesses at an address’s live codes stop at 30 in a day', async () => {
  const email = newEmail();
  let allowed = 0;

  for (let codes = 0; codes < 8; codes += 1) {
    server.passTime(15 * MINUTE_MS);
    await post('/auth/request', { email });
    allowed += await countAllowed(4, () => post('/auth/verify', { email }));
  }

  expect(allowed).toBe(30);
});

test('guesses while an address has no code do not lock it out', async () => {
  const email = newEmail();
  await countAllowed(31, () => post('/auth/verify', { email }));

  await expect(server.signIn(email)).resolves.toMatchObject({ email });
});

describe('once an address has had its five codes', () => {
  const email = 'learner@example.com';
  beforeEach(() => countAllowed(5, () => post('/auth/request', { email })));

  test('the refusal says how long to wait', async () => {
    server.passTime(5 * MINUTE_MS);

    const reply = await post('/auth/request', { email });

    expect(reply.json().message).toBe('Too many tries. Try again in 10 minutes.');
    expect(Number(reply.headers['retry-after'])).toBeCloseTo(600, -2);
  });

  test('it may ask again after the wait', async () => {
    server.passTime(15 * MINUTE_MS);

    expect((await post('/auth/request', { email })).statusCode).toBe(204);
  });

  test('a second server on the same database refuses it too', async () => {
    const settings = readSettings({ ...server.environment, LOG_LEVEL: 'silent' });
    const app = await startServer(settings, { now: server.now });

    const reply = await post('/auth/request', { email, app });
    await app.close();

    expect(reply.statusCode).toBe(429);
  });
});

test.each([
  ['believed from the trusted proxy', PROXY, 121],
  ['ignored from anyone else', CLIENT, 120],
])('X-Forwarded-For is %s', async (_, from, allowed) => {
  const guess = () =>
    post('/auth/verify', { from, headers: { 'x-forwarded-for': newClientAddress() } });

  expect(await countAllowed(121, guess)).toBe(allowed);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:198.51.100.7', '198.51.100.7', true],
  ['::ffff:198.51.100.7', '::ffff:198.51.100.8', false],
])('%s and %s are one client: %s', (a, b, same) => {
  expect(clientOf({ ip: a }) === clientOf({ ip: b })).toBe(same);
});
