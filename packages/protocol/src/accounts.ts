import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const NOT_AN_ADDRESS = 'Enter an email address, such as name@example.com.';

/** A Japanese keyboard types ＠ and １２３ at full width. NFKC gives their ordinary forms. */
const typedText = z.string().normalize('NFKC').trim();

export const emailSchema = typedText
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

const codeSchema = typedText.regex(
  new RegExp(`^\\d{${CODE_LENGTH}}$`),
  `The code has ${CODE_LENGTH} digits.`,
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const signInReplySchema = z.object({
  token: z.string(),
  /** An address gets a new id after its account is deleted, so devices compare ids. */
  account_id: z.guid(),
});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
