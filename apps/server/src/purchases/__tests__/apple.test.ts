import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAppleSigner, SIGNED_AT } from '../../../test/fakeStores/appleSigner';
import { startTestServer } from '../../../test/testServer';
import { APP_ID } from '../store';

const APPLE_APP_ID = 1234567890;
const rootFile = join(tmpdir(), `${randomUUID()}.cer`);
const apple = createAppleSigner();
const forger = createAppleSigner();

let server;
let purchase;

beforeAll(async () => {
  await writeFile(rootFile, apple.rootCertificate);
  server = await startTestServer({
    settings: { APPLE_APP_ID: String(APPLE_APP_ID), APPLE_ROOT_CERTIFICATES: rootFile },
  });
});
afterAll(() => Promise.all([server.stop(), rm(rootFile)]));
beforeEach(() => {
  purchase = {
    originalTransactionId: randomUUID(),
    bundleId: APP_ID,
    productId: UNLOCK_PRODUCT_ID,
    type: 'Non-Consumable',
    environment: 'Production',
    signedDate: SIGNED_AT,
  };
});

const post = (url, payload) => server.app.inject({ method: 'POST', url, payload });
const verify = async proof => (await post('/purchases/verify', { store: 'apple', proof })).json();

function notify(notificationType, { signer = apple, signedDate = SIGNED_AT } = {}) {
  const { environment } = purchase;
  const data = {
    bundleId: APP_ID,
    environment,
    appAppleId: environment === 'Production' ? APPLE_APP_ID : undefined,
    signedTransactionInfo: apple.sign(purchase),
  };
  const signedPayload = signer.sign({ notificationType, signedDate, data });
  return post('/purchases/apple/notifications', { signedPayload });
}

test.each(['Production', 'Sandbox'])('a purchase signed in %s is valid', async environment => {
  expect(await verify(apple.sign({ ...purchase, environment }))).toEqual({ status: 'valid' });
});

test.each([
  [{ productId: 'app.fudemichi.other' }, 'wrong_product'],
  [{ type: 'Consumable' }, 'wrong_product'],
  [{ bundleId: 'app.other' }, 'not_genuine'],
  [{ revocationDate: SIGNED_AT }, 'refunded'],
])('a signed transaction with %j is refused: %s', async (fields, reason) => {
  const verdict = await verify(apple.sign({ ...purchase, ...fields }));

  expect(verdict).toEqual({ status: 'refused', reason });
});

describe.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])('in %s', environment => {
  test.each([
    ['signed under another root', payload => forger.sign(payload)],
    ['with no signature', payload => apple.sign(payload).replace(/[^.]+$/, '')],
  ])('a transaction %s is refused', async (_, sign) => {
    const verdict = await verify(sign({ ...purchase, environment }));

    expect(verdict).toEqual({ status: 'refused', reason: 'not_genuine' });
  });
});

test.each([
  ['REFUND', 'Production', 'refused'],
  ['REFUND', 'Sandbox', 'refused'],
  ['REVOKE', 'Production', 'refused'],
  ['REFUND_DECLINED', 'Production', 'valid'],
])('after a %s notification in %s, the old proof is %s', async (type, environment, status) => {
  purchase.environment = environment;

  await notify(type);

  expect((await verify(apple.sign(purchase))).status).toBe(status);
});

test('a reversed refund gives the purchase back, even if the refund is reported again', async () => {
  await notify('REFUND');
  await notify('REFUND_REVERSED', { signedDate: SIGNED_AT + 1000 });
  await notify('REFUND');

  expect(await verify(apple.sign(purchase))).toEqual({ status: 'valid' });
});

test('a refund that Apple did not sign takes nothing away', async () => {
  const reply = await notify('REFUND', { signer: forger });

  expect(reply.statusCode).toBe(400);
  expect(await verify(apple.sign(purchase))).toEqual({ status: 'valid' });
});

test('a store that has no settings cannot verify, and never says valid', async () => {
  const reply = await post('/purchases/verify', { store: 'google', proof: 'token' });

  expect(reply.json()).toEqual({ status: 'unverified', reason: 'not_configured' });
});
