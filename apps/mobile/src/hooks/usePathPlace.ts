import type { Path, PathUnit } from '@fudemichi/dictionary';
import { nextUnit } from '@fudemichi/study';
import { useSetting } from './useAppStore';
import { useProgressOf } from './useProgress';

export interface PathPlace {
  path: Path;
  unit: PathUnit;
}

/** The given unit, or else where the learner goes on in the path that they last followed. */
export function usePathPlace(paths: Path[], unitId?: string): PathPlace {
  const [followedId] = useSetting('path_id');
  const progressOf = useProgressOf();
  for (const path of paths) {
    const unit = path.units.find(({ id }) => id === unitId);
    if (unit) return { path, unit };
  }
  const path = paths.find(({ id }) => id === followedId) ?? paths[0];
  return { path, unit: nextUnit(path.units, progressOf) };
}
