import { connectionReplySchema } from '@fudemichi/protocol';
import { DAY_MS } from '@fudemichi/study';
import { sql } from 'kysely';
import { newLearner, startServerWithFakes } from '../../../test/connectedLearner';
import { isOnQueue, queuedSync } from '../../../test/queuedSyncs';
import { aProgressRow } from '../../../test/rows';
import { startTestServer } from '../../../test/testServer';

let server, learner;

beforeAll(async () => (server = await startServerWithFakes()));
afterAll(() => server.stop());
beforeEach(async () => (learner = await newLearner(server)));

const atWanikani = (options = {}) =>
  server.fakes.wanikani.open({ items: [{ characters: '行' }] }, options);

const storedConnections = () =>
  server.db
    .selectFrom('connections')
    .selectAll()
    .where('account_id', '=', learner.accountId)
    .execute();

describe('connecting', () => {
  test.each([
    [
      'wanikani',
      'srs_kanji',
      { items: [{ characters: '猫', type: 'vocabulary', reading: 'ねこ' }] },
    ],
    ['bunpro', 'grammar', [{ id: 1, title: '猫', furigana: '猫（ねこ）' }]],
    ['jpdb', 'flashcards', [{ vid: 1, spelling: '猫', reading: 'ねこ', card_state: ['known'] }]],
    ['renshuu', 'other_tool', { terms: [{ type: 'vocab', text: '猫', reading: 'ねこ' }] }],
  ])('%s brings a word and its kanji from the source %s', async (tool, source, data) => {
    const connection = await learner.connect(tool, server.fakes[tool].open(data).token);

    expect(connection).toMatchObject({ state: 'ok', item_count: 2, skipped_count: 0 });
    expect(await learner.exposures()).toMatchObject([
      { item_id: 'w_猫_ねこ', source, tool },
      { item_id: 'k_猫', source, tool, word_id: 'w_猫_ねこ' },
    ]);
  });

  test.each(['wanikani', 'bunpro', 'jpdb', 'renshuu'])(
    'a token that %s refuses is an error of the connection, never a 401',
    async tool => {
      const reply = await learner.send('POST', `/connections/${tool}`, { token: 'wrong' });

      expect(reply.statusCode).toBe(200);
      expect(reply.json().connection).toMatchObject({ state: 'error', needs_reconnect: true });
    },
  );

  test('a good token after a refused one clears the error', async () => {
    await learner.connect('wanikani', 'wrong');

    const connection = await learner.connect('wanikani', atWanikani().token);

    expect(connection).toMatchObject({ state: 'ok', error: null, needs_reconnect: false });
  });

  test('spaces pasted around a token are ignored', async () => {
    expect((await learner.connect('wanikani', ` ${atWanikani().token}\n`)).state).toBe('ok');
  });

  test.each([
    ['no body', 'wanikani', undefined, 'Send'],
    ['an empty token', 'wanikani', { token: ' ' }, 'Paste your token'],
    ['a token with a line break', 'bunpro', { token: 'one\r\ntwo' }, 'Copy it again'],
    ['a token for a tool that takes a file', 'anki', { token: 'abc' }, 'with a file'],
    ['a tool that does not exist', 'memrise', { token: 'abc' }, 'tool'],
  ])('%s is refused with its cause', async (_, tool, body, cause) => {
    const reply = await learner.send('POST', `/connections/${tool}`, body);

    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test('the 31st try within an hour is refused', async () => {
    const connect = () => learner.send('POST', '/connections/wanikani', { token: '' });
    for (let tries = 0; tries < 30; tries += 1) await connect();

    expect((await connect()).statusCode).toBe(429);
  });

  test('a tool that is switched off is never called', async () => {
    const other = await startTestServer({
      providers: server.fakes,
      settings: { TOOLS_OFF: 'bunpro' },
    });
    const { token, calls } = server.fakes.bunpro.open([]);

    const reply = await (await other.signIn()).send('POST', '/connections/bunpro', { token });
    await other.stop();

    expect([reply.json().code, calls]).toEqual(['tool_off', []]);
  });
});

test.each([
  ['GET', '/connections'],
  ['POST', '/connections/wanikani'],
  ['POST', '/connections/wanikani/sync'],
  ['DELETE', '/connections/wanikani'],
  ['GET', '/exposures'],
])('%s %s needs an account', async (method, url) => {
  expect((await server.app.inject({ method, url })).statusCode).toBe(401);
});

test('another account sees neither the connection nor what it brought', async () => {
  await learner.connect('wanikani', atWanikani().token);
  const other = await newLearner(server);

  expect([(await other.connection('wanikani')).state, await other.exposures()]).toEqual([
    'disconnected',
    [],
  ]);
});

describe('a token', () => {
  test('is in no reply, log line, row or job', async () => {
    const { token } = atWanikani();
    const reply = await learner.send('POST', '/connections/wanikani', { token });
    const connection = await learner.settled('wanikani');
    const [row] = await storedConnections();
    const jobs = await sql`select * from pgboss.job`.execute(server.db);

    const everything = [
      reply.body,
      connection,
      server.logLines,
      row,
      `${row.sealed_token}`,
      jobs.rows,
    ];

    expect(JSON.stringify(everything)).not.toContain(token);
  });

  test('does not open in the row of another account', async () => {
    await learner.connect('wanikani', atWanikani().token);
    const [{ sealed_token }] = await storedConnections();
    const other = await newLearner(server);
    await other.connect('wanikani', atWanikani().token);
    await server.db
      .updateTable('connections')
      .set({ sealed_token })
      .where('account_id', '=', other.accountId)
      .execute();
    server.passTime(DAY_MS);

    expect(await other.sync('wanikani')).toMatchObject({ needs_reconnect: true });
  });
});

describe('disconnecting', () => {
  test.each(['/connections/wanikani', '/me'])(
    'DELETE %s removes the token and the queued sync',
    async url => {
      await learner.connect('wanikani', atWanikani({ failWith: () => 429 }).token);
      const job = await queuedSync(server.db, learner.accountId);

      await learner.send('DELETE', url);

      expect([await storedConnections(), await isOnQueue(server.db, job.id)]).toEqual([[], false]);
    },
  );

  test('keeps what the tool brought', async () => {
    await learner.connect('wanikani', atWanikani().token);

    const reply = await learner.send('DELETE', '/connections/wanikani');

    expect(connectionReplySchema.parse(reply.json())).toMatchObject({
      connection: { state: 'disconnected' },
      exposures: [{ item_id: 'k_行', removed: false }],
    });
  });

  test('can remove what the tool brought, and still keeps progress', async () => {
    await learner.connect('wanikani', atWanikani().token);
    await learner.send('PUT', '/progress', { progress: [aProgressRow({ item_id: 'k_行' })] });

    await learner.send('DELETE', '/connections/wanikani?exposures=remove');

    expect((await learner.send('GET', '/progress')).json()).toMatchObject({
      progress: [{ item_id: 'k_行' }],
      exposures: [{ item_id: 'k_行', removed: true }],
    });
  });

  test('what was removed with the tool comes back with it', async () => {
    const { token } = atWanikani();
    await learner.connect('wanikani', token);
    await learner.send('DELETE', '/connections/wanikani?exposures=remove');

    await learner.connect('wanikani', token);

    expect(await learner.exposedIds()).toEqual(['k_行']);
  });
});
