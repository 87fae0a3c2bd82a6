import { settingsSchema } from '@fudemichi/study';
import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { createApi, type Api } from '../api/client';
import type { Services } from '../device/services';
import { oneAtATime, type TaskLine } from '../lib/turnTaking';
import { accountSchema, accountSlice, tokenRefused } from './account/account';
import { connectionsSlice, knownConnectionsSchema } from './connections';
import { entitlementSchema, entitlementSlice } from './entitlement';
import { learnerReducer, rowsStored } from './learner';
import { onboardedSlice } from './onboarded';
import { sessionsByDateSchema, sessionsByDateSlice } from './sessionsByDate';
import { settingsSlice } from './settings';
import { Cabinet } from './storage/cabinet';
import { checkFormat } from './storage/format';
import { keepSlices, readSlices, type SliceSchemas } from './storage/keptSlices';
import { shelvesIn, type Shelves } from './storage/shelves';
import { syncSlice } from './sync/status';
import { toastShown, toastSlice } from './toast';
import { watchSchema, watchSlice } from './watch/receipts';

const reducer = combineSlices(
  { learner: learnerReducer },
  accountSlice,
  connectionsSlice,
  entitlementSlice,
  onboardedSlice,
  sessionsByDateSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
  watchSlice,
);

/** The slices that outlive a launch, each stored whole under its name. */
const KEPT_SLICES: SliceSchemas<AppState> = {
  account: accountSchema,
  connections: knownConnectionsSchema,
  entitlement: entitlementSchema,
  onboarded: z.boolean(),
  sessionsByDate: sessionsByDateSchema,
  settings: settingsSchema,
  watch: watchSchema,
};

const NOT_SAVED = 'Could not save. Free some space, and keep the app open until you have.';

interface ThunkTools {
  services: Services;
  cabinet: Cabinet;
  shelves: Shelves;
  api: Api;
  syncLine: TaskLine;
}

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch; api: Api };

/** Loads the learner from the device's storage, and keeps each change there from then on. */
export function openStore(services: Services): AppStore {
  let store: AppStore | undefined;
  const cabinet = new Cabinet(services.storage, services.clock, () =>
    store?.dispatch(toastShown({ message: NOT_SAVED })),
  );
  checkFormat(cabinet);
  const shelves = shelvesIn(cabinet);
  const api = createApi(services, () => store?.dispatch(tokenRefused()));

  const reduxStore = configureStore({
    reducer,
    preloadedState: readSlices(cabinet, KEPT_SLICES),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services, cabinet, shelves, api, syncLine: oneAtATime() } },
        // Both walk every row after each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store = { ...reduxStore, api };
  store.dispatch(
    rowsStored({ progress: shelves.progress.all(), exposures: shelves.exposures.all() }),
  );
  keepSlices(store, cabinet, KEPT_SLICES);
  services.lifecycle.onForeground(() => cabinet.flush());
  return store;
}
