import { MAX_UPLOAD_BYTES, pullReplySchema } from '@fudemichi/protocol';
import { DAY_MS, HOUR_MS, SEEN_AT_UNKNOWN } from '@fudemichi/study';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { ankiPackage } from '../../../test/ankiFiles';
import { newLearner, until } from '../../../test/connectedLearner';
import { startTestServer } from '../../../test/testServer';

let server, learner;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  learner = await newLearner(server);
});

const uploadsOnDisk = () => readdirSync(tmpdir()).filter(name => name.includes(learner.accountId));

const deckWith = (word, answers = []) =>
  ankiPackage([{ fields: { Front: word, Back: 'its meaning' }, cards: [{ type: 2, answers }] }]);

/** An upload of which only the first bytes have been sent. */
function beginUpload(headers = {}) {
  const upload = request(`${server.url}/connections/list`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${learner.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  upload.on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n猫\n');
  return upload;
}

test.each([
  ['anki', 'flashcards', () => deckWith('食べる')],
  ['anki', 'flashcards', () => '#separator:tab\n食[た]べる\tto eat'],
  ['list', 'other_tool', () => '\ufeffMy words;\r\n;\r\n食べる;to eat\r\n'],
  [
    'jpdb',
    'flashcards',
    () => {
      const reviews = [{ timestamp: 1_700_000_000, grade: 'okay' }];
      const card = { vid: 1358280, spelling: '食べる', reading: 'たべる', reviews };
      return JSON.stringify({ cards_vocabulary_jp_en: [card] });
    },
  ],
])('a file for %s answers with its exposures from the source %s', async (tool, source, file) => {
  expect(await learner.upload(tool, await file())).toMatchObject({
    connection: { state: 'ok', via: 'file', item_count: 2, skipped_count: 0 },
    exposures: [
      { item_id: 'w_食べる_たべる', source },
      { item_id: 'k_食', source },
    ],
  });
});

test('a list is not presented as seen lately', async () => {
  expect((await learner.upload('list', 'パン')).exposures).toMatchObject([
    { seen_at: SEEN_AT_UNKNOWN },
  ]);
});

test('a file that the dictionary mostly lacks says what the cause may be', async () => {
  const { connection } = await learner.upload('list', 'せんせい,老师\nパン,面包\nテレビ,电视');

  expect(connection.notice).toContain('meanings in Chinese');
});

test('a second file adds to the first', async () => {
  await learner.upload('list', '犬');
  await learner.upload('list', '猫');

  expect(await learner.exposedIds()).toEqual(['k_犬', 'k_猫']);
});

test('a deck studied long ago does not undo a recent miss in another', async () => {
  await learner.upload('anki', await deckWith('猫', [[server.now() - HOUR_MS, 1]]));
  await learner.upload('anki', await deckWith('猫', [[server.now() - 90 * DAY_MS, 3]]));

  expect(await learner.exposures()).toMatchObject([{ source_status: 'wrong_recent' }]);
});

test.each(['before', 'after'])('a new card imported %s a miss does not undo it', async order => {
  const missed = await deckWith('猫', [[server.now() - DAY_MS, 1]]);
  const added = await ankiPackage([{ fields: { Front: '猫' }, madeAt: server.now() - HOUR_MS }]);

  for (const deck of order === 'before' ? [added, missed] : [missed, added]) {
    await learner.upload('anki', deck);
  }

  expect(await learner.exposures()).toMatchObject([{ source_status: 'wrong_recent' }]);
});

test.each([999_999_999, 9e15, -9e15])('a card due on day %d can still be pulled', async due => {
  const deck = await ankiPackage([{ fields: { Front: '猫' }, cards: [{ type: 2, due }] }]);
  await learner.upload('anki', deck);

  const reply = await learner.send('GET', '/progress');

  expect(pullReplySchema.parse(reply.json()).exposures).toHaveLength(1);
});

describe.each([
  ['is cut short', async () => (await deckWith('猫')).subarray(0, 200), 'damaged'],
  ['is Shift JIS', () => Buffer.from('8a778d5a', 'hex'), 'not UTF-8'],
  ['has no Japanese', () => deckWith('gato'), 'no Japanese'],
  ['is empty', () => '', 'no Japanese'],
])('a file that %s', (_, file, cause) => {
  test('is refused with its cause', async () => {
    expect(await learner.upload('anki', await file())).toMatchObject({
      status: 422,
      message: expect.stringContaining(cause),
    });
  });

  test('leaves the last good import as it was', async () => {
    const { connection } = await learner.upload('anki', await deckWith('犬'));

    await learner.upload('anki', await file());

    expect([await learner.connection('anki'), await learner.exposedIds()]).toEqual([
      connection,
      ['k_犬'],
    ]);
  });
});

test.each([
  ['for a tool that takes a token', 'wanikani', 'file', 'with a token'],
  ['in another field', 'list', 'words', 'field "file"'],
])('a file %s is refused with its cause', async (_, tool, field, cause) => {
  expect(await learner.upload(tool, '猫', field)).toMatchObject({
    status: 400,
    message: expect.stringContaining(cause),
  });
});

test('a file over 1 GB is refused before it has been sent', async () => {
  const upload = beginUpload({ 'content-length': 2 * MAX_UPLOAD_BYTES });

  const [reply] = await once(upload, 'response');
  upload.destroy();

  expect(reply.statusCode).toBe(413);
});

test('an upload that ends in the middle of its file imports nothing', async () => {
  const [reply] = await once(beginUpload().end(), 'response');
  reply.resume();

  expect([reply.statusCode, await learner.exposures()]).toEqual([400, []]);
});

describe('the file is deleted', () => {
  test.each([
    ['read', '猫'],
    ['refused', 'cat'],
  ])('once it is %s', async (_, contents) => {
    await learner.upload('list', contents);

    expect(uploadsOnDisk()).toEqual([]);
  });

  test('when the phone goes away in the middle of it', async () => {
    const upload = beginUpload();
    await until(() => uploadsOnDisk().length > 0);

    upload.destroy();

    await expect(until(() => uploadsOnDisk().length === 0)).resolves.toBeUndefined();
  });
});
