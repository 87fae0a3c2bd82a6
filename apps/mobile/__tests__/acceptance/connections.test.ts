import { MAX_UPLOAD_BYTES } from '@fudemichi/protocol';
import { HOUR_MS } from '@fudemichi/study';
import { screen, waitFor } from '@testing-library/react-native';
import { newLearner, startServerWithFakes } from '../../../server/test/connectedLearner';
import { choose, launch, openTab, press, returnToApp, type } from '../../test/app';
import { freshDevice, storedOn } from '../../test/device';
import { signedInDevice } from '../../test/server';

let server, learner, device;

beforeAll(async () => (server = await startServerWithFakes()));
afterAll(() => server.stop());
beforeEach(async () => {
  learner = await newLearner(server);
  device = await signedInDevice(server, learner);
  device.time = server.now();
});

const atWanikani = (options = {}) =>
  server.fakes.wanikani.open({ items: [{ characters: '持' }] }, options);
const findButton = name => screen.findByRole('button', { name });

async function openExposedWithWanikani() {
  const account = atWanikani();
  await learner.connect('wanikani', account.token);
  await launch(device);
  await openTab('Exposed');
  await screen.findByText('WaniKani · Synced just now');
  return account;
}

async function openTool(name) {
  await openTab('Exposed');
  await press(/^Connections/);
  await press(new RegExp(`^${name}`));
}

async function connectWith(token) {
  await launch(device);
  await openTool('WaniKani');
  await type('API token', token);
  await press('Connect');
}

async function importList(text, size = text.length) {
  device.files.pick = async () => ({
    size,
    appendTo: (form, field) => form.append(field, new Blob([text]), 'words.csv'),
  });
  await launch(device);
  await openTool('Word list');
  await press('Choose a file');
}

test('9. a tool connected with an invalid token shows the error state and offers Reconnect', async () => {
  await connectWith('invalid');

  expect(await screen.findByText('Error')).toBeVisible();
  expect(await findButton('Reconnect')).toBeVisible();
});

test('10. reopened offline, Exposed shows what a tool brought, with the offline note', async () => {
  await openExposedWithWanikani();

  await screen.unmountAsync();
  device.setOnline(false);
  await launch(device);
  await openTab('Exposed');

  expect(await screen.findByTestId('k_持')).toBeVisible();
  expect(screen.getByText('Offline, showing last sync')).toBeVisible();
});

test('Onboarding leads to the tools, and says why they need an account', async () => {
  await launch(freshDevice({ apiUrl: server.url }));

  await press(/^Connect a study tool/);

  expect(await screen.findByText(/needs an account, because/)).toBeVisible();
  expect(await findButton('Sign in to connect')).toBeVisible();
});

test('Bunpro is marked as experimental', async () => {
  await launch(device);
  await openTool('Bunpro');

  expect(await screen.findByText('Experimental')).toBeVisible();
});

test('jpdb can be given a file in place of a key', async () => {
  await launch(device);
  await openTool('jpdb');

  await choose('Reviews file');

  expect(await findButton('Choose a file')).toBeVisible();
});

test('the token is not kept on the device', async () => {
  const { token } = atWanikani();

  await connectWith(token);
  await screen.findByText('Connected');

  expect(device.storage.keys().map(device.storage.get).join()).not.toContain(token);
});

test('a busy tool says when it will be tried again', async () => {
  await connectWith(atWanikani({ failWith: () => 429 }).token);

  expect(await screen.findByText('WaniKani is busy. We will try again in 1 minute.')).toBeVisible();
});

test.each([
  ['returning to the app', () => returnToApp(device)],
  ['Sync now', () => openTool('WaniKani').then(() => press('Sync now'))],
])('%s brings what was studied since', async (_, ask) => {
  const account = await openExposedWithWanikani();
  server.passTime(HOUR_MS);
  account.data.items.push({ characters: '猫', updatedAt: server.now() });

  await ask();

  await waitFor(() => expect(storedOn(device).exposures).toHaveLength(2));
});

test('a token that was revoked is replaced from the prompt on Exposed', async () => {
  const account = await openExposedWithWanikani();
  account.failWith = () => 401;
  server.passTime(HOUR_MS);
  await returnToApp(device);

  await press(/^Reconnect WaniKani/);
  await type('API token', atWanikani().token);
  await press('Reconnect');

  expect(await screen.findByText('Connected')).toBeVisible();
});

test.each([
  ['Disconnect and keep its items', false],
  ['Disconnect and remove its items', true],
])('"%s" does so on the device', async (choice, removed) => {
  await openExposedWithWanikani();
  await openTool('WaniKani');

  await press('Disconnect');
  await press(choice);
  await screen.findByText('Not connected');

  expect(storedOn(device).exposures).toMatchObject([{ item_id: 'k_持', removed }]);
});

test('an imported list tells how many items came and how many were skipped', async () => {
  await importList('学校\nヌペポポ');

  expect(await screen.findByLabelText('Words and kanji: 3')).toBeVisible();
  expect(screen.getByLabelText('Skipped: 1')).toBeVisible();
});

test.each([
  ['with no Japanese', 'cat', 3, /has no Japanese/],
  ['over 1 GB', '猫', MAX_UPLOAD_BYTES + 1, /is over 1 GB/],
])('a file %s is refused with its cause', async (_, text, size, cause) => {
  await importList(text, size);

  expect(await screen.findByText(cause)).toBeVisible();
});
