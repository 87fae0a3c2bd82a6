import { PAGE_ROWS } from '@fudemichi/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import { anExposure, aProgressRow, aSession, manyProgressRows, TUESDAY } from '../../../test/rows';
import { startTestServer } from '../../../test/testServer';
import { reviseToolExposures } from '../toolExposures';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signIn();
});

const NO_ROWS = { progress: [], exposures: [], sessions: [] };

const push = async (body, as = user) => (await as.send('PUT', '/progress', body)).json();
const pull = async (since = '0', as = user) =>
  (await as.send('GET', `/progress?since=${since}`)).json();

describe('the cursor', () => {
  test('gives only what changed after it', async () => {
    await push({ progress: [aProgressRow()] });
    const { cursor } = await pull();
    const session = aSession();
    await push({ sessions: [session] });

    expect(await pull(cursor)).toMatchObject({ progress: [], sessions: [session] });
  });

  test.each(['/progress', '/progress?since='])('is not needed at first: %s', async url => {
    await push({ progress: [aProgressRow()] });

    expect((await user.send('GET', url)).json().progress).toEqual([aProgressRow()]);
  });

  test('does not move when a push is repeated', async () => {
    const rows = { progress: [aProgressRow()], exposures: [anExposure()], sessions: [aSession()] };
    const { cursor } = await push(rows);

    await push(rows);

    expect(await pull(cursor)).toMatchObject({ ...NO_ROWS, cursor });
  });

  test('after a push does not skip what another device sent meanwhile', async () => {
    const { cursor: since } = await pull();
    await push({ progress: [aProgressRow()] });

    const { cursor } = await push({ sessions: [aSession()], since });

    expect((await pull(cursor)).progress).toEqual([aProgressRow()]);
  });

  test('leads through the pages to every row, once', async () => {
    const rows = manyProgressRows(PAGE_ROWS + 1);
    await push({ progress: rows.slice(0, PAGE_ROWS) });
    await push({ progress: rows.slice(PAGE_ROWS) });

    const first = await pull();
    const second = await pull(first.cursor);

    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.progress, ...second.progress]).toEqual(rows);
  });

  test('does not pass a row that a slow transaction commits late', async () => {
    const late = anExposure({ tool: 'anki', source: 'flashcards' });
    let quickPush;
    let pulledMeanwhile;

    await server.db.transaction().execute(async trx => {
      await reviseToolExposures(trx, user.accountId, 'anki', () => [late]);
      quickPush = push({ progress: [aProgressRow()] });
      await Promise.race([quickPush, sleep(300)]);
      pulledMeanwhile = await pull();
    });
    await quickPush;

    expect(await pull(pulledMeanwhile.cursor)).toMatchObject({
      exposures: [late],
      progress: [aProgressRow()],
    });
  });
});

describe('another account', () => {
  const rows = { progress: [aProgressRow()], exposures: [anExposure()], sessions: [aSession()] };

  test('cannot read the rows', async () => {
    await push(rows);

    expect(await pull('0', await server.signIn())).toMatchObject(NO_ROWS);
  });

  test('cannot change them by sending their ids', async () => {
    await push(rows);

    await push(
      {
        progress: [{ ...rows.progress[0], wrong: 5, updated_at: TUESDAY }],
        exposures: [{ ...rows.exposures[0], removed: true, updated_at: TUESDAY }],
        sessions: [{ ...rows.sessions[0], finished_at: TUESDAY }],
      },
      await server.signIn(),
    );

    expect(await pull()).toMatchObject(rows);
  });
});

describe('a bad request', () => {
  const withRow = fields => ({ progress: [aProgressRow(), aProgressRow(fields)] });

  test.each([
    ['body/progress/1/level', withRow({ level: 4 })],
    ['body/progress/1/updated_at', withRow({ updated_at: 'yesterday' })],
    ['body/progress/1/item_id', withRow({ item_id: 'k_\u0000' })],
    ['body/progress/1/stability_days', withRow({ stability_days: 0 })],
    ['Unrecognized key: "session"', { progress: [aProgressRow()], session: [aSession()] }],
    ['at most 1000 rows', { progress: manyProgressRows(PAGE_ROWS), sessions: [aSession()] }],
  ])('is told of its fault, %s, and stores nothing', async (fault, body) => {
    const reply = await user.send('PUT', '/progress', body);

    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining(fault)]);
    expect(await pull()).toMatchObject(NO_ROWS);
  });

  test('of more than 8 MB is too large', async () => {
    const reply = await user.send('PUT', '/progress', withRow({ note: 'x'.repeat(9_000_000) }));

    expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large']);
  });

  test('past the million rows of a day is told to wait, and stores nothing', async () => {
    await server.db.deleteFrom('rate_counts').execute();
    const { cursor } = await push({ since: '0', progress: manyProgressRows(1000) });
    await server.db.updateTable('rate_counts').set({ count: 1000 }).execute();

    const sessions = Array.from({ length: 1000 }, () => aSession());
    const reply = await user.send('PUT', '/progress', { sessions });

    expect([reply.statusCode, reply.json().code]).toEqual([429, 'too_many_requests']);
    expect(await pull(cursor)).toMatchObject(NO_ROWS);
  });

  test.each(['-1', 'abc', TUESDAY, '9'.repeat(30)])('with the cursor %s is a 400', async since => {
    expect((await user.send('GET', `/progress?since=${since}`)).statusCode).toBe(400);
  });
});

test('a tool is shown its own exposures and no others', async () => {
  const fromAnki = anExposure({ tool: 'anki', source: 'flashcards' });
  await push({ exposures: [anExposure(), fromAnki, anExposure({ tool: 'jpdb' })] });
  const revise = jest.fn(() => []);

  await server.db
    .transaction()
    .execute(trx => reviseToolExposures(trx, user.accountId, 'anki', revise));

  expect(revise).toHaveBeenCalledWith([fromAnki]);
});
