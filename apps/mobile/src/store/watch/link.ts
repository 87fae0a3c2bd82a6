import type { Database } from '@fudemichi/dictionary';
import { WATCH_MESSAGE_VERSION, type WatchState } from '@fudemichi/protocol';
import { FREE_SESSIONS_A_DAY, localDate } from '@fudemichi/study';
import { createSelector } from '@reduxjs/toolkit';
import type { Services, Unsubscribe } from '../../device/services';
import { selectAllProgress } from '../learner';
import type { AppState, AppStore, AppThunk } from '../store';
import { receiveFromWatch } from './arrivals';
import { cardReader, kanjiForWatch, type ReadCard } from './kanji';

/** One answer or sync is several changes, which go to the watch as one. */
const GATHER_MS = 500;

/** A new array whenever something changes that the watch is told. */
const selectWatched = createSelector(
  (state: AppState) => state.learner.progress,
  (state: AppState) => state.sessionsByDate,
  (state: AppState) => state.entitlement.unlimited,
  (state: AppState) => state.watch,
  (...parts) => parts,
);

function sendToWatch(readCard: ReadCard): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { clock, watch } }) => {
    const state = getState();
    const now = clock.now();
    const date = localDate(now, clock.timeZone());
    const watchState: WatchState = {
      version: WATCH_MESSAGE_VERSION,
      ...state.watch,
      sentAt: now,
      unlimited: state.entitlement.unlimited,
      freeSessions: FREE_SESSIONS_A_DAY,
      date,
      sessionIds: state.sessionsByDate[date]?.slice(0, FREE_SESSIONS_A_DAY) ?? [],
      kanji: await kanjiForWatch(selectAllProgress(state), now, readCard),
    };
    await watch.sendState(JSON.stringify(watchState));
  };
}

/** Takes the watch's sessions and sends it the latest state: now, and whenever either may be new. */
export function linkWatch(store: AppStore, services: Services, db: Database): Unsubscribe {
  const readCard = cardReader(db);

  // One at a time, so that an older state never lands on a newer one.
  let exchanges = Promise.resolve();
  const exchange = (): void => {
    exchanges = exchanges
      .then(() => store.dispatch(receiveFromWatch()))
      .then(() => store.dispatch(sendToWatch(readCard)))
      .catch(error => console.warn('The watch could not be updated', error));
  };

  let watched = selectWatched(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  const exchangeIfChanged = (): void => {
    if (selectWatched(store.getState()) === watched) return;
    watched = selectWatched(store.getState());
    clearTimeout(timer);
    timer = setTimeout(exchange, GATHER_MS);
  };

  exchange();
  const subscriptions = [
    store.subscribe(exchangeIfChanged),
    services.watch.onArrival(exchange),
    services.lifecycle.onForeground(exchange),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
