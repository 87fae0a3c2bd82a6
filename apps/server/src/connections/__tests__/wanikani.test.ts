import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import { wanikaniDialect } from '../../../test/fakeProviders/wanikani';
import { NOW, toolUnderTest } from '../../../test/toolUnderTest';
import { wanikani } from '../tools/wanikani';

const learnerWith = toolUnderTest(wanikani, wanikaniDialect);
const missed = { incorrect: 1, streak: 1 };
const yesterday = NOW - DAY_MS;

test.each([
  ['a miss in the last review', { reviews: missed, updatedAt: yesterday }, 'wrong_recent'],
  ['a miss eight days ago', { reviews: missed, updatedAt: NOW - 8 * DAY_MS }, 'learning'],
  [
    'a miss followed by a clean review',
    { reviews: { incorrect: 1, streak: 2 }, updatedAt: yesterday },
    'learning',
  ],
  [
    'kana vocabulary, which has no reading streak,',
    { type: 'kana_vocabulary', updatedAt: yesterday },
    'learning',
  ],
  ['stage 7', { stage: 7 }, 'mastered'],
  ['a lesson with no review yet', { stage: 1, reviews: null }, 'new'],
])('%s decides the status', async (_, item, status) => {
  const { studied } = await learnerWith({ items: [{ characters: '行', ...item }] }).sync();
  expect(studied).toMatchObject([{ status }]);
});

test('a word comes with its reading and times, and without its 〜', async () => {
  const item = {
    characters: '〜年',
    type: 'vocabulary',
    reading: 'ねん',
    updatedAt: yesterday,
    dueAt: NOW + HOUR_MS,
  };
  const { studied } = await learnerWith({ items: [item] }).sync();
  expect(studied).toMatchObject([
    { kind: 'word', text: '年', reading: 'ねん', seenAt: yesterday, dueAt: NOW + HOUR_MS },
  ]);
});

test.each([
  ['a radical', { type: 'radical' }],
  ['a retired item', { hidden: true }],
  ['a lesson not yet done', { stage: 0 }],
  ['a level that the subscription does not grant', { level: 4 }],
])('%s is left out, and not counted as skipped', async (_, item) => {
  const report = await learnerWith({ items: [{ characters: '一', ...item }], maxLevel: 3 }).sync();
  expect(report).toMatchObject({ studied: [], unfamiliar: 0 });
});

test('an unfamiliar subject type is skipped and counted, and the other rows arrive', async () => {
  const report = await learnerWith({
    items: [{ characters: '〜たら', type: 'grammar' }, { characters: '行' }],
  }).sync();
  expect(report).toMatchObject({ studied: [{ text: '行' }], unfamiliar: 1 });
});

test('every page is read', async () => {
  const { studied } = await learnerWith({ items: Array(1001).fill({ characters: '行' }) }).sync();
  expect(studied).toHaveLength(1001);
});

test('a later sync asks only for what changed, even after one that found nothing', async () => {
  const { account, sync } = learnerWith({ items: [{ characters: '行' }] });
  await sync();
  await sync();
  const { studied } = await sync();
  expect(account.calls.slice(-3)).toEqual(
    Array(3).fill(expect.stringContaining('updated_after=2020')),
  );
  expect(studied).toMatchObject([{ text: '行' }]);
});

test('a change of subscription starts afresh', async () => {
  const { account, sync } = learnerWith({ items: [{ characters: '行' }], maxLevel: 3 });
  await sync();
  account.data.maxLevel = 60;
  await sync();
  expect(account.calls.join()).not.toContain('updated_after');
});
