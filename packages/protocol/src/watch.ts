/** What the phone and the watch tell each other. Moments are milliseconds since 1970. */
import { itemIdSchema, MAX_SESSION_SIZE } from '@fudemichi/study';
import { z } from 'zod';

export const WATCH_MESSAGE_VERSION = 1;
export const MAX_WATCH_KANJI = 20;

export interface WatchKanji {
  id: string;
  literal: string;
  meaning: string;
  readings: string;
  /** A common word with the kanji blanked out, such as "期□ expectation". It may be empty. */
  word: string;
  /** The watch lists the kanji from this moment on, so it needs no rule of strength. */
  fadesAt: number;
  /** As `packStrokes` gives them. */
  strokes: number[][];
}

/** Phone to watch. Each one replaces the last. */
export interface WatchState {
  version: typeof WATCH_MESSAGE_VERSION;
  /** Rises each time the learner deletes all data. */
  epoch: number;
  sentAt: number;
  unlimited: boolean;
  freeSessions: number;
  /** The phone's local date, and the sessions that it has counted on it. */
  date: string;
  sessionIds: string[];
  /** How many answers the phone has of each session that the watch sent lately. */
  received: Record<string, number>;
  /** Those that are fading, weakest first, and then those that will fade soonest. */
  kanji: WatchKanji[];
}

const millisSchema = z.int().nonnegative();

/** Watch to phone, at a session's start and after each answer. It holds all the answers so far. */
export const watchSessionSchema = z.object({
  version: z.literal(WATCH_MESSAGE_VERSION),
  epoch: z.int(),
  id: z.guid(),
  /** The watch's local date at the start, whatever zone the phone is in when this arrives. */
  date: z.iso.date(),
  startedAt: millisSchema,
  itemIds: z.array(itemIdSchema).min(1).max(MAX_SESSION_SIZE),
  answers: z
    .array(z.object({ itemId: itemIdSchema, correct: z.boolean(), at: millisSchema }))
    .max(MAX_SESSION_SIZE),
});

export type WatchSession = z.infer<typeof watchSessionSchema>;
