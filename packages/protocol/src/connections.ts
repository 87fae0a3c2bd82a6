import { exposureSchema, momentSchema, toolSchema, type Tool } from '@fudemichi/study';
import { z } from 'zod';

export const MAX_UPLOAD_BYTES = 1_000_000_000;
export const UPLOAD_TOO_LARGE = 'This file is over 1 GB. Export it again without media.';

export const TOOL_NAMES: Record<Tool, string> = {
  wanikani: 'WaniKani',
  bunpro: 'Bunpro',
  anki: 'Anki',
  jpdb: 'jpdb',
  renshuu: 'renshuu',
  list: 'Word list',
};

const TOKEN_OR_FILE = 'Send {"token": "…"} as JSON, or a file in the multipart field "file".';

/** A token goes into a header, and for Bunpro between quotes, so it holds no space or quote. */
export const connectRequestSchema = z.object(
  {
    token: z
      .string(TOKEN_OR_FILE)
      .trim()
      .min(1, 'Paste your token first.')
      .max(500, 'That is too long to be a token. Copy it again.')
      .regex(/^[\w.~+/=-]*$/, 'A token has only letters, digits and dashes. Copy it again.'),
  },
  TOKEN_OR_FILE,
);

export const disconnectQuerySchema = z.object({
  exposures: z.enum(['keep', 'remove']).default('keep'),
});

export const connectionSchema = z.object({
  tool: toolSchema,
  state: z.enum(['disconnected', 'syncing', 'ok', 'error']),
  /** How the tool is connected. A file is read once, so only a token can be synced. */
  via: z.enum(['token', 'file']).nullable(),
  last_sync: momentSchema.nullable(),
  /** The earliest that the tool will be called again. */
  next_sync: momentSchema.nullable(),
  error: z.string().nullable(),
  /** The tool refused its token, and only a new one helps. */
  needs_reconnect: z.boolean(),
  /** Something that the learner should know, though nothing is broken. */
  notice: z.string().nullable(),
  /** The words and kanji that the last sync or file gave. */
  item_count: z.int(),
  /** What it held besides: items that the dictionary lacks, or of a kind that we do not know. */
  skipped_count: z.int(),
});

export const connectionsReplySchema = z.object({ connections: z.array(connectionSchema) });

export const connectionReplySchema = z.object({
  connection: connectionSchema,
  /** The few that were seen last. `GET /exposures` and `GET /progress` page through them all. */
  exposures: z.array(exposureSchema),
});

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionReply = z.infer<typeof connectionReplySchema>;
export type DisconnectQuery = z.infer<typeof disconnectQuerySchema>;

export function notConnected(tool: Tool): Connection {
  return {
    tool,
    state: 'disconnected',
    via: null,
    last_sync: null,
    next_sync: null,
    error: null,
    needs_reconnect: false,
    notice: null,
    item_count: 0,
    skipped_count: 0,
  };
}
