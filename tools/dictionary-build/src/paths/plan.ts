import type { Path } from '@fudemichi/dictionary';

export interface PlannedUnit {
  id: string;
  title: string;
  section: string;
  literals: string[];
}

export interface PlannedPath extends Pick<Path, 'id' | 'series' | 'title'> {
  units: PlannedUnit[];
}
