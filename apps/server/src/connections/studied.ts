/** What every tool's answer and every file is turned into. Times are in milliseconds. */
import { RECENT_MS, type Exposure } from '@fudemichi/study';

/** How an item stands in its tool. A time that the tool does not give is left out. */
export interface Standing {
  status: Exposure['source_status'];
  seenAt?: number;
  wrongAt?: number;
  dueAt?: number;
}

export interface Term {
  /**
   * `kanji`: only its kanji are wanted, as from the grammar pattern に対して.
   * `word`: a dictionary word.
   * `text`: what someone typed on a card, which may be conjugated or a whole sentence.
   */
  kind: 'kanji' | 'word' | 'text';
  text: string;
  reading?: string;
  jmdictId?: number;
}

export type Studied = Term & Standing;

export interface Report {
  studied: Studied[];
  /** Rows of a type, state or shape that we do not know. */
  unfamiliar: number;
  notice?: string;
}

/** More than anyone has studied: the dictionary itself has about this many words. */
export const MAX_STUDIED = 200_000;

export function isRecent(time: number, now: number): boolean {
  return now - time < RECENT_MS;
}

const MOST_PRESSING_FIRST: Standing['status'][] = ['wrong_recent', 'learning', 'mastered', 'new'];

/** Whether `a` says more than `b` about what to practise. */
export function isMorePressing(a: Standing, b: Standing): boolean {
  if (a.status === b.status) return (a.seenAt ?? 0) > (b.seenAt ?? 0);
  return MOST_PRESSING_FIRST.indexOf(a.status) < MOST_PRESSING_FIRST.indexOf(b.status);
}

export function latest(...times: (number | undefined)[]): number | undefined {
  const known = times.filter(time => time !== undefined);
  return known.length > 0 ? Math.max(...known) : undefined;
}

export function earliest(...times: (number | undefined)[]): number | undefined {
  const known = times.filter(time => time !== undefined);
  return known.length > 0 ? Math.min(...known) : undefined;
}

/** One standing for an item met twice: on two cards of a note, or as a kanji of two words. */
export function combine(a: Standing, b: Standing): Standing {
  return {
    status: isMorePressing(b, a) ? b.status : a.status,
    seenAt: latest(a.seenAt, b.seenAt),
    wrongAt: latest(a.wrongAt, b.wrongAt),
    dueAt: earliest(a.dueAt, b.dueAt),
  };
}
