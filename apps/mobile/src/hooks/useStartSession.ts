import {
  inPracticeOrder,
  MAX_SESSION_SIZE,
  planTurns,
  type Allowance,
  type Session,
} from '@fudemichi/study';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { selectProgressOf } from '../store/learner';
import { selectAllowance, type SessionPlan } from '../store/practice';
import { useAppSelector, useAppStore } from './useAppStore';
import { useNow } from './useNow';
import { useServices } from './useServices';

/** The screens that only lead to a session. It takes their place, so that Done goes past them. */
const ON_THE_WAY = ['SessionSetup', 'Upgrade', 'Summary'];

export function useAllowance(): Allowance {
  const { clock } = useServices();
  const now = useNow();
  return useAppSelector(state => selectAllowance(state, now, clock.timeZone()), shallowEqual);
}

/** Every session starts here, which makes this the one place that checks the free limit. */
export function useStartSession(): (plan: SessionPlan) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();

  return useCallback(
    plan => {
      // The second tap of a double tap finds the screen already left.
      if (!navigation.isFocused()) return;
      if (selectAllowance(store.getState(), clock.now(), clock.timeZone()).freeLeft === 0) {
        navigation.navigate('Upgrade', { then: plan });
        return;
      }
      const stack = navigation.getParent() ?? navigation;
      stack.dispatch(state => {
        const kept = state.routes.filter(route => !ON_THE_WAY.includes(route.name));
        return CommonActions.reset({
          ...state,
          routes: [...kept, { name: 'Practice', params: plan }],
          index: kept.length,
        });
      });
    },
    [navigation, store, clock],
  );
}

/** Starts a session on a few given items at once, with no setup. */
export function usePractise(): (source: Session['source'], itemIds: string[]) => void {
  const start = useStartSession();
  const store = useAppStore();
  const { clock } = useServices();
  return (source, itemIds) => {
    const progressOf = selectProgressOf(store.getState());
    const ordered = inPracticeOrder(itemIds, progressOf, clock.now());
    start({ source, itemIds: planTurns(ordered, MAX_SESSION_SIZE, progressOf) });
  };
}
