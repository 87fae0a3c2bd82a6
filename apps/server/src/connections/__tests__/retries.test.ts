import { newLearner, startServerWithFakes, until } from '../../../test/connectedLearner';
import { endWait, queuedSync } from '../../../test/queuedSyncs';
import { createLog } from '../../log';
import { startServer } from '../../server';
import { readSettings } from '../../settings';

let server, learner;

beforeAll(async () => (server = await startServerWithFakes()));
afterAll(() => server.stop());
beforeEach(async () => (learner = await newLearner(server)));

const atWanikani = (options = {}) =>
  server.fakes.wanikani.open({ items: [{ characters: '行' }] }, options);
const queued = () => queuedSync(server.db, learner.accountId);

/** Runs the waiting job now. Gives the minutes that it would have waited. */
async function retryNow(tool) {
  const job = await queued();
  await endWait(server.db, learner.accountId);
  // Asking for a sync adds no second job, and saves waiting for the queue's next poll.
  await learner.send('POST', `/connections/${tool}/sync`);
  await until(async () => (await queued())?.id !== job.id);
  return job.minutes;
}

function startSecondServer() {
  return startServer(readSettings(server.environment), {
    providers: server.fakes,
    log: createLog('silent'),
  });
}

test.each([429, 503])(
  'a %i is tried again after 1, 4 and 16 minutes, and then is an error',
  async status => {
    await learner.connect('wanikani', atWanikani({ failWith: () => status }).token);

    const waits = [];
    while (await queued()) waits.push(await retryNow('wanikani'));

    expect(waits).toEqual([1, 4, 16]);
    expect(await learner.connection('wanikani')).toMatchObject({
      state: 'error',
      needs_reconnect: false,
    });
  },
);

test('a retry that succeeds brings the items and clears the notice', async () => {
  const account = atWanikani({ failWith: () => 429 });
  await learner.connect('wanikani', account.token);
  account.failWith = () => undefined;

  await retryNow('wanikani');

  expect(await learner.connection('wanikani')).toMatchObject({
    state: 'ok',
    notice: null,
    item_count: 1,
  });
});

test('asking for a sync does not cut the wait for a retry short', async () => {
  await learner.connect('wanikani', atWanikani({ failWith: () => 429 }).token);
  const job = await queued();

  await learner.sync('wanikani');

  expect(await queued()).toEqual(job);
});

test('a spent renshuu allowance keeps what was read, and waits a day', async () => {
  const terms = [
    { type: 'kanji', text: '駅' },
    { type: 'vocab', text: '猫' },
  ];

  const connection = await learner.connect(
    'renshuu',
    server.fakes.renshuu.open({ terms, allowance: 4 }).token,
  );

  expect(connection).toMatchObject({ item_count: 1, notice: expect.stringContaining('tomorrow') });
  expect((await queued()).minutes).toBe(24 * 60);
});

test('a retry outlives the server that queued it', async () => {
  const account = atWanikani({ failWith: () => 429 });
  const first = await startSecondServer();
  await first.inject({
    method: 'POST',
    url: '/connections/wanikani',
    headers: { authorization: `Bearer ${learner.token}` },
    payload: { token: account.token },
  });
  await learner.settled('wanikani');
  await first.close();
  account.failWith = () => undefined;

  await retryNow('wanikani');

  expect(await learner.exposedIds()).toEqual(['k_行']);
});

test('a sync asked of two servers at once runs once', async () => {
  const second = await startSecondServer();
  const account = atWanikani({ delayMs: 50 });
  const headers = { authorization: `Bearer ${learner.token}` };
  await learner.send('POST', '/connections/wanikani', { token: account.token });

  await Promise.all(
    [server.app, second].map(app =>
      app.inject({ method: 'POST', url: '/connections/wanikani/sync', headers }),
    ),
  );
  await learner.settled('wanikani');
  await second.close();

  expect(account.calls.filter(url => url.includes('/assignments'))).toHaveLength(1);
});

test('a sync that a new token overtook is thrown away', async () => {
  const slow = atWanikani({ delayMs: 100 });
  await learner.send('POST', '/connections/wanikani', { token: slow.token });
  await until(() => slow.calls.length > 1);
  const slower = server.fakes.wanikani.open({ items: [{ characters: '猫' }] }, { delayMs: 150 });

  await learner.connect('wanikani', slower.token);

  expect(await learner.exposures()).toMatchObject([{ item_id: 'k_猫' }]);
});
