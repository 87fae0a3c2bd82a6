/** The app's own code for the unlock, against this server. */
import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { DAY_MS } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import { lookForUnlock } from '../../mobile/src/store/entitlement';
import { recordRefund } from '../src/purchases/refunds';
import { APP_ID } from '../src/purchases/store';
import { startDevice, stopDevices } from '../test/devices/device';
import { createAppleSigner, SIGNED_AT } from '../test/fakeStores/appleSigner';
import { scratchFiles } from '../test/scratchFiles';
import { startTestServer } from '../test/testServer';

const apple = createAppleSigner();
const fileWith = scratchFiles();

let server;
let phone;
let transactionId;

beforeAll(async () => {
  const settings = { APPLE_APP_ID: '1', APPLE_ROOT_CERTIFICATES: fileWith(apple.rootCertificate) };
  server = await startTestServer({ settings });
});
afterAll(() => server.stop());
beforeEach(async () => {
  transactionId = randomUUID();
  const proof = apple.sign({
    originalTransactionId: transactionId,
    bundleId: APP_ID,
    productId: UNLOCK_PRODUCT_ID,
    type: 'Non-Consumable',
    environment: 'Production',
    signedDate: SIGNED_AT,
  });
  phone = await startDevice(server);
  const purchase = { store: 'apple', productId: UNLOCK_PRODUCT_ID, proof };
  phone.services.purchases.entitlement = async () => purchase;
});
afterEach(stopDevices);

async function openApp() {
  await phone.store.dispatch(lookForUnlock());
  return phone.store.getState().entitlement;
}

const refund = () =>
  recordRefund(server.db, {
    store: 'apple',
    purchase_key: transactionId,
    stands: true,
    reported_at: new Date(),
  });

test('a purchase is verified with no account', async () => {
  expect(await openApp()).toMatchObject({ unlimited: true, verified_at: expect.any(String) });
});

test('the unlock stands while the server does not answer', async () => {
  phone.network.stop();
  expect(await openApp()).toMatchObject({ unlimited: true, verified_at: null });
});

test('a refund takes the unlock away within a day', async () => {
  await openApp();
  await refund();
  server.passTime(DAY_MS);
  expect((await openApp()).unlimited).toBe(false);
});

test('a refused purchase does not unlock the app again offline', async () => {
  await refund();
  await openApp();
  phone.network.stop();
  expect((await openApp()).unlimited).toBe(false);
});
