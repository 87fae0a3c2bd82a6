import { completionOf, fadingIds, strengthAt, type ProgressOf } from '@fudemichi/study';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { SHORTLIST } from '../lib/firstItems';
import { selectAllProgress, selectProgressOf } from '../store/learner';
import { useSelectorWhileInView } from './useAppStore';
import { useNow } from './useNow';

export function useProgressOf(): ProgressOf {
  return useSelectorWhileInView(selectProgressOf);
}

/** Renders again only when the figure changes, which most answers leave as it is. */
export function usePercentComplete(itemIds: readonly string[]): number {
  const selectPercent = useMemo(
    () => createSelector(selectProgressOf, progressOf => completionOf(itemIds, progressOf).percent),
    [itemIds],
  );
  return useSelectorWhileInView(selectPercent);
}

export function useStrengthOf(): (itemId: string) => number | null {
  const progressOf = useProgressOf();
  const now = useNow();
  return itemId => strengthAt(progressOf(itemId), now);
}

/** Worked out once for all the screens that ask. */
const sharedFadingIds = lruMemoize(fadingIds);

export function useFadingIds(): string[] {
  const rows = useSelectorWhileInView(selectAllProgress);
  const now = useNow();
  return useMemo(() => sharedFadingIds(rows, now, SHORTLIST), [rows, now]);
}

/** A dictionary update can give a word a new id. Its progress goes on under the one it has. */
export function useStoredId(ids: readonly string[]): string {
  const progressOf = useProgressOf();
  return ids.find(progressOf) ?? ids[0];
}
