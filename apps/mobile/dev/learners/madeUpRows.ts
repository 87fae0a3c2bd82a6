import {
  DAY_MS,
  itemKindOf,
  manualExposure,
  timestamp,
  type Exposure,
  type ItemProgress,
  type Level,
} from '@fudemichi/study';

export function madeUpProgress(
  itemId: string,
  level: Level,
  strength: number,
  now: number,
): ItemProgress {
  const stabilityDays = 3 ** (level + 1);
  const lastReviewed = timestamp(now + Math.log(strength) * stabilityDays * DAY_MS);
  return {
    item_id: itemId,
    item_kind: itemKindOf(itemId),
    level,
    run: 0,
    stability_days: stabilityDays,
    last_reviewed: lastReviewed,
    correct: 2 * level + 1,
    wrong: 0,
    updated_at: lastReviewed,
  };
}

export function madeUpExposure(
  itemId: string,
  seenAt: number,
  fields: Partial<Exposure>,
): Exposure {
  return { ...manualExposure(crypto.randomUUID(), { itemId, wordId: null }, seenAt), ...fields };
}
