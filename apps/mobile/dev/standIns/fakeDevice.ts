import type { Services } from '../../src/device/services';
import { fakePurchases, type FakePurchases } from './fakePurchases';
import { fakeReminder, type FakeReminder } from './fakeReminder';
import { fakeWatch, type FakeWatch } from './fakeWatch';
import { memoryStorage, secureStoreOn } from './memoryStorage';
import { Signal } from './signal';

/** The services of a device that is not there, with the handles to work it. */
export interface FakeDevice extends Services {
  purchases: FakePurchases;
  reminder: FakeReminder;
  watch: FakeWatch;
  returnToForeground(): void;
  setOnline(online: boolean): void;
}

const noDictionary = (): Promise<never> =>
  Promise.reject(new Error('This device has no dictionary'));

export function fakeDevice(parts: Partial<FakeDevice> = {}): FakeDevice {
  const foreground = new Signal();
  const network = new Signal();
  let online = true;

  return {
    apiUrl: null,
    deviceKind: 'phone',
    newUuid: () => crypto.randomUUID(),
    applyTheme() {},
    clock: { now: () => Date.now(), timeZone: () => 'UTC' },
    lifecycle: { hideSplash() {}, onForeground: foreground.subscribe },
    storage: memoryStorage(),
    secureStore: secureStoreOn(memoryStorage()),
    dictionaryFile: { open: noDictionary, replace: noDictionary },
    reminder: fakeReminder(),
    TimePicker: () => null,
    purchases: fakePurchases(),
    speech: { async say() {} },
    haptics: { play() {} },
    connectivity: {
      onChange(listener) {
        listener(online);
        return network.subscribe(() => listener(online));
      },
    },
    files: { pick: async () => null, save: async () => false },
    watch: fakeWatch(),
    returnToForeground: foreground.raise,
    setOnline(isOnline) {
      online = isOnline;
      network.raise();
    },
    ...parts,
  };
}
