import { CODE_LENGTH } from '@fudemichi/protocol';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * The code's digits in what was typed or pasted: "１２３", "123 456", or the whole mail.
 * Whatever is added to a complete code starts a new one, since the first must have been wrong.
 */
export function codeIn(text: string, before: string): string {
  const startsAnew = before.length === CODE_LENGTH && text !== before && text.startsWith(before);
  const entered = text.slice(startsAnew ? CODE_LENGTH : 0).normalize('NFKC');
  return entered.match(WHOLE_CODE)?.[0] ?? entered.replace(/\D/g, '');
}
