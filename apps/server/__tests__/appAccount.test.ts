/** The app's own code for signing out, changing account and deleting, against this server. */
import { randomUUID } from 'node:crypto';
import { TOKEN_KEY } from '../../mobile/src/api/client';
import { verifyPurchase } from '../../mobile/src/api/purchases';
import { deleteAllData } from '../../mobile/src/store/account/deletion';
import { signOut } from '../../mobile/src/store/account/signIn';
import { accountIdOf } from '../src/accounts/tokens';
import { startDevice, stopDevices } from '../test/devices/device';
import { startTestServer } from '../test/testServer';

const NO_ROWS = { progress: [], exposures: [], sessions: [] };

let server;
/** The same account as the phone's, seen from another device. */
let user;
let phone;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signIn();
  phone = await startDevice(server);
  await phone.signIn(user.email);
  phone.answer('k_行');
  await phone.sync();
});
afterEach(stopDevices);

const standing = () => phone.store.getState().account.standing;
const accountExists = async () => (await user.send('GET', '/progress')).statusCode === 200;
const itemsOf = async owner =>
  (await owner.send('GET', '/progress')).json().progress.map(row => row.item_id);

describe('signing out', () => {
  test('ends the token on the server', async () => {
    const token = await phone.services.secureStore.get(TOKEN_KEY);

    await phone.store.dispatch(signOut());

    expect(await accountIdOf(server.db, token)).toBeUndefined();
  });

  test('offline still takes the token off the device', async () => {
    phone.network.offline = true;

    await phone.store.dispatch(signOut());

    expect(await phone.services.secureStore.get(TOKEN_KEY)).toBeNull();
  });

  test('and in again sends what was written meanwhile', async () => {
    await phone.store.dispatch(signOut());
    phone.answer('k_来');

    await phone.signIn(user.email);
    await phone.sync();

    expect(await itemsOf(user)).toEqual(['k_行', 'k_来']);
  });
});

test('the token is nowhere in ordinary storage', async () => {
  const { storage, secureStore } = phone.services;

  expect(storage.keys().map(storage.get).join()).not.toContain(await secureStore.get(TOKEN_KEY));
});

test.each([
  ['merge', ['k_行']],
  ['remove', []],
])('choosing to %s gives a different account %j', async (choice, items) => {
  const other = await server.signIn();
  await phone.store.dispatch(signOut());

  await phone.signIn(other.email, choice);
  await phone.sync();

  expect(await itemsOf(other)).toEqual(items);
});

test('a late refusal of the old token does not end a new sign-in', async () => {
  await user.send('DELETE', '/me');
  phone.network.fates = [() => phone.signIn(user.email)];

  await phone.sync();

  expect(standing()).toBe('signedIn');
});

test('a phone restored from a backup, which has no token, is asked to sign in', async () => {
  await phone.services.secureStore.remove(TOKEN_KEY);

  await phone.sync();

  expect(standing()).toBe('refused');
});

describe('deleting all data', () => {
  test('offline deletes the account at a later launch', async () => {
    phone.network.fates = ['lost'];
    phone.store.dispatch(deleteAllData());
    await phone.sync();

    phone.relaunch();
    await phone.sync();

    expect(await accountExists()).toBe(false);
  });

  test('is over once the account is gone, even if that reply was lost', async () => {
    phone.network.fates = ['replyLost'];
    phone.store.dispatch(deleteAllData());
    await phone.sync();

    await phone.sync();

    expect(standing()).toBe('signedOut');
  });

  test('during a sync is not undone by its reply', async () => {
    const tablet = await startDevice(server);
    await tablet.signIn(user.email);
    tablet.network.fates = [() => tablet.store.dispatch(deleteAllData())];

    await tablet.sync();

    expect(tablet.rows()).toEqual(NO_ROWS);
  });

  test.each([
    ['the same address', () => user.email],
    ['another address', () => `${randomUUID()}@example.com`],
  ])('that is still owed takes the old account, not a new one for %s', async (_, address) => {
    phone.store.dispatch(deleteAllData());

    await phone.signIn(address());
    await phone.sync();

    expect([await accountExists(), standing()]).toEqual([false, 'signedIn']);
  });

  test('after signing out leaves the account alone', async () => {
    await phone.store.dispatch(signOut());

    phone.store.dispatch(deleteAllData());
    await phone.sync();

    expect(await itemsOf(user)).toEqual(['k_行']);
  });

  test('after signing out lets the next sign-in pull everything again', async () => {
    await phone.store.dispatch(signOut());
    phone.store.dispatch(deleteAllData());

    await phone.signIn(user.email);
    await phone.sync();

    expect(phone.answersTo('k_行')).toBe(1);
  });
});

test.each(['arrives', 'lost'])(
  'a purchase that the server cannot check stays unverified (request %s)',
  async fate => {
    phone.network.fates = [fate];

    const verdict = await verifyPurchase(phone.store.api, { store: 'apple', proof: 'signed' });

    expect(verdict).toBe('unverified');
  },
);
