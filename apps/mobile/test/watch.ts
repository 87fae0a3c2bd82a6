import { HOUR_MS, MINUTE_MS } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import { openStore } from '../src/store/store';
import { linkWatch } from '../src/store/watch/link';
import { deviceWith, dictionary, NOON, storedOn } from './device';
import { daysAgo, progressRow } from './rows';

export const AN_HOUR_AGO = NOON - HOUR_MS;

export function writtenDaysAgo(itemId, days) {
  return progressRow(itemId, { last_reviewed: daysAgo(days) });
}

export function answer(itemId, fields = {}) {
  return { itemId, correct: true, at: AN_HOUR_AGO, ...fields };
}

export function watchSession(fields = {}) {
  return {
    version: 1,
    epoch: 0,
    id: randomUUID(),
    date: '2027-03-10',
    startedAt: AN_HOUR_AGO - MINUTE_MS,
    itemIds: ['k_待'],
    answers: [answer('k_待')],
    ...fields,
  };
}

const aMomentLater = () => jest.advanceTimersByTimeAsync(1000);

/** The app's store with its link to the watch, and no screens. */
export async function launchLinked(device) {
  const db = await dictionary();
  jest.useFakeTimers();
  const store = openStore(device);
  linkWatch(store, device, db);
  await aMomentLater();
  return {
    device,
    store,
    stored: () => storedOn(device),
    fillDisk() {
      device.storage.set = () => {
        throw new Error('No space left');
      };
    },
    async receive(...sessions) {
      sessions.forEach(session => device.watch.deliver(JSON.stringify(session)));
      await aMomentLater();
    },
    async sentState() {
      await aMomentLater();
      return JSON.parse(device.watch.state);
    },
  };
}

export function linkedPhone(progress = [writtenDaysAgo('k_待', 2)]) {
  return launchLinked(deviceWith({ progress }));
}
