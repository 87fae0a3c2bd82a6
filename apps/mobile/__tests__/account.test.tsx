import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { UNKNOWN_MAILBOX } from '../../server/test/mailCatcher';
import { codeIn } from '../src/lib/typedCode';
import { launch, press, returnToApp, type } from '../test/app';
import { deviceWith, freshDevice, NOON, storedOn } from '../test/device';
import { progressRow } from '../test/rows';
import { signedInDevice, startTestServer } from '../test/server';

const PRACTISED = { progress: [progressRow('k_行')] };
const SYNCED = 'Last synced just now';

let server;
let user;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (user = await server.signIn()));

const itemsOn = device => storedOn(device).progress.map(row => row.item_id);
const rowsOf = async owner => (await owner.send('GET', '/progress')).json();

async function openSettings(device = deviceWith({}, { apiUrl: server.url })) {
  await launch(device);
  await press('Settings');
  return device;
}

async function openSyncedSettings(rows = PRACTISED) {
  const device = await signedInDevice(server, await server.signIn(user.email), rows);
  await openSettings(device);
  await screen.findByText(SYNCED);
  return device;
}

async function askForCode(email) {
  await press(/^Sign in to sync/);
  await type('Email address', email);
  await press('Email me a code');
}

async function enterMailedCode(email) {
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', server.mail.codeFor(email));
}

async function signInAs(email) {
  await askForCode(email);
  await enterMailedCode(email);
}

async function signOut() {
  await press('Sign out');
  await press('Sign out of this device');
}

describe('the code field', () => {
  test.each([
    '０１２３４５',
    ' 012 345\n',
    '012-345',
    'Your sign-in code is 012345\n\nIt works once, within 10 minutes.',
  ])('reads %j as the code', text => {
    expect(codeIn(text, '')).toBe('012345');
  });

  test.each(['0', '012345'])('starts anew when %j follows a complete code', added => {
    expect(codeIn(`999999${added}`, '999999')).toBe(added);
  });
});

describe('signing in', () => {
  test('is not offered by a build with no server', async () => {
    await launch(freshDevice());

    expect(screen.queryByText('Sign in to sync')).toBeNull();
  });

  test('during Onboarding brings the account’s progress', async () => {
    await user.send('PUT', '/progress', PRACTISED);
    const device = await launch(freshDevice({ apiUrl: server.url }));

    await signInAs(user.email);

    await waitFor(() => expect(itemsOn(device)).toEqual(['k_行']));
  });

  test.each([
    ['learner@example', /^Enter an email address/],
    [UNKNOWN_MAILBOX, /^The code could not be sent/],
  ])('as %s says what is wrong', async (email, message) => {
    await openSettings();

    await askForCode(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('with a wrong code says so', async () => {
    await openSettings();
    await askForCode(user.email);
    await screen.findByLabelText('6-digit code');

    await type('6-digit code', server.mail.codeFor(user.email) === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That code is wrong/);
  });

  test('works with a code that was sent again', async () => {
    await openSettings();
    await askForCode(user.email);

    await press('Send a new code');
    await screen.findByText(/^A new code is on its way/);
    await enterMailedCode(user.email);

    expect(await screen.findByText(SYNCED)).toBeVisible();
  });

  test('again to the same account asks nothing', async () => {
    await openSyncedSettings();
    await signOut();

    await signInAs(user.email);

    expect(await screen.findByText(SYNCED)).toBeVisible();
  });
});

describe('signing in to a different account', () => {
  let device;
  beforeEach(async () => {
    device = await openSyncedSettings();
    await signOut();
    await signInAs(`${randomUUID()}@example.com`);
  });

  test.each([
    ['Add it to this account', ['k_行']],
    ['Remove it from this device', []],
  ])('with "%s" leaves %j on the device', async (choice, items) => {
    await press(choice);
    await screen.findByText(SYNCED);

    expect(itemsOn(device)).toEqual(items);
  });

  test('can be cancelled, which changes nothing', async () => {
    await press('Cancel');

    expect(storedOn(device)).toMatchObject({
      account: { standing: 'signedOut', owner: { email: user.email } },
      progress: [{ item_id: 'k_行' }],
    });
  });
});

describe('a sync', () => {
  test.each([
    ['on Sync now', () => press(/^Sync now/)],
    ['on return to the app', returnToApp],
  ])('runs %s', async (_, trigger) => {
    const device = await openSyncedSettings({});
    await user.send('PUT', '/progress', PRACTISED);

    await trigger(device);

    await waitFor(() => expect(itemsOn(device)).toEqual(['k_行']));
  });

  test('runs after a session, also one left early', async () => {
    await openSyncedSettings();
    await press('Back');
    await press(/^Start practice/);
    await press('Start');

    await press('Leave the session');
    await press('Leave');

    await waitFor(async () => expect((await rowsOf(user)).sessions).toHaveLength(1));
  });

  test('runs when the watch reports a session', async () => {
    const device = await openSyncedSettings();
    const report = {
      version: 1,
      epoch: 0,
      id: randomUUID(),
      date: '2027-03-10',
      startedAt: NOON,
      itemIds: ['k_行'],
      answers: [{ itemId: 'k_行', correct: true, at: NOON }],
    };

    await act(async () => device.watch.deliver(JSON.stringify(report)));

    await waitFor(async () => expect((await rowsOf(user)).sessions).toHaveLength(1));
  });

  test('that fails says so', async () => {
    const apiUrl = `${server.url}/wrong-path`;

    await openSettings(await signedInDevice(server, user, PRACTISED, { apiUrl }));

    expect(await screen.findByText(/Your progress is safe on this device/)).toBeVisible();
  });

  test('that waited offline runs when the network is back', async () => {
    const device = await signedInDevice(server, user, PRACTISED);
    device.setOnline(false);
    await openSettings(device);
    await screen.findByText('Offline, showing last sync');

    await act(async () => device.setOnline(true));

    expect(await screen.findByText(SYNCED)).toBeVisible();
  });
});

describe('when another device has deleted the account', () => {
  let device;
  beforeEach(async () => {
    device = await openSyncedSettings();
    await user.send('DELETE', '/me');
    await returnToApp(device);
  });

  test('this one is led to sign-in, and keeps its progress', async () => {
    await screen.findByText(/^You were signed out/);

    expect(itemsOn(device)).toEqual(['k_行']);
  });

  test('signing in again asks before anything is sent', async () => {
    await press('Email me a code');
    await enterMailedCode(user.email);
    await screen.findByText(/^Your earlier account was deleted/);

    expect((await rowsOf(await server.signIn(user.email))).progress).toEqual([]);
  });
});

describe('Delete all data', () => {
  test.each([
    ['Delete everything', []],
    ['Keep my data', ['k_行']],
  ])('with no server: "%s" leaves %j', async (choice, items) => {
    const device = await openSettings(deviceWith(PRACTISED));

    await press('Delete all data');
    await press(choice);

    expect(itemsOn(device)).toEqual(items);
  });

  test('deletes the account too', async () => {
    await openSyncedSettings();

    await press('Delete all data');
    await press('Delete everything');

    await waitFor(async () => expect((await rowsOf(user)).code).toBe('signed_out'));
  });

  test('offline says that the account has yet to be deleted', async () => {
    const device = await openSyncedSettings();
    await act(async () => device.setOnline(false));

    await press('Delete all data');
    await press('Delete everything');

    expect(screen.getByText(/account will be deleted as soon as/)).toBeVisible();
  });
});
