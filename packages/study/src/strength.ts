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

/** The ids of the `most` weakest fading items, weakest first. */
export function fadingIds(rows: readonly ItemProgress[], now: number, most = Infinity): string[] {
  let weakest: { id: string; strength: number }[] = [];
  let ceiling = FADING_BELOW;
  const trimmed = (): typeof weakest =>
    weakest.sort((a, b) => a.strength - b.strength).slice(0, most);

  for (const row of rows) {
    const strength = strengthAt(row, now);
    if (strength === null || strength >= ceiling) continue;
    weakest.push({ id: row.item_id, strength });
    // Trimming as it goes spares sorting thousands for the few that are wanted.
    if (weakest.length === 2 * most) {
      weakest = trimmed();
      ceiling = weakest[most - 1].strength;
    }
  }
  return trimmed().map(({ id }) => id);
}
