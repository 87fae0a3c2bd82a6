import { z } from 'zod';

/** The body of every reply that is not a success. */
export const errorReplySchema = z.object({
  /** For programs, such as `wrong_code`. It is open text, so an old app can read a new server. */
  code: z.string(),
  /** For people. */
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
