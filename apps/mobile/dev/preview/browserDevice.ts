import type { Database } from '@fudemichi/dictionary';
import { asDatabase, openBytes } from '@fudemichi/sqlite';
import loadSqlite from '@sqlite.org/sqlite-wasm';
import dictionaryUrl from '../../../../data/build/dictionary.sqlite?url';
import { fakeDevice, type FakeDevice } from '../standIns/fakeDevice';
import { fakePurchases } from '../standIns/fakePurchases';
import { secureStoreOn } from '../standIns/memoryStorage';
import { browserFiles } from './browserFiles';
import { browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { changeControls, onControlsChange, readControls } from './controls';
import { setLargeText } from './largeText';

// SQLite would warn that the browser's file system, which is not used here, is out of its reach.
Object.assign(globalThis, { sqlite3ApiConfig: { warn() {} } });

async function loadDictionary(): Promise<Database> {
  const [sqlite, file] = await Promise.all([loadSqlite(), fetch(dictionaryUrl)]);
  return asDatabase(openBytes(sqlite, new Uint8Array(await file.arrayBuffer())));
}

async function say(text: string): Promise<void> {
  speechSynthesis.cancel();
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'ja-JP' }));
}

function obeyControls(device: FakeDevice): void {
  const controls = readControls();
  device.purchases.outcome = controls.storeOutcome;
  device.reminder.allowed = !controls.notificationsDenied;
  device.setOnline(navigator.onLine && !controls.offline);
  setLargeText(controls.largeText);
  // On a phone these are changed in another app, and the learner then comes back.
  device.returnToForeground();
}

export function browserDevice(): FakeDevice {
  const dictionary = loadDictionary();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const device = fakeDevice({
    apiUrl: '/api',
    clock: { now: () => Date.now() + readControls().clockAheadMs, timeZone: () => timeZone },
    storage: browserStorage('storage/'),
    secureStore: secureStoreOn(browserStorage('keychain/')),
    dictionaryFile: { open: () => dictionary, replace: loadDictionary },
    TimePicker: BrowserTimePicker,
    speech: { say },
    files: browserFiles,
    purchases: fakePurchases({
      get owned() {
        return readControls().ownsUnlock;
      },
      set owned(ownsUnlock) {
        changeControls({ ownsUnlock });
      },
    }),
  });

  const obey = (): void => obeyControls(device);
  obey();
  onControlsChange(obey);
  window.addEventListener('online', obey);
  window.addEventListener('offline', obey);
  return device;
}
