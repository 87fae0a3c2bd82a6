import { itemKindOf } from './items';
import type { ItemProgress, Level } from './records';
import { stampAfter, timestamp } from './time';

/** How much guide the canvas shows. */
export const LEVEL = { outline: 0, faded: 1, firstStroke: 2, recall: 3 } as const;

const RUN_TO_RISE = 2;
const MIN_STABILITY_DAYS = 0.5;
const MAX_STABILITY_DAYS = 365;

const UNWRITTEN = { level: 0, run: 0, stability_days: 1, correct: 0, wrong: 0 } as const;

type Standing = Pick<ItemProgress, keyof typeof UNWRITTEN>;

export interface Answer {
  itemId: string;
  correct: boolean;
  /** When it was written. An answer from the watch may arrive long after. */
  at: number;
}

export function levelOf(progress: ItemProgress | undefined): Level {
  return progress?.level ?? LEVEL.outline;
}

function afterCorrect({ level, run, stability_days, correct, wrong }: Standing): Standing {
  const rises = run + 1 >= RUN_TO_RISE && level < LEVEL.recall;
  return {
    level: rises ? ((level + 1) as Level) : level,
    run: rises ? 0 : run + 1,
    stability_days: Math.min(MAX_STABILITY_DAYS, stability_days * (1.8 + 0.3 * level)),
    correct: correct + 1,
    wrong,
  };
}

function afterWrong({ level, stability_days, correct, wrong }: Standing): Standing {
  return {
    level: Math.max(LEVEL.outline, level - 1) as Level,
    run: 0,
    stability_days: Math.max(MIN_STABILITY_DAYS, stability_days * 0.4),
    correct,
    wrong: wrong + 1,
  };
}

export function applyAnswer(
  before: ItemProgress | undefined,
  answer: Answer,
  now: number,
): ItemProgress {
  const standing = before ?? UNWRITTEN;
  const reviewedBefore = before?.last_reviewed ? Date.parse(before.last_reviewed) : 0;
  return {
    item_id: answer.itemId,
    item_kind: itemKindOf(answer.itemId),
    ...(answer.correct ? afterCorrect(standing) : afterWrong(standing)),
    // A late answer never moves the last review back, and a review "in the future" is dropped.
    last_reviewed: timestamp(Math.min(now, Math.max(reviewedBefore, answer.at))),
    updated_at: stampAfter(before, now),
  };
}
