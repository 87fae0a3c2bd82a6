import type { WatchArrival, WatchLink } from '../../src/device/watchLink';
import { Signal } from './signal';

export interface FakeWatch extends WatchLink {
  /** The last state that the phone sent. */
  state: string | null;
  deliver(json: string): void;
}

export function fakeWatch(): FakeWatch {
  const arrived = new Signal();
  let waiting: WatchArrival[] = [];
  let delivered = 0;

  const watch: FakeWatch = {
    state: null,
    deliver(json) {
      waiting = [...waiting, { key: String(delivered++), json }];
      arrived.raise();
    },
    async sendState(json) {
      watch.state = json;
    },
    arrivals: async () => waiting,
    async discard(keys) {
      waiting = waiting.filter(({ key }) => !keys.includes(key));
    },
    onArrival: arrived.subscribe,
  };
  return watch;
}
