import { DAY_MS } from '@fudemichi/study';
import { isRecent, type Standing } from '../studied';

const NEW_CARD = 0;
const REVIEW_CARD = 2;
/** The interval from which Anki calls a card mature. */
export const MATURE_DAYS = 21;
/** A `due` above this is in Unix seconds. Below, it counts days since the collection was made. */
const LAST_DAY_NUMBER = 1_000_000_000;

export interface Card {
  /** Also the time at which the note was made. */
  noteId: number;
  type: number;
  queue: number;
  interval: number;
  due: number;
  answeredAt: number | null;
  againAt: number | null;
}

export function standingOfCard(card: Card, collectionMadeAt: number, now: number): Standing {
  const { type, interval, due, againAt } = card;
  const seenAt = card.answeredAt ?? card.noteId;
  // A new card's `due` is its place in the queue.
  if (type === NEW_CARD) return { status: 'new', seenAt };

  const dueAt = due > LAST_DAY_NUMBER ? due * 1000 : collectionMadeAt + due * DAY_MS;
  // Anki repeats a failed card until it passes, so the pass that follows does not undo the miss.
  if (againAt !== null && seenAt - againAt <= DAY_MS && isRecent(againAt, now)) {
    return { status: 'wrong_recent', seenAt, wrongAt: againAt, dueAt };
  }
  const mature = type === REVIEW_CARD && interval >= MATURE_DAYS;
  return { status: mature ? 'mastered' : 'learning', seenAt, dueAt };
}
