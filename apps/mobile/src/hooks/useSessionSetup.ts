import type { Path } from '@fudemichi/dictionary';
import { planTurns } from '@fudemichi/study';
import { useState } from 'react';
import type { Routes } from '../navigation/routes';
import { useSetting } from './useAppStore';
import { usePathPlace } from './usePathPlace';
import { useProgressOf } from './useProgress';
import { useSessionSources, type SessionSource, type SourceKey } from './useSessionSources';
import { useStartSession } from './useStartSession';

interface SessionSetup {
  sources: SessionSource[];
  chosen: SessionSource;
  choose(key: SourceKey): void;
  size: number;
  setSize(size: number): void;
  start(): void;
}

export function useSessionSetup(
  paths: Path[],
  { unitId, exposed }: Routes['SessionSetup'] = {},
): SessionSetup {
  const place = usePathPlace(paths, unitId);
  const [size, setSize] = useSetting('session_size');
  const sources = useSessionSources(place, size, exposed);
  const [key, choose] = useState<SourceKey | undefined>(unitId ? 'unit' : exposed && 'exposed');
  const chosen =
    sources.find(source => source.key === key) ?? sources.filter(source => !source.resting)[0];

  const [, followPath] = useSetting('path_id');
  const progressOf = useProgressOf();
  const startSession = useStartSession();

  const start = (): void => {
    if (chosen.source === 'path') followPath(place.path.id);
    startSession({ source: chosen.source, itemIds: planTurns(chosen.itemIds, size, progressOf) });
  };

  return { sources, chosen, choose, size, setSize, start };
}
