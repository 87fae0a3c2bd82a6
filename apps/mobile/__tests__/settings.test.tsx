import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { roles } from '../src/theme/tokens';
import { choose, launch, press, relaunch, returnToApp, type } from '../test/app';
import { deviceWith, storedOn } from '../test/device';
import { exposureRow, progressRow, sessionRow } from '../test/rows';

async function openSettings(device) {
  await launch(device);
  await press('Settings');
  return device;
}

test('the chosen theme is in use after a relaunch', async () => {
  const device = await openSettings(deviceWith());
  await choose('Dark');
  await relaunch(device);
  expect(screen.getByText('Fudemichi')).toHaveStyle({ color: roles.dark.ink });
});

test('Credits names each data set’s makers', async () => {
  await openSettings(deviceWith());
  await press('Credits');
  for (const maker of [/Electronic Dictionary/, /Ulrich Apel/, /Tatoeba/, /Waller/, /UniDic/]) {
    expect(screen.getByRole('link', { name: maker })).toBeOnTheScreen();
  }
});

describe('the reminder', () => {
  const TimePicker = ({ time, label, onChange }) => (
    <TextInput aria-label={label} value={time} onChangeText={onChange} />
  );

  async function switchOn({ allowed }) {
    const device = deviceWith({}, { TimePicker });
    device.reminder.allowed = allowed;
    await openSettings(device);
    await press(/Daily reminder/, 'switch');
    return device;
  }

  test('is scheduled for the chosen time', async () => {
    const { reminder } = await switchOn({ allowed: true });
    await type('Reminder time', '07:45');
    await waitFor(() => expect(reminder.scheduledAt).toBe('07:45'));
  });

  test('is cancelled when it is switched off', async () => {
    const { reminder } = await switchOn({ allowed: true });
    await press(/Daily reminder/, 'switch');
    expect(reminder.scheduledAt).toBeNull();
  });

  test('takes effect on return from allowing it in the system’s settings', async () => {
    const device = await switchOn({ allowed: false });
    await press('Open system settings');
    device.reminder.allowed = true;
    await returnToApp(device);
    await waitFor(() => expect(device.reminder.scheduledAt).toBe('19:00'));
  });
});

describe('a backup', () => {
  const rows = {
    progress: [progressRow('k_行', { level: 3, correct: 40 })],
    exposures: [exposureRow('k_旅')],
    sessions: [sessionRow()],
  };
  let backup;

  beforeAll(async () => {
    const save = async (_name, json) => Boolean((backup = json));
    const device = deviceWith(rows, { files: { save } });
    device.purchases.setOwned(true);
    await openSettings(device);
    await press(/Left-handed/, 'switch');
    await press(/Export a backup/);
    await screen.findByText('Backup saved.');
    await screen.unmountAsync();
  });

  async function importInto(ownRows, text, size = text.length) {
    const pick = async () => ({ size, readText: async () => text });
    const device = await openSettings(deviceWith(ownRows, { files: { pick } }));
    await press(/Import a backup/);
    return device;
  }

  test('brings rows and settings to another device', async () => {
    const device = await importInto({}, backup);
    await screen.findByText('Backup imported.');
    expect(storedOn(device)).toMatchObject({ ...rows, settings: { left_handed: true } });
  });

  test('holds no purchase', () => {
    expect(backup).not.toMatch(/unlimited|proof/);
  });

  test('does not replace an item that has been practised more since', async () => {
    const device = await importInto({ progress: [progressRow('k_行', { correct: 50 })] }, backup);
    await screen.findByText('Backup imported.');
    expect(storedOn(device).progress[0].correct).toBe(50);
  });

  test('that is cut short changes nothing', async () => {
    const device = await importInto({}, backup.slice(0, -20));
    await screen.findByText(/cut short/);
    expect(storedOn(device)).toMatchObject({ progress: [], settings: { left_handed: false } });
  });

  test('is refused unread when the file is far too large', async () => {
    await importInto({}, backup, 2e9);
    expect(await screen.findByText(/over 100 MB/)).toBeOnTheScreen();
  });
});
