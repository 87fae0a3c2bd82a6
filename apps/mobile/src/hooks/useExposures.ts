import type { Item } from '@fudemichi/dictionary';
import {
  EXPOSURE_FILTERS,
  inDueOrder,
  inTiers,
  itemKindOf,
  type Encounter,
  type Exposure,
  type ExposureFilter,
  type RatedExposure,
  type Tool,
} from '@fudemichi/study';
import { lruMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';
import { SHORTLIST } from '../lib/firstItems';
import { markExposed, saveExposures } from '../store/exposures';
import { selectExposures } from '../store/learner';
import { useFirstItems } from './dictionaryReads';
import { useAppDispatch, useSelectorWhileInView } from './useAppStore';
import { useNow } from './useNow';
import { useProgressOf } from './useProgress';
import { useToast } from './useToast';

// Worked out once for all the screens that ask.
const sharedDueOrder = lruMemoize(inDueOrder);
const sharedTiers = lruMemoize(inTiers);

export interface ExposureChoice {
  filter?: ExposureFilter;
  /** One source alone. Null is what the learner added. */
  tool?: Tool | null;
}

/** The most pressing first. */
export function useExposures({ filter = 'all', tool }: ExposureChoice = {}): RatedExposure[] {
  const exposures = useSelectorWhileInView(selectExposures);
  // Going through thousands again can wait until the screen is up.
  const progressOf = useDeferredValue(useProgressOf());
  const now = useDeferredValue(useNow());
  const ordered = useMemo(
    () => sharedTiers(sharedDueOrder(exposures), progressOf, now),
    [exposures, progressOf, now],
  );
  return useMemo(() => {
    const passing = ordered.filter(EXPOSURE_FILTERS[filter]);
    return tool === undefined ? passing : passing.filter(({ exposure }) => exposure.tool === tool);
  }, [ordered, filter, tool]);
}

export function useExposedKanji(except: Item[]): RatedExposure[] {
  const exposures = useExposures();
  return useMemo(() => {
    const listed = new Set(except.map(item => item.id));
    return exposures.filter(
      ({ exposure: { item_id } }) => itemKindOf(item_id) === 'char' && !listed.has(item_id),
    );
  }, [exposures, except]);
}

/** The first `count` items, each by the most pressing of its exposures. */
function firstByItem(exposures: RatedExposure[], count: number): Map<string, RatedExposure> {
  const byItem = new Map<string, RatedExposure>();
  for (const rated of exposures) {
    if (byItem.size === count) break;
    if (!byItem.has(rated.exposure.item_id)) byItem.set(rated.exposure.item_id, rated);
  }
  return byItem;
}

export type ExposedItem = RatedExposure & { item: Item };

/** The first `count` of these exposures, each with its item from the dictionary. */
export function useExposedItems(exposures: RatedExposure[], count: number): ExposedItem[] {
  const byItem = useMemo(() => firstByItem(exposures, count + SHORTLIST), [exposures, count]);
  const { data: items = [] } = useFirstItems([...byItem.keys()], count);
  return items.flatMap(item => {
    const rated = byItem.get(item.id);
    return rated ? { ...rated, item } : [];
  });
}

export function useMarkExposed(): (encounters: Encounter[]) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return encounters => {
    const before = dispatch(markExposed(encounters));
    toast('Added to Exposed', () => dispatch(saveExposures(before)));
  };
}

export function useRemoveExposure(): (exposure: Exposure, name: string) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (exposure, name) => {
    dispatch(saveExposures([{ ...exposure, removed: true }]));
    toast(`Removed ${name}`, () => dispatch(saveExposures([exposure])));
  };
}
