import { MAX_SIMILAR_ITEMS } from '@fudemichi/study';
import { isCorrect, type Turn } from './turn';

/** How an item went over the whole session, in which it may have had two turns. */
export interface Outcome {
  correct: boolean;
  strengthBefore: number | null;
  /** The turn to show: the one that was missed, or else the last. */
  turn: Turn;
}

export function outcomesOf(turns: readonly Turn[]): Outcome[] {
  const itemIds = new Set(turns.map(turn => turn.exercise.itemId));
  return [...itemIds].map(itemId => {
    const own = turns.filter(turn => turn.exercise.itemId === itemId);
    const missed = own.find(turn => !isCorrect(turn));
    return {
      correct: !missed,
      strengthBefore: own[0].strengthBefore,
      turn: missed ?? own[own.length - 1],
    };
  });
}

/** The characters that were mixed up, each followed by what was written for it. */
export function confusedIds(turns: readonly Turn[]): string[] {
  const pairs = turns
    .flatMap(turn => turn.written)
    .flatMap(({ character, mistakenFor }) => (mistakenFor ? [character.id, mistakenFor.id] : []));
  return [...new Set(pairs)].slice(0, MAX_SIMILAR_ITEMS);
}
