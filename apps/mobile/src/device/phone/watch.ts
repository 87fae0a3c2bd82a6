import type { WatchLink } from '../watchLink';
import { NativeWatchLink } from './specs/NativeWatchLink';

export const watch: WatchLink = {
  sendState: json => NativeWatchLink.sendState(json),
  arrivals: () => NativeWatchLink.arrivals(),
  discard: keys => NativeWatchLink.discard(keys),

  onArrival(listener) {
    const subscription = NativeWatchLink.onArrival(listener);
    return () => subscription.remove();
  },
};
