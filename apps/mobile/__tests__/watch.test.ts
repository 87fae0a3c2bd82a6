import { DAY_MS, HOUR_MS, timestamp } from '@fudemichi/study';
import fc from 'fast-check';
import { lookForUnlock } from '../src/store/entitlement';
import { clearLearner, saveChanges } from '../src/store/learner';
import { beginSession, selectAllowance } from '../src/store/practice';
import { deviceWith, dictionary, NOON } from '../test/device';
import {
  AN_HOUR_AGO,
  answer,
  launchLinked,
  linkedPhone,
  watchSession,
  writtenDaysAgo,
} from '../test/watch';

async function literalsSent(phone) {
  return (await phone.sentState()).kanji.map(({ literal }) => literal).join('');
}

describe('the state sent to the watch', () => {
  test('lists fading kanji weakest first, and then the next to fade', async () => {
    const phone = await linkedPhone([
      writtenDaysAgo('k_山', 0),
      writtenDaysAgo('k_待', 2),
      writtenDaysAgo('k_川', 0.5),
      writtenDaysAgo('k_駅', 5),
    ]);

    expect(await literalsSent(phone)).toBe('駅待川山');
  });

  test('says when each kanji starts to fade', async () => {
    const phone = await linkedPhone([writtenDaysAgo('k_山', 0)]);

    const [{ fadesAt }] = (await phone.sentState()).kanji;

    expect((fadesAt - NOON) / DAY_MS).toBeCloseTo(Math.LN2);
  });

  test('leaves out kana, words and kanji with no strokes', async () => {
    const ids = ['k_あ', 'w_期待_きたい', 'k_龘', 'k_待'];

    const phone = await linkedPhone(ids.map(id => writtenDaysAgo(id, 2)));

    expect(await literalsSent(phone)).toBe('待');
  });

  test('prompts with a meaning, readings and a word that hides the kanji', async () => {
    const phone = await linkedPhone();

    expect((await phone.sentState()).kanji[0]).toMatchObject({
      meaning: 'wait, depend on',
      readings: 'タイ · ま.つ',
      word: expect.stringMatching(/^[^待]*□[^待]*$/),
    });
  });

  test('stays under 60 KB with the 20 kanji of most strokes and every receipt', async () => {
    const db = await dictionary();
    const heaviest = await db.select(
      'SELECT literal FROM characters ORDER BY length(strokes) DESC LIMIT 25',
    );
    const phone = await linkedPhone(
      heaviest.map(({ literal }, rank) => writtenDaysAgo(`k_${literal}`, 30 - rank)),
    );

    await phone.receive(...Array.from({ length: 300 }, () => watchSession({ answers: [] })));

    expect((await phone.sentState()).kanji).toHaveLength(20);
    expect(Buffer.byteLength(phone.device.watch.state)).toBeLessThan(60_000);
  });

  test('follows an answer given on the phone', async () => {
    const phone = await linkedPhone();

    phone.store.dispatch(saveChanges({ progress: [writtenDaysAgo('k_待', 0)] }));

    expect((await phone.sentState()).kanji[0].fadesAt).toBeGreaterThan(NOON);
  });

  test('names the sessions that the phone has counted today', async () => {
    const phone = await linkedPhone();

    const { row } = phone.store.dispatch(beginSession({ source: 'page', itemIds: ['k_待'] }));

    expect(await phone.sentState()).toMatchObject({ date: '2027-03-10', sessionIds: [row.id] });
  });

  test('has the new date when the app is opened the next day', async () => {
    const phone = await linkedPhone();
    await phone.receive(watchSession());

    phone.device.time += DAY_MS;
    phone.device.returnToForeground();

    expect(await phone.sentState()).toMatchObject({ date: '2027-03-11', sessionIds: [] });
  });

  test('lifts the limit after a purchase', async () => {
    const phone = await linkedPhone();

    phone.device.purchases.setOwned(true);
    await phone.store.dispatch(lookForUnlock());

    expect((await phone.sentState()).unlimited).toBe(true);
  });
});

describe('a session from the watch', () => {
  test('changes progress as of the time of practice', async () => {
    const phone = await linkedPhone();

    await phone.receive(watchSession());

    expect(phone.stored().progress).toMatchObject([
      { correct: 2, stability_days: 1.8, last_reviewed: timestamp(AN_HOUR_AGO) },
    ]);
  });

  test('waits to be synced as a session of the watch', async () => {
    const phone = await linkedPhone();
    const session = watchSession();

    await phone.receive(session);

    const unsent = phone.store.dispatch((_dispatch, _getState, { shelves }) =>
      shelves.sessions.getEach(shelves.sessions.unsentKeys()),
    );
    expect(unsent).toMatchObject([
      { id: session.id, device: 'watch', finished_at: timestamp(AN_HOUR_AGO) },
    ]);
  });

  test('is confirmed to the watch', async () => {
    const phone = await linkedPhone();
    const session = watchSession();

    await phone.receive(session);

    expect((await phone.sentState()).received).toEqual({ [session.id]: 1 });
  });

  test('is applied once, however its reports repeat or overtake each other', async () => {
    const answers = [answer('k_待'), answer('k_駅', { correct: false })];
    const whole = watchSession({ itemIds: ['k_待', 'k_駅'], answers });
    const deliveries = fc.array(fc.nat(2), { maxLength: 6 }).filter(counts => counts.includes(2));

    await fc.assert(
      fc.asyncProperty(deliveries, async counts => {
        const phone = await linkedPhone([]);
        for (const count of counts)
          await phone.receive({ ...whole, answers: answers.slice(0, count) });

        expect(phone.stored()).toMatchObject({
          progress: [
            { correct: 1, wrong: 0 },
            { correct: 0, wrong: 1 },
          ],
          sessions: [{ results: [{ correct: true }, { correct: false }] }],
          sessionsByDate: { '2027-03-10': [whole.id] },
        });
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('is applied after an earlier one that arrived with it', async () => {
    const phone = await linkedPhone();
    const earlier = watchSession({
      startedAt: NOON - DAY_MS,
      answers: [answer('k_待', { correct: false, at: NOON - DAY_MS })],
    });

    await phone.receive(watchSession(), earlier);

    expect(phone.stored().progress).toMatchObject([{ run: 1 }]);
  });

  test('is found at launch when it arrived while the app was closed', async () => {
    const device = deviceWith();
    device.watch.deliver(JSON.stringify(watchSession()));

    const phone = await launchLinked(device);

    expect(phone.stored().sessions).toHaveLength(1);
  });

  test.each([
    ['today', '2027-03-10', 4],
    ['yesterday', '2027-03-09', 5],
  ])('that was only started %s counts on that day', async (_day, date, freeLeft) => {
    const phone = await linkedPhone();

    await phone.receive(watchSession({ date, answers: [] }));

    expect(selectAllowance(phone.store.getState(), NOON, 'UTC').freeLeft).toBe(freeLeft);
  });

  test('is still recorded past the free limit', async () => {
    const phone = await linkedPhone();

    await phone.receive(...Array.from({ length: 6 }, () => watchSession()));

    expect(phone.stored().sessions).toHaveLength(6);
  });

  test('is not dated in the future when the clock of the watch is ahead', async () => {
    const phone = await linkedPhone();
    const ahead = NOON + HOUR_MS;

    await phone.receive(
      watchSession({ startedAt: ahead, answers: [answer('k_待', { at: ahead })] }),
    );

    expect(phone.stored().sessions).toMatchObject([
      { started_at: timestamp(NOON), finished_at: timestamp(NOON) },
    ]);
  });

  test('is not held up by an arrival that cannot be read', async () => {
    const phone = await linkedPhone();

    phone.device.watch.deliver('{"version":1,"epo');
    await phone.receive(watchSession({ version: 2 }), watchSession());

    expect(phone.stored().sessions).toHaveLength(1);
    expect(await phone.device.watch.arrivals()).toEqual([]);
  });

  test('stays with the native side while the disk is full', async () => {
    const phone = await linkedPhone();
    phone.fillDisk();

    await phone.receive(watchSession());

    expect(await phone.device.watch.arrivals()).toHaveLength(1);
  });

  test('is not tried over and over while the disk is full', async () => {
    const phone = await linkedPhone();
    phone.fillDisk();

    await phone.receive(watchSession());

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('deleting all data', () => {
  test('sends the watch an empty state of a new epoch', async () => {
    const phone = await linkedPhone();

    phone.store.dispatch(clearLearner());

    expect(await phone.sentState()).toMatchObject({ epoch: 1, kanji: [] });
  });

  test('keeps only the count of a session from before it', async () => {
    const phone = await linkedPhone();
    const session = watchSession({ epoch: 0 });
    phone.store.dispatch(clearLearner());

    await phone.receive(session);

    expect(phone.stored()).toMatchObject({
      progress: [],
      sessions: [],
      sessionsByDate: { '2027-03-10': [session.id] },
    });
  });

  test('does not stop later sessions', async () => {
    const phone = await linkedPhone();
    phone.store.dispatch(clearLearner());

    await phone.receive(watchSession({ epoch: 1 }));

    expect(phone.stored().sessions).toHaveLength(1);
  });
});
