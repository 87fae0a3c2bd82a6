/** What a learner owns. The device, the API and the backup file all use these shapes. */
import { z } from 'zod';

export const MAX_SESSION_SIZE = 30;

/** Accepts any ISO 8601 moment and gives it in the one form that sorts as text. */
export const momentSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => new Date(text).toISOString())
  // A zone can carry a moment past the year 9999, which has no such form.
  .regex(/^\d{4}-/, 'A time must fall within the years 0000 to 9999 in UTC');

export const itemIdSchema = z
  .string()
  .max(200)
  .regex(/^[kwp]_[^\p{Cc}\p{Cs}]+$/u, 'An item id is k_, w_ or p_ followed by its key');

const levelSchema = z.literal([0, 1, 2, 3]);
const countSchema = z.int().min(0).max(1_000_000_000);

export const itemProgressSchema = z.object({
  item_id: itemIdSchema,
  item_kind: z.enum(['char', 'word', 'phrase']),
  level: levelSchema,
  /** Correct answers in a row at this level. */
  run: countSchema.default(0),
  stability_days: z.number().min(0.5).max(365),
  last_reviewed: momentSchema.nullable(),
  correct: countSchema,
  wrong: countSchema,
  updated_at: momentSchema,
});

export const toolSchema = z.enum(['wanikani', 'bunpro', 'anki', 'jpdb', 'renshuu', 'list']);

export const exposureSchema = z.object({
  id: z.guid(),
  item_id: itemIdSchema,
  source: z.enum(['manual', 'srs_kanji', 'grammar', 'flashcards', 'other_tool']),
  /** Null when the learner added it. */
  tool: toolSchema.nullable().default(null),
  seen_at: momentSchema,
  source_status: z.enum(['new', 'learning', 'wrong_recent', 'mastered']),
  /** When the mistake behind `wrong_recent` was made, if that differs from `seen_at`. */
  wrong_at: momentSchema.nullable().default(null),
  /** When the tool will next ask for it. */
  due_at: momentSchema.nullable().default(null),
  /** The word that a kanji was met in. */
  word_id: itemIdSchema.nullable().default(null),
  removed: z.boolean().default(false),
  updated_at: momentSchema,
});

export const sessionSchema = z.object({
  id: z.guid(),
  started_at: momentSchema,
  finished_at: momentSchema.nullable(),
  source: z.enum(['path', 'exposed', 'fading', 'similar', 'page']),
  item_ids: z.array(itemIdSchema).max(MAX_SESSION_SIZE),
  results: z
    .array(z.object({ item_id: itemIdSchema, correct: z.boolean(), level: levelSchema }))
    .max(MAX_SESSION_SIZE),
  device: z.enum(['phone', 'tablet', 'watch']),
});

export const settingsSchema = z.object({
  furigana: z.boolean(),
  reminder_time: z.iso.time({ precision: -1 }).nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  left_handed: z.boolean(),
  /** The path that Session Setup offers. */
  path_id: z.string().max(100).nullable(),
  session_size: z.int().min(5).max(MAX_SESSION_SIZE),
});

export type Level = z.infer<typeof levelSchema>;
export type ItemProgress = z.infer<typeof itemProgressSchema>;
export type Tool = z.infer<typeof toolSchema>;
export type Exposure = z.infer<typeof exposureSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** The rows that travel together, in a sync or a backup. */
export interface LearnerRows {
  progress: ItemProgress[];
  exposures: Exposure[];
  sessions: Session[];
}

export type RowKind = keyof LearnerRows;
export type RowOf<Kind extends RowKind> = LearnerRows[Kind][number];

export const ROW_KINDS: readonly RowKind[] = ['progress', 'exposures', 'sessions'];

/** Gives an item's progress, or nothing for an item never written. */
export type ProgressOf = (itemId: string) => ItemProgress | undefined;
