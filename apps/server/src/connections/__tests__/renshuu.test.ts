import { DAY_MS } from '@fudemichi/study';
import { renshuuDialect, type RenshuuTerm } from '../../../test/fakeProviders/renshuu';
import { NOW, toolUnderTest } from '../../../test/toolUnderTest';
import { renshuu } from '../tools/renshuu';

const learnerWith = toolUnderTest(renshuu, renshuuDialect);
const station: RenshuuTerm = { type: 'kanji', text: '駅' };
const friend: RenshuuTerm = { type: 'vocab', text: '友達', reading: 'ともだち' };

test.each([
  ['no study', { mastery: null }, 'new'],
  ['a mastery of 80', { mastery: 80 }, 'mastered'],
  ['a lifetime of misses, on a first sync,', { missed: 30 }, 'learning'],
])('%s decides the status', async (_, term, status) => {
  const { studied } = await learnerWith({ terms: [{ ...station, ...term }] }).sync();
  expect(studied).toMatchObject([{ status }]);
});

test.each([
  ['2025/06/20', Date.UTC(2025, 5, 20)],
  ['Now', NOW],
  ['Not yet', undefined],
  ['In 3 days', undefined],
])('the date "%s" is read without failing', async (nextQuiz, dueAt) => {
  const { studied } = await learnerWith({ terms: [{ ...station, nextQuiz }] }).sync();
  expect(studied).toMatchObject([{ dueAt }]);
});

test('a word with no kanji is taken in kana', async () => {
  const { studied } = await learnerWith({
    terms: [{ type: 'vocab', text: '', reading: 'どうぞ' }],
  }).sync();
  expect(studied).toMatchObject([{ text: 'どうぞ' }]);
});

test('a count of misses that rose between syncs is a miss for a week', async () => {
  const { account, sync } = learnerWith({ terms: [station] });
  await sync(NOW - DAY_MS);
  account.data.terms = [{ ...station, missed: 1 }];
  expect((await sync()).studied).toMatchObject([{ status: 'wrong_recent' }]);
  expect((await sync(NOW + 6 * DAY_MS)).studied).toMatchObject([{ status: 'wrong_recent' }]);
  expect((await sync(NOW + 7 * DAY_MS)).studied).toMatchObject([{ status: 'learning' }]);
});

describe('with more pages than the day allows', () => {
  const data = { terms: Array(500).fill(friend), allowance: 10 };

  test('a fifth of the allowance is left for other apps', async () => {
    const { account, sync } = learnerWith(data);
    expect(await sync()).toMatchObject({
      partial: true,
      stoppedBy: { trouble: 'allowance_spent' },
    });
    expect(account.calls).toHaveLength(8);
  });

  test('the next day goes on from the page reached', async () => {
    const { account, sync } = learnerWith(data);
    expect((await sync()).studied).toHaveLength(300);
    account.calls = [];
    expect((await sync(NOW + DAY_MS)).studied).toHaveLength(500);
    expect(account.calls[1]).toBe('/v1/list/all/vocab?pg=7');
  });
});

test('a 500 on one type neither fails the others nor erases what was known', async () => {
  const { account, sync } = learnerWith({ terms: [station] });
  await sync();
  account.data.terms = [station, friend];
  account.failWith = url => (url.includes('/kanji') ? 500 : undefined);
  expect(await sync()).toMatchObject({
    studied: [{ text: '駅' }, { text: '友達' }],
    notice: expect.stringContaining('no kanji list'),
  });
});

test('a 500 on every type is a failure', async () => {
  const { account, sync } = learnerWith({ terms: [station] });
  account.failWith = url => (url.includes('/list/') ? 500 : undefined);
  expect(await sync()).toMatchObject({ stoppedBy: { trouble: 'unreachable' } });
});
