import type { Item } from '@fudemichi/dictionary';
import {
  EXPOSURE_FILTERS,
  itemKindOf,
  orderExposures,
  type Encounter,
  type Exposure,
  type ExposureFilter,
  type RatedExposure,
} from '@fudemichi/study';
import { useMemo } from 'react';
import { markExposed, saveExposures } from '../store/exposures';
import { selectExposures } from '../store/learner';
import { useFirstItems } from './dictionaryReads';
import { useAppDispatch, useSelectorWhileInView } from './useAppStore';
import { useNow } from './useNow';
import { useProgressOf } from './useProgress';
import { useToast } from './useToast';

/** In the order that they are practised in. */
export function useExposures(filter: ExposureFilter): RatedExposure[] {
  const exposures = useSelectorWhileInView(selectExposures);
  const progressOf = useProgressOf();
  const now = useNow();
  const ordered = useMemo(
    () => orderExposures(exposures, progressOf, now),
    [exposures, progressOf, now],
  );
  return useMemo(() => ordered.filter(EXPOSURE_FILTERS[filter]), [ordered, filter]);
}

/** Each kanji once, by the most pressing of its exposures. */
export function useExposedKanji(except: Item[]): RatedExposure[] {
  const exposures = useExposures('all');
  return useMemo(() => {
    const byKanji = new Map<string, RatedExposure>();
    for (const rated of exposures) {
      const id = rated.exposure.item_id;
      if (itemKindOf(id) === 'char' && !byKanji.has(id)) byKanji.set(id, rated);
    }
    except.forEach(({ id }) => byKanji.delete(id));
    return [...byKanji.values()];
  }, [exposures, except]);
}

export type ExposedItem = RatedExposure & { item: Item };

/** The first `count` of these exposures, each with its item from the dictionary. */
export function useExposedItems(exposures: RatedExposure[], count: number): ExposedItem[] {
  const byItem = useMemo(
    () => new Map(exposures.map(rated => [rated.exposure.item_id, rated])),
    [exposures],
  );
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
