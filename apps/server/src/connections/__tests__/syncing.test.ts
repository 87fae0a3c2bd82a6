import { DAY_MS, HOUR_MS, MINUTE_MS, timestamp } from '@fudemichi/study';
import { newLearner, startServerWithFakes } from '../../../test/connectedLearner';

let server, learner;

beforeAll(async () => (server = await startServerWithFakes()));
afterAll(() => server.stop());
beforeEach(async () => (learner = await newLearner(server)));

async function connected(tool, data) {
  const account = server.fakes[tool].open(data);
  await learner.connect(tool, account.token);
  return account;
}

function syncLater(tool) {
  server.passTime(HOUR_MS);
  return learner.sync(tool);
}

test('a miss arrives with its times', async () => {
  const [missedAt, dueAt] = [server.now() - HOUR_MS, server.now() + HOUR_MS];
  const reviews = { incorrect: 1, streak: 1 };

  await connected('wanikani', {
    items: [{ characters: '行', reviews, updatedAt: missedAt, dueAt }],
  });

  expect(await learner.exposures()).toMatchObject([
    {
      item_id: 'k_行',
      source_status: 'wrong_recent',
      seen_at: timestamp(missedAt),
      wrong_at: timestamp(missedAt),
      due_at: timestamp(dueAt),
    },
  ]);
});

test('two jpdb words with one spelling give two exposures', async () => {
  const card = { spelling: 'いる', reading: 'いる', card_state: ['learning'] };

  await connected(
    'jpdb',
    [1546640, 1577980].map(vid => ({ ...card, vid })),
  );

  expect(await learner.exposedIds()).toHaveLength(2);
});

test.each([
  ['a subject of an unfamiliar type', { characters: '〜たら', type: 'grammar' }],
  ['a row of an unfamiliar shape', { characters: '猫', stage: 'guru' }],
  ['a word that the dictionary lacks', { characters: 'ヌペポポ', type: 'kana_vocabulary' }],
])('%s is skipped and counted, and the other rows arrive', async (_, item) => {
  await connected('wanikani', { items: [item, { characters: '行' }] });

  expect(await learner.connection('wanikani')).toMatchObject({ state: 'ok', skipped_count: 1 });
  expect(await learner.exposedIds()).toEqual(['k_行']);
});

test('after a level reset, an item has lost its status and due time', async () => {
  const reset = { characters: '猫', stage: 8, dueAt: server.now() + DAY_MS };
  await connected('wanikani', { items: [{ characters: '行' }, reset] });
  Object.assign(reset, { stage: 0, dueAt: undefined, updatedAt: server.now() });

  await syncLater('wanikani');

  expect(await learner.exposures()).toMatchObject([
    { item_id: 'k_行', removed: false },
    { item_id: 'k_猫', removed: true, source_status: 'new', due_at: null },
  ]);
});

describe.each([
  ['assignment', { stage: 'guru' }],
  ['statistic', { reviews: { incorrect: 'one', streak: 1 } }],
])('an item whose %s can no longer be read', (_, damage) => {
  let item;

  beforeEach(async () => {
    item = {
      characters: '猫',
      reviews: { incorrect: 1, streak: 1 },
      updatedAt: server.now() - HOUR_MS,
    };
    await connected('wanikani', { items: [item, { characters: '行' }] });
    Object.assign(item, damage, { updatedAt: server.now() });
    await syncLater('wanikani');
  });

  const exposure = async () => (await learner.exposures()).find(row => row.item_id === 'k_猫');

  test('stays as it was', async () => {
    expect(await exposure()).toMatchObject({ removed: false, source_status: 'wrong_recent' });
  });

  test('is counted and told of', async () => {
    expect(await learner.connection('wanikani')).toMatchObject({
      skipped_count: 1,
      notice: expect.stringContaining('could not be read'),
    });
  });

  test('is asked for again', async () => {
    Object.assign(item, { stage: 2, reviews: { incorrect: 1, streak: 1 } });
    await syncLater('wanikani');

    expect(await learner.connection('wanikani')).toMatchObject({ skipped_count: 0 });
  });
});

test('a sync that finds nothing new gives devices nothing to pull', async () => {
  await connected('wanikani', { items: [{ characters: '行' }] });
  const { cursor } = (await learner.send('GET', '/exposures')).json();

  await syncLater('wanikani');

  expect(await learner.exposures(cursor)).toEqual([]);
});

describe('an exposure that the learner removed', () => {
  let item;

  beforeEach(async () => {
    item = { id: 1, title: 'ねこ', lastAnswer: { time: server.now() - DAY_MS, right: true } };
    await connected('bunpro', [item]);
    const [row] = await learner.exposures();
    const removal = { ...row, removed: true, updated_at: timestamp(server.now()) };
    await learner.send('PUT', '/progress', { exposures: [removal] });
  });

  test('stays removed when only its due time changes', async () => {
    item.dueAt = server.now() + DAY_MS;
    await syncLater('bunpro');

    expect(await learner.exposedIds()).toEqual([]);
  });

  test('returns when it is seen again', async () => {
    item.lastAnswer.time = server.now();
    await syncLater('bunpro');

    expect(await learner.exposedIds()).toEqual(['w_猫_ねこ']);
  });
});

describe('the last sync is kept', () => {
  test.each([
    ['the token is revoked', { failWith: () => 401 }, true],
    ['a route is gone', { failWith: () => 404 }, false],
    ['no row can be read any more', { data: [{ id: 1, title: null }] }, false],
  ])('when %s', async (_, change, needs_reconnect) => {
    Object.assign(await connected('bunpro', [{ id: 1, title: '猫', type: 'Grammar' }]), change);

    const connection = await syncLater('bunpro');

    expect(connection).toMatchObject({ state: 'error', needs_reconnect, item_count: 1 });
    expect(await learner.exposedIds()).toEqual(['k_猫']);
  });
});

describe('quotas', () => {
  test.each([
    ['wanikani', 1, { items: [] }],
    ['jpdb', 15, []],
    ['bunpro', 30, []],
    ['renshuu', 20 * 60, { terms: [] }],
  ])('%s is left alone for %i minutes after a sync', async (tool, minutes, data) => {
    const { calls } = await connected(tool, data);
    async function isCalledAfter(millis) {
      calls.length = 0;
      server.passTime(millis);
      await learner.sync(tool);
      return calls.length > 0;
    }
    const half = (minutes * MINUTE_MS) / 2;

    expect([await isCalledAfter(half), await isCalledAfter(half)]).toEqual([false, true]);
  });
});

test('a tool that is not connected cannot be synced', async () => {
  const reply = await learner.send('POST', '/connections/jpdb/sync');

  expect([reply.statusCode, reply.json().code]).toEqual([404, 'not_connected']);
});
