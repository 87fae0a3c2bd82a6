/** A tool's token, encrypted for one account and tool. Copied to another row, it does not open. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { keyedHash } from '../keyedHash';
import type { ConnectionKey } from './rows';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function cipherKey(secretKey: Buffer, { account_id, tool }: ConnectionKey): Buffer {
  return keyedHash(secretKey, 'tool token', account_id, tool);
}

export function sealToken(secretKey: Buffer, owner: ConnectionKey, token: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, cipherKey(secretKey, owner), nonce);
  return Buffer.concat([nonce, cipher.update(token), cipher.final(), cipher.getAuthTag()]);
}

/** Null when it was sealed with another secret key. */
export function openToken(secretKey: Buffer, owner: ConnectionKey, sealed: Buffer): string | null {
  const decipher = createDecipheriv(
    CIPHER,
    cipherKey(secretKey, owner),
    sealed.subarray(0, NONCE_BYTES),
  );
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
