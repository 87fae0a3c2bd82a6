import { DAY_MS, HOUR_MS, timestamp } from '@fudemichi/study';
import type { FakeProviders } from '../test/fakeProviders';
import type { FakeProvider } from '../test/fakeProviders/fakeProvider';

export const SAMPLE_TOKENS =
  'Tokens for the fake WaniKani, Bunpro, jpdb and renshuu: "sample", "slow", and "busy" for a 429. Any other is refused.';

function openUnderEachToken<Data>(fake: FakeProvider<Data>, data: Data): void {
  fake.open(data, { token: 'sample' });
  fake.open(data, { token: 'slow', delayMs: 2000 });
  fake.open(data, { token: 'busy', failWith: () => 429 });
}

export function openSampleLearners(fakes: FakeProviders, now: number): void {
  const earlier = now - 3 * HOUR_MS;
  openUnderEachToken(fakes.wanikani, {
    items: [
      { characters: '持', reviews: { incorrect: 2, streak: 1 }, updatedAt: earlier },
      { characters: '待', updatedAt: now - 2 * DAY_MS },
      { characters: '族', dueAt: now + 4 * HOUR_MS },
      { characters: '山', stage: 9 },
      { characters: '旅館', type: 'vocabulary', reading: 'りょかん', updatedAt: now - DAY_MS },
    ],
  });
  openUnderEachToken(fakes.bunpro, [
    {
      id: 1,
      title: '約束',
      furigana: '約束（やくそく）',
      lastAnswer: { time: earlier, right: false },
    },
    { id: 2, title: '時間', furigana: '時間（じかん）', level: 'master' },
    { id: 1, title: 'に対して', type: 'Grammar', dueAt: now + HOUR_MS },
  ]);
  openUnderEachToken(fakes.jpdb, [
    { vid: 1467640, spelling: '猫', reading: 'ねこ', card_state: ['failed'] },
    { vid: 1358280, spelling: '食べる', reading: 'たべる', card_state: ['known'] },
  ]);
  const yesterday = timestamp(now - DAY_MS)
    .slice(0, 10)
    .replaceAll('-', '/');
  openUnderEachToken(fakes.renshuu, {
    terms: [
      { type: 'kanji', text: '駅', lastQuizzed: yesterday, nextQuiz: 'Now' },
      { type: 'vocab', text: '友達', reading: 'ともだち', mastery: 90 },
    ],
  });
}
