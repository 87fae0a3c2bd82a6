import { CODE_LENGTH } from '@fudemichi/protocol';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

/** The code's digits in what was typed or pasted: "１２３", "123 456", or the whole mail. */
export function codeIn(text: string): string {
  const plain = text.normalize('NFKC');
  // The last digits, because a new code may be pasted after a wrong one.
  return plain.match(WHOLE_CODE)?.[1] ?? plain.replace(/\D/g, '').slice(-CODE_LENGTH);
}
