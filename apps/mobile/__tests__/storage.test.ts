import { asDatabase } from '@fudemichi/sqlite';
import { DICTIONARY_FILE, openInMemory } from '@fudemichi/sqlite/node';
import { screen } from '@testing-library/react-native';
import { readFile } from 'node:fs/promises';
import { beginSession, recordResult } from '../src/store/practice';
import { openStore } from '../src/store/store';
import { launch, press, returnToApp } from '../test/app';
import { deviceWith, dictionary, freshDevice, storedOn } from '../test/device';
import { startPractice } from '../test/journeys';
import { write } from '../test/pen';
import { progressRow } from '../test/rows';
import FORMAT_1 from '../test/storage-format-1.json';

const fail = () => {
  throw new Error('Made to fail');
};
const storedValues = ({ storage }) => storage.keys().map(key => storage.get(key));
const expectCrashReport = () => jest.spyOn(console, 'error').mockImplementationOnce(() => {});

test('a device stored in format 1 opens whole', () => {
  const device = freshDevice();
  for (const [key, record] of Object.entries(FORMAT_1))
    device.storage.set(key, JSON.stringify(record));
  const recordsUnder = pattern => Object.entries(FORMAT_1).filter(([key]) => pattern.test(key));
  const rowsUnder = pattern => recordsUnder(pattern).map(([, row]) => row);
  expect(storedOn(device)).toMatchObject({
    ...Object.fromEntries(recordsUnder(/^(?!format)\w+$/)),
    progress: rowsUnder(/^progress/),
    exposures: rowsUnder(/^exposure/),
    sessions: rowsUnder(/^session\//),
  });
});

test('saving an answer writes as much with 5,000 items stored as with 20', () => {
  const bytesWrittenWith = count => {
    const progress = Array.from({ length: count }, (_, index) => progressRow(`w_${index}`));
    const device = deviceWith({ progress });
    const store = openStore(device);
    const session = store.dispatch(beginSession({ source: 'page', itemIds: ['w_1'] }));
    const set = jest.spyOn(device.storage, 'set');
    store.dispatch(recordResult(session, { item_id: 'w_1', correct: true, level: 0 }));
    return set.mock.calls.flat().join('').length;
  };
  expect(bytesWrittenWith(5000)).toBe(bytesWrittenWith(20));
});

describe.each([
  ['progress/k_二', '{"item_id":"k_二","lev'],
  ['progress/k_二', '{"item_id":"k_二","level":"high"}'],
  ['settings', '{"theme":7}'],
])('the record %s damaged into %s', (key, damaged) => {
  let device;
  beforeEach(() => {
    device = deviceWith({ progress: [progressRow('k_一')] });
    device.storage.set(key, damaged);
  });

  test('lets the rest open', () => {
    expect(storedOn(device).progress).toEqual([progressRow('k_一')]);
  });

  test('is set aside, out of the way of later writes', () => {
    openStore(device);
    device.storage.set(key, '{}');
    expect(storedValues(device)).toContain(damaged);
  });
});

describe('on a full disk', () => {
  async function answerWithNoRoom() {
    const device = await launch(deviceWith());
    await startPractice();
    const fullDisk = jest.spyOn(device.storage, 'set').mockImplementation(fail);
    await write('あ');
    return { device, makeRoom: () => fullDisk.mockRestore() };
  }

  test('the learner is told that an answer is not saved', async () => {
    await answerWithNoRoom();
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });

  test('the answer is saved once there is room', async () => {
    const { device, makeRoom } = await answerWithNoRoom();
    makeRoom();
    await returnToApp(device);
    expect(storedOn(device).progress).toMatchObject([{ item_id: 'k_あ' }]);
  });
});

test('what a newer release stored is left untouched', async () => {
  expectCrashReport();
  const device = deviceWith({ progress: [progressRow('k_一')] });
  device.storage.set('format', '2');
  const before = storedValues(device);
  await launch(device);
  await screen.findByText('Update Fudemichi to go on');
  expect(storedValues(device)).toEqual(before);
});

describe('a copy of the dictionary that is cut short', () => {
  const openHalf = async () => {
    const bytes = await readFile(DICTIONARY_FILE);
    return asDatabase(await openInMemory(bytes.subarray(0, bytes.length / 2)));
  };

  test('is made again', async () => {
    await launch(deviceWith({}, { dictionaryFile: { open: openHalf, replace: dictionary } }));
    expect(await screen.findByText('Kana Path')).toBeOnTheScreen();
  });

  test('and cannot be made again gets a message that names the need for space', async () => {
    await launch(deviceWith({}, { dictionaryFile: { open: openHalf, replace: openHalf } }));
    expect(screen.getByText(/free space/)).toBeOnTheScreen();
  });
});

test('a screen that crashes has a way back to Home', async () => {
  await launch(deviceWith({}, { TimePicker: fail }));
  await press('Settings');
  expectCrashReport();
  await press(/Daily reminder/, 'switch');
  await press('Go to Home');
  expect(await screen.findByText('Start practice')).toBeOnTheScreen();
});
