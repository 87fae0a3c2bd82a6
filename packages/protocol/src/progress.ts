import { exposureSchema, itemProgressSchema, momentSchema, sessionSchema } from '@fudemichi/study';
import { z } from 'zod';

/** The most rows, of all kinds together, in one request or reply. */
export const PAGE_ROWS = 1000;

/** The cursor of a device that has pulled nothing yet. */
export const FIRST_CURSOR = '0';

const cursorSchema = z.string().regex(/^\d{1,15}$/, 'Send a cursor that the server gave');

const rowsSchema = z.object({
  progress: z.array(itemProgressSchema).default([]),
  exposures: z.array(exposureSchema).default([]),
  sessions: z.array(sessionSchema).default([]),
});

export const sinceQuerySchema = z.object({
  since: z.preprocess(since => since || FIRST_CURSOR, cursorSchema),
});

export const pullReplySchema = rowsSchema.extend({
  cursor: cursorSchema,
  more: z.boolean(),
  server_time: momentSchema,
});

const sentExposureSchema = exposureSchema
  .partial({ updated_at: true })
  .transform(row => ({ ...row, updated_at: row.updated_at ?? row.seen_at }));

/** Strict, because rows under a misspelt name would be acknowledged and not stored. */
export const pushRequestSchema = z
  .strictObject({
    ...rowsSchema.shape,
    exposures: z.array(sentExposureSchema).default([]),
    /** How far the device has pulled. */
    since: cursorSchema.default(FIRST_CURSOR),
    /** The rows grew apart from the account's, so more answers win instead of the later time. */
    first_sync: z.boolean().default(false),
  })
  .refine(
    ({ progress, exposures, sessions }) =>
      progress.length + exposures.length + sessions.length <= PAGE_ROWS,
    `Send at most ${PAGE_ROWS} rows at a time`,
  );

export const pushReplySchema = z.object({
  /** The server's copy of each row that it did not store exactly as sent. */
  corrections: rowsSchema,
  /** Past the rows just sent, if the device had pulled all the others. */
  cursor: cursorSchema,
});

export type PullReply = z.infer<typeof pullReplySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
