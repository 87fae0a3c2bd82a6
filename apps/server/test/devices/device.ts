import { exposureKey, type LearnerRows, type Session } from '@fudemichi/study';
import { fakeDevice } from '../../../mobile/dev/standIns/fakeDevice';
import { verifyCode } from '../../../mobile/src/api/accounts';
import type { Services } from '../../../mobile/src/device/services';
import { askForCode, type DeviceRows, signIn } from '../../../mobile/src/store/account/signIn';
import { markExposed, saveExposures } from '../../../mobile/src/store/exposures';
import {
  selectAllProgress,
  selectExposures,
  selectProgressOf,
} from '../../../mobile/src/store/learner';
import { beginSession, type OpenSession, recordResult } from '../../../mobile/src/store/practice';
import { type AppStore, openStore } from '../../../mobile/src/store/store';
import { syncNow } from '../../../mobile/src/store/sync/sync';
import type { TestServer } from '../testServer';
import { type Network, startNetwork } from './network';

const SESSION_SIZE = 3;
const MS_AN_ACTION_TAKES = 2000;

function sortedBy<Row>(rows: Row[], keyOf: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function inOrder({ progress, exposures, sessions }: LearnerRows): LearnerRows {
  return {
    progress: sortedBy(progress, row => row.item_id),
    exposures: sortedBy(exposures, exposureKey),
    sessions: sortedBy(sessions, row => row.id),
  };
}

/** The app's own store, API client and sync, with no screens. */
class Device {
  readonly services: Services;
  store: AppStore;
  private session: OpenSession | undefined;

  constructor(
    private readonly server: TestServer,
    readonly network: Network,
    clockErrorMs: number,
  ) {
    const clock = { now: () => server.now() + clockErrorMs, timeZone: () => 'UTC' };
    this.services = fakeDevice({ apiUrl: network.url, clock });
    this.store = openStore(this.services);
  }

  async signIn(email: string, rows: DeviceRows = 'merge'): Promise<void> {
    await this.store.dispatch(askForCode(email));
    const code = this.server.mail.codeFor(email);
    const { token, account_id } = await verifyCode(this.store.api, { email, code });
    await this.store.dispatch(signIn({ token, account: { id: account_id, email } }, rows));
  }

  /** Writes an item in the session under way, or in a new one. Gives the session as it now is. */
  answer(itemId: string, correct = true): Session {
    this.server.passTime(MS_AN_ACTION_TAKES);
    if (!this.session || this.session.row.finished_at) {
      const itemIds = Array(SESSION_SIZE).fill(itemId);
      this.session = this.store.dispatch(beginSession({ source: 'page', itemIds }));
    }
    this.session = this.store.dispatch(
      recordResult(this.session, { item_id: itemId, correct, level: 0 }),
    );
    return this.session.row;
  }

  /** Marks the item as exposed, or removes the mark that it has. */
  toggleExposure(itemId: string): void {
    this.server.passTime(MS_AN_ACTION_TAKES);
    const shown = this.rows().exposures.find(row => row.item_id === itemId && !row.removed);
    if (shown) this.store.dispatch(saveExposures([{ ...shown, removed: true }]));
    else this.store.dispatch(markExposed([{ itemId, wordId: null }]));
  }

  sync(): Promise<void> {
    return this.store.dispatch(syncNow());
  }

  /** Forgets all that is not in the device's storage. */
  relaunch(): void {
    this.store = openStore(this.services);
    this.session = undefined;
  }

  answersTo(itemId: string): number {
    const row = selectProgressOf(this.store.getState())(itemId);
    return row ? row.correct + row.wrong : 0;
  }

  rows(): LearnerRows {
    return this.store.dispatch((_dispatch, getState, { shelves }) =>
      inOrder({
        progress: selectAllProgress(getState()),
        exposures: selectExposures(getState()),
        sessions: shelves.sessions.all(),
      }),
    );
  }
}

const networks: Network[] = [];

export async function startDevice(server: TestServer, clockErrorMs = 0): Promise<Device> {
  const network = await startNetwork(server.app);
  networks.push(network);
  return new Device(server, network, clockErrorMs);
}

export function stopDevices(): void {
  networks.splice(0).forEach(network => network.stop());
}

export async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}
