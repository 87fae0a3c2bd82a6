import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { googleError, startFakeGooglePlay } from '../../../test/fakeStores/googlePlay';
import { startTestServer } from '../../../test/testServer';
import { isRefunded } from '../refunds';

const VOIDED = ['voided-on-page-1', 'voided-on-page-2'];
const keyFile = join(tmpdir(), `${randomUUID()}.json`);

let play;
let server;

beforeAll(async () => {
  // Google's library would otherwise set up any proxy that the environment names.
  process.env.NO_PROXY = '.googleapis.com';
  play = await startFakeGooglePlay();
  play.voided = VOIDED;
  await writeFile(keyFile, play.keyFile);
  server = await startTestServer({
    settings: { GOOGLE_SERVICE_ACCOUNT: keyFile },
    googleFetch: play.fetch,
  });
  // The server collects the refunds in the background once it listens.
  while (!(await isRefunded(server.db, 'google', VOIDED[1]))) await sleep(20);
});
afterAll(() => Promise.all([server.stop(), play.stop(), rm(keyFile)]));
afterEach(() => {
  play.fault = null;
});

function buy({ token = randomUUID(), productId = UNLOCK_PRODUCT_ID, state = 'PURCHASED' } = {}) {
  play.purchases.set(token, {
    productLineItem: [{ productId }],
    purchaseStateContext: { purchaseState: state },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });
  return token;
}

async function verify(proof) {
  const payload = { store: 'google', proof };
  return (await server.app.inject({ method: 'POST', url: '/purchases/verify', payload })).json();
}

test.each([
  [{ state: 'PURCHASED' }, { status: 'valid' }],
  [{ state: 'PENDING' }, { status: 'unverified', reason: 'pending' }],
  [{ state: 'CANCELLED' }, { status: 'refused', reason: 'refunded' }],
  [{ productId: 'other' }, { status: 'refused', reason: 'wrong_product' }],
])('a purchase with %j is %j', async (purchase, verdict) => {
  expect(await verify(buy(purchase))).toEqual(verdict);
});

test('a token that Google does not know is refused', async () => {
  expect(await verify('made-up')).toEqual({ status: 'refused', reason: 'not_genuine' });
});

test.each(VOIDED)('%s is refused, though it still reads as purchased', async token => {
  expect(await verify(buy({ token }))).toEqual({ status: 'refused', reason: 'refunded' });
});

test.each([
  ['PURCHASED', 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'],
  ['PENDING', 'ACKNOWLEDGEMENT_STATE_PENDING'],
])('verifying a %s purchase leaves it in %s', async (state, acknowledgement) => {
  const token = buy({ state });

  await verify(token);

  expect(play.purchases.get(token).acknowledgementState).toBe(acknowledgement);
});

test('a purchase is valid even when its acknowledgement fails', async () => {
  play.fault = { path: ':acknowledge', ...googleError(400, 'invalid') };

  expect(await verify(buy())).toEqual({ status: 'valid' });
});

test.each([
  ['an outage', { path: '/purchases', ...googleError(503, 'backendError') }],
  ['a spent quota', { path: '/purchases', ...googleError(429, 'rateLimitExceeded') }],
  ['a missing permission', { path: '/purchases', ...googleError(401, 'permissionDenied') }],
  ['an app not yet listed', { path: '/purchases', ...googleError(404, 'applicationNotFound') }],
  ['a lapsed service account', { path: '/token', status: 400, body: { error: 'invalid_grant' } }],
])('%s is never a refusal', async (_, fault) => {
  play.fault = fault;

  expect(await verify(buy())).toEqual({ status: 'unverified', reason: 'store_unavailable' });
});

test.each(['/productsv2', ':acknowledge'])(
  'a network error on %s does not log the token',
  async path => {
    play.fault = { path };
    const token = buy();

    await verify(token);

    expect(server.logLines.join('')).not.toContain(token);
  },
);
