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
import type { Services } from '../device/services';
import { entitlementSchema, entitlementSlice } from './entitlement';
import { learnerReducer, rowsStored } from './learner';
import { onboardedSlice } from './onboarded';
import { sessionsByDateSchema, sessionsByDateSlice } from './sessionsByDate';
import { settingsSlice } from './settings';
import { Cabinet } from './storage/cabinet';
import { checkFormat } from './storage/format';
import { keepSlices, readSlices, type SliceSchemas } from './storage/keptSlices';
import { shelvesIn, type Shelves } from './storage/shelves';
import { toastShown, toastSlice } from './toast';
import { watchSchema, watchSlice } from './watch/receipts';

const reducer = combineSlices(
  { learner: learnerReducer },
  entitlementSlice,
  onboardedSlice,
  sessionsByDateSlice,
  settingsSlice,
  toastSlice,
  watchSlice,
);

/** The slices that outlive a launch, each stored whole under its name. */
const KEPT_SLICES: SliceSchemas<AppState> = {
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
}

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkTools, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** Loads the learner from the device's storage, and keeps each change there from then on. */
export function openStore(services: Services): AppStore {
  let store: AppStore | undefined;
  const cabinet = new Cabinet(services.storage, services.clock, () =>
    store?.dispatch(toastShown({ message: NOT_SAVED })),
  );
  checkFormat(cabinet);
  const shelves = shelvesIn(cabinet);

  store = configureStore({
    reducer,
    preloadedState: readSlices(cabinet, KEPT_SLICES),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { services, cabinet, shelves } },
        // Both walk every row after each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(
    rowsStored({ progress: shelves.progress.all(), exposures: shelves.exposures.all() }),
  );
  keepSlices(store, cabinet, KEPT_SLICES);
  services.lifecycle.onForeground(() => cabinet.flush());
  return store;
}
