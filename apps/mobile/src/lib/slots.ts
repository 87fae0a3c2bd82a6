import { isFinished } from '@fudemichi/handwriting';
import { textOf } from './itemWording';
import { isFromMemory, isOver, type Turn } from './turn';

/** One character's place in a line of the prompt. */
export interface Slot {
  /** Null while it has to be recalled. */
  literal: string | null;
  state: 'filled' | 'current' | 'waiting';
}

/** A word or phrase, filling in as it is written. */
export function slotsOfItem(turn: Turn): Slot[] {
  const { exercise, written, blank, writing } = turn;
  const unwritten = exercise.blanks.slice(written.length).map(({ position }) => position);
  return [...textOf(exercise.item)].map((literal, position) => {
    if (!unwritten.includes(position)) return { literal, state: 'filled' };
    const isCurrent = position === blank.position && !isFinished(writing);
    return {
      literal: isFromMemory(turn) ? null : literal,
      state: isCurrent ? 'current' : 'waiting',
    };
  });
}

/** The word in a kanji's prompt, with that kanji blanked out. */
export function slotsOfExample(word: string, turn: Turn): Slot[] {
  const hidden = isFromMemory(turn) && !isOver(turn) ? turn.blank.character.literal : null;
  return [...word].map(literal =>
    literal === hidden ? { literal: null, state: 'waiting' } : { literal, state: 'filled' },
  );
}
