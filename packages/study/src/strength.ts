import type { ItemProgress } from './records';
import { DAY_MS } from './time';

const FADING_BELOW = 0.5;

/** From 1 just after an answer down towards 0. Null for an item never written. */
export function strengthAt(progress: ItemProgress | undefined, now: number): number | null {
  if (!progress?.last_reviewed) return null;
  // Another device's clock may be ahead of this one, which must not give more than 100%.
  const days = Math.max(0, now - Date.parse(progress.last_reviewed)) / DAY_MS;
  return Math.exp(-days / progress.stability_days);
}

export function isFading(strength: number | null): boolean {
  return strength !== null && strength < FADING_BELOW;
}

/** How long after an answer the item starts to fade. */
export function millisUntilFading({ stability_days }: ItemProgress): number {
  return -Math.log(FADING_BELOW) * stability_days * DAY_MS;
}

/** The ids of the fading items, weakest first. */
export function fadingIds(rows: readonly ItemProgress[], now: number): string[] {
  const fading: { id: string; strength: number }[] = [];
  for (const row of rows) {
    const strength = strengthAt(row, now);
    if (strength !== null && isFading(strength)) fading.push({ id: row.item_id, strength });
  }
  return fading.sort((a, b) => a.strength - b.strength).map(({ id }) => id);
}
