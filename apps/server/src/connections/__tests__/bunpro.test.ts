import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import { bunproDialect } from '../../../test/fakeProviders/bunpro';
import { NOW, toolUnderTest } from '../../../test/toolUnderTest';
import { bunpro } from '../tools/bunpro';

const learnerWith = toolUnderTest(bunpro, bunproDialect);
const food = { id: 1, title: '食べ物', furigana: '食（た）べ物（もの）' };
const wrong = { time: NOW - HOUR_MS, right: false };

test.each([
  ['a wrong last answer', { lastAnswer: wrong }, 'wrong_recent'],
  [
    'a wrong answer eight days ago',
    { lastAnswer: { ...wrong, time: NOW - 8 * DAY_MS } },
    'learning',
  ],
  ['a living ghost', { ghost: { slain: false } }, 'wrong_recent'],
  ['a slain ghost', { ghost: { slain: true } }, 'learning'],
  ['the expert level', { level: 'expert' }, 'mastered'],
  ['a beginner item never reviewed', { level: 'beginner', timesStudied: 0 }, 'new'],
])('%s decides the status', async (_, item, status) => {
  const { studied } = await learnerWith([{ ...food, ...item }]).sync();
  expect(studied).toMatchObject([{ status }]);
});

test('a word takes its reading from its furigana', async () => {
  const { studied } = await learnerWith([food]).sync();
  expect(studied).toMatchObject([{ kind: 'word', text: '食べ物', reading: 'たべもの' }]);
});

test('a miss on a grammar point does not mark the word that has the same id', async () => {
  const { studied } = await learnerWith([
    food,
    { id: 1, type: 'Grammar', title: 'に対して', lastAnswer: wrong },
  ]).sync();
  expect(studied).toMatchObject([
    { kind: 'word', status: 'learning' },
    { kind: 'kanji', status: 'wrong_recent' },
  ]);
});

test('a miss is remembered after it has left the list of recent answers', async () => {
  const { account, sync } = learnerWith([{ ...food, lastAnswer: wrong }]);
  await sync();
  account.data = [food];
  expect((await sync()).studied).toMatchObject([{ status: 'wrong_recent', wrongAt: wrong.time }]);
});

test('a ghost stops counting as a miss a week after it was first seen', async () => {
  const { sync } = learnerWith([{ ...food, ghost: { slain: false } }]);
  await sync();
  expect((await sync(NOW + 8 * DAY_MS)).studied).toMatchObject([{ status: 'learning' }]);
});

test('a row of an unfamiliar shape is skipped and counted', async () => {
  const report = await learnerWith([food, { id: 2, title: null }]).sync();
  expect(report).toMatchObject({ studied: [{ text: '食べ物' }], unfamiliar: 1 });
});

test('an answer of an unfamiliar shape does not stop the sync', async () => {
  const lastAnswer = { time: NOW, right: 'partly' };
  const { studied } = await learnerWith([{ ...food, lastAnswer }]).sync();
  expect(studied).toMatchObject([{ status: 'learning' }]);
});

test('a ghost that can no longer be read is counted, and its miss is kept', async () => {
  const ghost = { slain: false };
  const { sync } = learnerWith([{ ...food, ghost }]);
  await sync();
  ghost.slain = 'not yet';
  expect(await sync()).toMatchObject({ studied: [{ status: 'wrong_recent' }], unfamiliar: 1 });
});

test('every page is read', async () => {
  const { studied } = await learnerWith(
    Array.from({ length: 50 }, (_, id) => ({ ...food, id })),
  ).sync();
  expect(studied).toHaveLength(50);
});
