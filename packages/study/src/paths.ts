import { LEVEL, levelOf } from './answers';
import type { ProgressOf } from './records';

export interface Completion {
  /** Whole percent. It is 0 only before any level is gained, and 100 only at the very end. */
  percent: number;
  fromMemory: number;
}

export function completionOf(itemIds: readonly string[], progressOf: ProgressOf): Completion {
  let levels = 0;
  let fromMemory = 0;
  for (const id of itemIds) {
    const level = levelOf(progressOf(id));
    levels += level;
    if (level === LEVEL.recall) fromMemory++;
  }
  if (levels === 0) return { percent: 0, fromMemory };
  const percent = Math.floor((100 * levels) / (LEVEL.recall * itemIds.length));
  return { percent: Math.max(1, percent), fromMemory };
}

/** Where to go on: the first unit with a full outline left, else the first with any guide left. */
export function nextUnit<Unit extends { itemIds: readonly string[] }>(
  units: readonly Unit[],
  progressOf: ProgressOf,
): Unit {
  const firstBelow = (level: number): Unit | undefined =>
    units.find(unit => unit.itemIds.some(id => levelOf(progressOf(id)) < level));
  return firstBelow(LEVEL.faded) ?? firstBelow(LEVEL.recall) ?? units[0];
}
