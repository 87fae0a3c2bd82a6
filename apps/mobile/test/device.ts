import { openDictionary } from '@fudemichi/sqlite/node';
import { installLearner } from '../dev/learners/install';
import { fakeDevice, type FakeDevice } from '../dev/standIns/fakeDevice';
import { beginSession } from '../src/store/practice';
import { openStore } from '../src/store/store';
import { NOON } from './rows';

export { NOON };

let opened;
export const dictionary = () => (opened ??= openDictionary());

/** A fresh install with the built dictionary. Its clock stands at `time`, in `zone`. */
export function freshDevice(parts: Partial<FakeDevice> = {}) {
  const device = Object.assign(
    fakeDevice({
      clock: { now: () => device.time, timeZone: () => device.zone },
      dictionaryFile: { open: dictionary, replace: dictionary },
      ...parts,
    }),
    { time: NOON, zone: 'UTC' },
  );
  return device;
}

/** A device past Onboarding, holding the given progress, exposures and sessions. */
export function deviceWith(rows = {}, parts: Partial<FakeDevice> = {}) {
  const device = freshDevice(parts);
  installLearner(device, rows);
  return device;
}

/** A device on which that many sessions were started today. */
export function deviceAfterSessions(count, parts: Partial<FakeDevice> = {}) {
  const device = deviceWith({}, parts);
  const store = openStore(device);
  for (let i = 0; i < count; i++)
    store.dispatch(beginSession({ source: 'page', itemIds: ['k_一'] }));
  return device;
}

/** What a later launch would find on the device. */
export function storedOn(device) {
  const store = openStore(device);
  return store.dispatch((_dispatch, getState, { shelves }) => ({
    ...getState(),
    progress: shelves.progress.all(),
    exposures: shelves.exposures.all(),
    sessions: shelves.sessions.all(),
  }));
}
