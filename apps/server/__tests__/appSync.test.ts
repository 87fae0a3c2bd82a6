/** The app's own sync code, against this server. */
import { PAGE_ROWS } from '@fudemichi/protocol';
import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import { backupImported } from '../../mobile/src/store/account/account';
import { saveChanges } from '../../mobile/src/store/learner';
import { reviseToolExposures } from '../src/progress/toolExposures';
import { startDevice, stopDevices, syncInTurn } from '../test/devices/device';
import { anExposure, aProgressRow, manyProgressRows } from '../test/rows';
import { startTestServer } from '../test/testServer';

let server;
let email;
let phone;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  phone = await syncedDevice();
});
afterEach(stopDevices);

async function syncedDevice(clockErrorMs = 0) {
  const device = await startDevice(server, clockErrorMs);
  await device.signIn(email);
  await device.sync();
  return device;
}

const answerTimes = (device, times) => Array.from({ length: times }, () => device.answer('k_行'));

describe('another device receives', () => {
  test('more rows than fit in a page', async () => {
    phone.store.dispatch(saveChanges({ progress: manyProgressRows(PAGE_ROWS + 1) }));
    await phone.sync();

    const tablet = await syncedDevice();

    expect(tablet.rows().progress).toHaveLength(PAGE_ROWS + 1);
  });

  test('the removal of an exposure', async () => {
    const tablet = await syncedDevice();
    phone.toggleExposure('k_行');
    await syncInTurn(phone, tablet);

    phone.toggleExposure('k_行');
    await syncInTurn(phone, tablet);

    expect(tablet.rows().exposures).toMatchObject([{ removed: true }]);
  });

  test('an answer given while the one before was on its way', async () => {
    phone.answer('k_行');
    phone.network.fates = ['arrives', () => phone.answer('k_行')];
    await phone.sync();

    expect((await syncedDevice()).answersTo('k_行')).toBe(2);
  });

  test('an answer given offline before the app was closed', async () => {
    phone.network.fates = ['lost'];
    phone.answer('k_行');
    await phone.sync();

    phone.relaunch();
    await phone.sync();

    expect((await syncedDevice()).answersTo('k_行')).toBe(1);
  });
});

test('a tool’s exposures arrive with the next sync', async () => {
  const exposure = anExposure({ tool: 'wanikani', source: 'srs_kanji' });
  const { owner } = phone.store.getState().account;
  await server.db
    .transaction()
    .execute(trx => reviseToolExposures(trx, owner.id, 'wanikani', () => [exposure]));

  await phone.sync();

  expect(phone.rows().exposures).toEqual([exposure]);
});

test('a sync with nothing to send is one request', async () => {
  phone.answer('k_行');
  await phone.sync();
  phone.network.requests = [];

  await phone.sync();

  expect(phone.network.requests).toEqual(['GET /progress']);
});

test('calls made during a sync share one more', async () => {
  const calls = [];
  phone.network.requests = [];
  phone.network.fates = [() => calls.push(phone.sync(), phone.sync(), phone.sync())];

  await phone.sync();
  await Promise.all(calls);

  expect(phone.network.requests).toEqual(['GET /progress', 'GET /progress']);
});

test('rows that a full disk refused are pulled again after a relaunch', async () => {
  const tablet = await syncedDevice();
  phone.answer('k_行');
  const write = jest.spyOn(tablet.services.storage, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  await syncInTurn(phone, tablet);
  write.mockRestore();

  tablet.relaunch();
  await tablet.sync();

  expect(tablet.answersTo('k_行')).toBe(1);
});

describe('a clock that is a day', () => {
  test('behind does not lose its answer', async () => {
    const tablet = await syncedDevice(-DAY_MS);
    phone.answer('k_行');
    await syncInTurn(phone, tablet);

    tablet.answer('k_行');
    await syncInTurn(tablet, phone);

    expect(phone.answersTo('k_行')).toBe(2);
  });

  test('ahead does not beat a later answer by sending its own again', async () => {
    const tablet = await syncedDevice(DAY_MS);
    tablet.answer('k_行');
    tablet.network.fates = ['arrives', 'replyLost'];
    await syncInTurn(tablet, phone);
    phone.answer('k_行');
    await phone.sync();

    server.passTime(HOUR_MS);
    await syncInTurn(tablet, phone);

    expect(phone.answersTo('k_行')).toBe(2);
  });
});

describe('much practice in the account is not replaced by a little', () => {
  test.each([
    ['from before a first sign-in', () => []],
    ['given during a first sync', tablet => ['arrives', () => tablet.answer('k_行')]],
    ['whose first sync was cut short', () => ['arrives', 'lost']],
  ])('%s', async (_, fatesFor) => {
    answerTimes(phone, 10);
    await phone.sync();
    const tablet = await startDevice(server);
    tablet.answer('k_行');
    await tablet.signIn(email);

    tablet.network.fates = fatesFor(tablet);
    await syncInTurn(tablet, tablet, phone);

    expect([phone.answersTo('k_行'), tablet.answersTo('k_行')]).toEqual([10, 10]);
  });

  test('from a backup that was imported on a device long out of use', async () => {
    const tablet = await syncedDevice();
    answerTimes(phone, 10);
    await phone.sync();

    const updated_at = new Date(server.now()).toISOString();
    tablet.store.dispatch(backupImported());
    tablet.store.dispatch(saveChanges({ progress: [aProgressRow({ correct: 2, updated_at })] }));
    await tablet.sync();

    expect(tablet.answersTo('k_行')).toBe(10);
  });
});
