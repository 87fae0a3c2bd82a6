import { DAY_MS } from '@fudemichi/study';
import { jpdbDialect } from '../../../test/fakeProviders/jpdb';
import { scratchFiles } from '../../../test/scratchFiles';
import { NOW, toolUnderTest } from '../../../test/toolUnderTest';
import { jpdb } from '../tools/jpdb';

const cat = { vid: 1467640, spelling: '猫', reading: 'ねこ' };

describe('the API', () => {
  const learnerWith = toolUnderTest(jpdb, jpdbDialect);
  const due_at = NOW / 1000;

  test.each([
    [['failed'], ['wrong_recent']],
    [['redundant', 'known'], ['mastered']],
    [['due'], ['learning']],
    [['locked', 'new'], []],
    [['known', 'blacklisted'], []],
    [['suspended'], []],
    [null, []],
  ])('a card in the states %j gives %j', async (card_state, statuses) => {
    const report = await learnerWith([{ ...cat, card_state }]).sync();
    expect(report).toMatchObject({ studied: statuses.map(status => ({ status })), unfamiliar: 0 });
  });

  test('an unfamiliar state is skipped and counted, and the other rows arrive', async () => {
    const report = await learnerWith([
      { ...cat, card_state: ['known'] },
      { ...cat, vid: 2, card_state: ['snoozed'] },
    ]).sync();
    expect(report).toMatchObject({ studied: [{ jmdictId: cat.vid }], unfamiliar: 1 });
  });

  test.each([[[1, 2]], [['never-forget' as const]]])(
    'a word in the decks %j comes once',
    async decks => {
      const { studied } = await learnerWith([{ ...cat, card_state: ['known'], decks }]).sync();
      expect(studied).toHaveLength(1);
    },
  );

  test('words are looked up 200 at a time', async () => {
    const { account, sync } = learnerWith(
      Array.from({ length: 401 }, (_, vid) => ({ ...cat, vid, card_state: ['known'] })),
    );
    expect((await sync()).studied).toHaveLength(401);
    expect(account.calls.filter(url => url.endsWith('lookup-vocabulary'))).toHaveLength(3);
  });

  test('a first sync gives no time of study', async () => {
    const { studied } = await learnerWith([{ ...cat, card_state: ['learning'], due_at }]).sync();
    expect(studied).toMatchObject([{ seenAt: undefined, dueAt: NOW }]);
  });

  test.each([
    ['whose due time moved was', { card_state: ['known'], due_at: due_at + 9000 }, NOW + DAY_MS],
    ['that only fell due was not', { card_state: ['due'], due_at }, undefined],
  ])('a card %s seen since the last sync', async (_, change, seenAt) => {
    const { account, sync } = learnerWith([{ ...cat, card_state: ['known'], due_at }]);
    await sync();
    account.data = [{ ...cat, ...change }];
    expect((await sync(NOW + DAY_MS)).studied).toMatchObject([{ seenAt }]);
  });

  test('a card left failed stops counting as a miss after a week', async () => {
    const { sync } = learnerWith([{ ...cat, card_state: ['failed'] }]);
    await sync();
    expect((await sync(NOW + 8 * DAY_MS)).studied).toMatchObject([{ status: 'learning' }]);
  });
});

describe('reviews.json', () => {
  const fileOf = scratchFiles();
  const read = (text: string) => jpdb.readFile!(fileOf(text), NOW);
  const reviewsOf = (daysAgoByGrade: object) =>
    Object.entries(daysAgoByGrade).map(([grade, days]) => ({
      grade,
      timestamp: (NOW - days * DAY_MS) / 1000,
    }));

  test.each([
    [{ fail: 1, okay: 3 }, ['wrong_recent']],
    [{ nothing: 8 }, ['learning']],
    [{ unknown: 1 }, ['new']],
    [{ known: 1 }, ['mastered']],
    [{ hard: 30, okay: 2 }, ['mastered']],
    [{ hard: 10, okay: 2 }, ['learning']],
    [{ splendid: 1 }, ['learning']],
    [{ okay: 5, abandoned: 1 }, []],
    [{}, []],
  ])('answers given %j days ago give %j', async (answers, statuses) => {
    const { studied } = await read(
      JSON.stringify({ cards_vocabulary_jp_en: [{ ...cat, reviews: reviewsOf(answers) }] }),
    );
    expect(studied.map(({ status }) => status)).toEqual(statuses);
  });

  test('a kanji card is read, and a card of another shape is counted', async () => {
    const cards = [{ character: '猫', reviews: reviewsOf({ okay: 1 }) }, { grammar: 'から' }];
    expect(await read(JSON.stringify({ cards_kanji_keyword_char: cards }))).toMatchObject({
      studied: [{ kind: 'kanji', text: '猫', seenAt: NOW - DAY_MS }],
      unfamiliar: 1,
    });
  });

  test.each([
    ['{"cards_vocabulary_jp_en": [', 'cut short'],
    ['{"decks": []}', 'not jpdb’s reviews.json'],
  ])('%s is refused with its cause', (text, cause) => expect(read(text)).rejects.toThrow(cause));
});
