import { DAY_MS, MINUTE_MS, timestamp } from '@fudemichi/study';
import { anExposure, aProgressRow, aSession, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/rows';
import { startTestServer } from '../../../test/testServer';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signIn();
});

const push = async body => (await user.send('PUT', '/progress', body)).json();
const pull = async () => (await user.send('GET', '/progress')).json();
const tomorrow = () => timestamp(server.now() + DAY_MS);

describe('progress', () => {
  const earlier = aProgressRow({ correct: 9, updated_at: MONDAY });
  const later = aProgressRow({ correct: 2, updated_at: TUESDAY });

  test.each([
    ['last', [[earlier], [later]]],
    ['first', [[later], [earlier]]],
    ['in the same request', [[later, earlier]]],
  ])('the later row wins when it arrives %s', async (_, requests) => {
    for (const progress of requests) await push({ progress });

    expect((await pull()).progress).toEqual([later]);
  });

  test('a row stored as it was sent needs no correction', async () => {
    expect((await push({ progress: [later] })).corrections.progress).toEqual([]);
  });

  test.each([
    ['an earlier time', earlier],
    ['the same time', { ...later, wrong: 1 }],
  ])('a device that sends %s is given the stored row', async (_, sent) => {
    await push({ progress: [later] });

    expect((await push({ progress: [sent] })).corrections.progress).toEqual([later]);
  });

  test('times are compared as moments, whatever their zone', async () => {
    await push({ progress: [later] });
    await push({ progress: [aProgressRow({ updated_at: '2025-01-07T16:00:00+09:00' })] });

    expect((await pull()).progress).toEqual([later]);
  });
});

describe('a time from the future', () => {
  const fromTomorrow = fields =>
    aProgressRow({ updated_at: tomorrow(), last_reviewed: tomorrow(), ...fields });

  test.each(['updated_at', 'last_reviewed'])('in %s is capped at the server’s', async field => {
    await push({ progress: [fromTomorrow()] });

    expect(Date.parse((await pull()).progress[0][field])).toBeLessThanOrEqual(server.now());
  });

  test('comes back capped to the device that sent it', async () => {
    const { corrections } = await push({ progress: [fromTomorrow()] });

    expect(corrections.progress).toEqual((await pull()).progress);
  });

  test('does not beat an answer given a minute later', async () => {
    await push({ progress: [fromTomorrow()] });
    server.passTime(MINUTE_MS);
    const next = aProgressRow({ correct: 2, updated_at: timestamp(server.now()) });

    await push({ progress: [next] });

    expect((await pull()).progress).toEqual([next]);
  });

  test('still replaces the stored row when the server’s own clock has stepped back', async () => {
    await push({ progress: [fromTomorrow({ correct: 1 })] });
    server.passTime(-MINUTE_MS);

    await push({ progress: [fromTomorrow({ correct: 2 })] });

    expect((await pull()).progress).toMatchObject([{ correct: 2 }]);
  });

  test('is left alone in an exposure’s due time', async () => {
    const exposure = anExposure({ due_at: tomorrow() });
    await push({ exposures: [exposure] });

    expect((await pull()).exposures).toEqual([exposure]);
  });
});

describe('on a first sync', () => {
  const year = aProgressRow({ level: 3, correct: 40, updated_at: MONDAY });
  const tracedOnce = aProgressRow({ level: 0, correct: 1, updated_at: TUESDAY });

  test.each([
    ['the account’s', year, tracedOnce],
    ['the device’s', tracedOnce, year],
  ])('the row with more answers is kept when it is %s', async (_, stored, sent) => {
    await push({ progress: [stored] });

    await push({ progress: [sent], first_sync: true });

    expect((await pull()).progress).toMatchObject([{ level: 3, correct: 40 }]);
  });

  test('the kept row is stamped anew, so the row that it beat cannot come back', async () => {
    await push({ progress: [tracedOnce] });
    await push({ progress: [year], first_sync: true });

    await push({ progress: [tracedOnce] });

    expect((await pull()).progress).toMatchObject([{ correct: 40 }]);
  });

  test('an older, lesser row does not cost another device the answer that it has yet to send', async () => {
    await push({ progress: [aProgressRow({ correct: 40, updated_at: TUESDAY })] });
    await push({ progress: [aProgressRow({ correct: 1, updated_at: MONDAY })], first_sync: true });

    await push({ progress: [aProgressRow({ correct: 41, updated_at: WEDNESDAY })] });

    expect((await pull()).progress).toMatchObject([{ correct: 41 }]);
  });
});

describe('sessions', () => {
  const begun = aSession({ results: [] });
  const answered = aSession({ id: begun.id });

  test.each([
    ['last', [begun, answered]],
    ['first', [answered, begun]],
  ])('the copy with more results wins when it arrives %s', async (_, copies) => {
    for (const copy of copies) await push({ sessions: [copy] });

    expect((await pull()).sessions).toEqual([answered]);
  });
});

describe('exposures', () => {
  const fromTool = anExposure({ tool: 'wanikani', source: 'srs_kanji' });
  const removal = { ...fromTool, removed: true, updated_at: TUESDAY };

  test('there is one for each item and tool, whatever ids the devices gave', async () => {
    const addedAgain = anExposure({ updated_at: TUESDAY });
    await push({ exposures: [fromTool, anExposure()] });

    await push({ exposures: [addedAgain] });

    expect((await pull()).exposures).toEqual([fromTool, addedAgain]);
  });

  test('one sent with no updated_at takes its seen_at', async () => {
    await push({ exposures: [anExposure({ seen_at: TUESDAY, updated_at: undefined })] });

    expect((await pull()).exposures).toMatchObject([{ updated_at: TUESDAY }]);
  });

  test.each(['9999-12-31T23:59:59-05:00', '0000-01-01T00:00:00+09:00'])(
    'one due at %s, which no device could pull, is refused',
    async due_at => {
      expect(await push({ exposures: [anExposure({ due_at })] })).toEqual({
        code: 'bad_request',
        message: expect.stringContaining('due_at'),
      });
    },
  );

  test('a removal is handed on as a row marked removed', async () => {
    await push({ exposures: [fromTool] });

    await push({ exposures: [removal] });

    expect((await pull()).exposures).toEqual([removal]);
  });

  test.each([
    ['holds if the tool has only moved the due time', { due_at: WEDNESDAY }, true],
    ['lapses if the tool has shown the item again', { seen_at: WEDNESDAY }, false],
  ])('a removal that arrives late %s', async (_, change, removed) => {
    await push({ exposures: [{ ...fromTool, ...change, updated_at: WEDNESDAY }] });

    await push({ exposures: [removal] });

    expect((await pull()).exposures).toMatchObject([{ ...change, removed }]);
  });
});
