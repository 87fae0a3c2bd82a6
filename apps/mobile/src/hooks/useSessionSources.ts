import { inPracticeOrder, similarGroupFor, unpractisedFirst, type Session } from '@fudemichi/study';
import { useMemo } from 'react';
import { useFirstItems, useUnitExtras } from './dictionaryReads';
import { useExposedItems, useExposures, type ExposureChoice } from './useExposures';
import { useNow } from './useNow';
import type { PathPlace } from './usePathPlace';
import { useFadingIds, useProgressOf } from './useProgress';

export type SourceKey = 'fading' | 'exposed' | 'unit' | 'words' | 'phrases' | 'similar';

export interface SessionSource {
  key: SourceKey;
  source: Session['source'];
  title: string;
  /** In the order that a session takes them. */
  itemIds: string[];
  /** Nothing in it needs writing now, so it is not the one that is offered first. */
  resting?: boolean;
}

/** What a session could be made of now. A source with nothing in it is left out. */
export function useSessionSources(
  { path, unit }: PathPlace,
  size: number,
  choice?: ExposureChoice,
): SessionSource[] {
  const progressOf = useProgressOf();
  const now = useNow();
  const { data: fading = [] } = useFirstItems(useFadingIds(), size);
  const exposures = useExposures(choice);
  const exposed = useExposedItems(
    useMemo(() => unpractisedFirst(exposures), [exposures]),
    size,
  );
  const { words = [], phrases = [] } = useUnitExtras(unit.id).data ?? {};

  const { data: ofUnit = [] } = useFirstItems(unit.itemIds, unit.itemIds.length);
  const confusable = [...fading, ...ofUnit]
    .filter(item => item.kind === 'char')
    .find(({ similarIds }) => similarIds.length > 0);

  const ordered = (ids: string[]): string[] => inPracticeOrder(ids, progressOf, now);
  const sources: SessionSource[] = [
    { key: 'fading', source: 'fading', title: 'Fading', itemIds: fading.map(({ id }) => id) },
    {
      key: 'exposed',
      source: 'exposed',
      title: 'Met elsewhere',
      itemIds: exposed.map(({ item }) => item.id),
      resting: exposed.every(({ practised }) => practised),
    },
    {
      key: 'unit',
      source: 'path',
      title: `${path.title} · ${unit.title}`,
      itemIds: ordered(unit.itemIds),
    },
    {
      key: 'words',
      source: 'path',
      title: 'Words from this unit',
      itemIds: ordered(words.map(({ id }) => id)),
    },
    {
      key: 'phrases',
      source: 'path',
      title: 'Phrases from this unit',
      itemIds: ordered(phrases.map(({ id }) => id)),
    },
    {
      key: 'similar',
      source: 'similar',
      title: 'Easily confused',
      itemIds: confusable ? ordered(similarGroupFor(confusable)) : [],
    },
  ];
  return sources.filter(({ itemIds }) => itemIds.length > 0);
}
