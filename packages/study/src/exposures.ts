import type { Exposure, ProgressOf } from './records';
import { isFading, strengthAt } from './strength';
import { DAY_MS, timestamp } from './time';

/** How long an exposure is recent, and how long a mistake in a tool is remembered. */
export const RECENT_MS = 7 * DAY_MS;

/** The `seen_at` of an item whose tool gives no time of study. It is never recent. */
export const SEEN_AT_UNKNOWN = timestamp(0);

export type ExposureFilter = 'all' | 'recent' | 'weak' | 'due';

/** An exposure with what is true of it at one moment. */
export interface RatedExposure {
  exposure: Exposure;
  missed: boolean;
  fading: boolean;
  recent: boolean;
  due: boolean;
  /** Written since it was last met, and not fading. */
  practised: boolean;
}

/** There is one exposure for each item and tool. */
export function exposureKey({ tool, item_id }: Pick<Exposure, 'tool' | 'item_id'>): string {
  return `${tool ?? 'manual'}:${item_id}`;
}

const NEVER = Number.MAX_SAFE_INTEGER;

/** The order within a tier: due soonest, then seen last. Removed exposures are left out. */
export function inDueOrder(exposures: readonly Exposure[]): Exposure[] {
  return exposures
    .filter(exposure => !exposure.removed)
    .map(exposure => ({
      exposure,
      due: exposure.due_at ? Date.parse(exposure.due_at) : NEVER,
      seen: Date.parse(exposure.seen_at),
    }))
    .sort(
      (a, b) =>
        a.due - b.due || b.seen - a.seen || (a.exposure.item_id < b.exposure.item_id ? -1 : 1),
    )
    .map(({ exposure }) => exposure);
}

function tierOf({ missed, fading, recent }: RatedExposure): number {
  if (missed) return 0;
  if (fading) return 1;
  return recent ? 2 : 3;
}

/** Missed lately, then fading, then seen in the last week, then the rest. */
export function inTiers(
  exposures: readonly Exposure[],
  progressOf: ProgressOf,
  now: number,
): RatedExposure[] {
  const weekAgo = timestamp(now - RECENT_MS);
  const tomorrow = timestamp(now + DAY_MS);
  const tiers: RatedExposure[][] = [[], [], [], []];
  for (const exposure of exposures) {
    const { source_status, wrong_at, seen_at, due_at, item_id } = exposure;
    const progress = progressOf(item_id);
    const fading = isFading(strengthAt(progress, now));
    const rated = {
      exposure,
      missed: source_status === 'wrong_recent' && (wrong_at ?? seen_at) > weekAgo,
      fading,
      recent: seen_at > weekAgo,
      due: due_at !== null && due_at <= tomorrow,
      practised: !fading && (progress?.last_reviewed ?? '') >= seen_at,
    };
    tiers[tierOf(rated)].push(rated);
  }
  return tiers.flat();
}

/** Writing does not move an exposure in the list, so every session would take the same ones. */
export function unpractisedFirst(exposures: readonly RatedExposure[]): RatedExposure[] {
  return [
    ...exposures.filter(rated => !rated.practised),
    ...exposures.filter(rated => rated.practised),
  ];
}

export const EXPOSURE_FILTERS: Record<ExposureFilter, (rated: RatedExposure) => boolean> = {
  all: () => true,
  recent: ({ recent }) => recent,
  weak: ({ missed, fading }) => missed || fading,
  due: ({ due }) => due,
};

/** Something that the learner met in daily life. */
export interface Encounter {
  itemId: string;
  /** The word that a kanji was met in. */
  wordId: string | null;
}

export function manualExposure(id: string, { itemId, wordId }: Encounter, now: number): Exposure {
  return {
    id,
    item_id: itemId,
    source: 'manual',
    tool: null,
    seen_at: timestamp(now),
    source_status: 'new',
    wrong_at: null,
    due_at: null,
    word_id: wordId,
    removed: false,
    updated_at: timestamp(now),
  };
}
