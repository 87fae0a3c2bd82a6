import type { Settings } from '@fudemichi/study';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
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
  const inView = useIsFocused();
  const lastSeen = useRef<{ value: Value }>(null);
  return useAppSelector(state => {
    if (inView || !lastSeen.current) lastSeen.current = { value: select(state) };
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
