import type { Settings } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { settingsChanged } from '../store/settings';
import type { AppDispatch, AppState, AppStore } from '../store/store';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/**
 * Follows the store only while the screen is in view. Home and a path stay mounted under
 * Practice, and must not go through every item again after each answer.
 */
export function useSelectorWhileInView<Value>(select: (state: AppState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const lastSeen = useRef<{ value: Value }>(null);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [store.subscribe(listener), navigation.addListener('focus', listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused() || !lastSeen.current) {
      lastSeen.current = { value: select(store.getState()) };
    }
    return lastSeen.current.value;
  });
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  return [value, changed => dispatch(settingsChanged({ [name]: changed }))];
}
