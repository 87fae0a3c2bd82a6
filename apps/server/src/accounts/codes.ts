import { CODE_LENGTH, CODE_MINUTES, type SignInRequest } from '@fudemichi/protocol';
import { MINUTE_MS } from '@fudemichi/study';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Db, DbTransaction } from '../database';
import { keyedHash } from '../keyedHash';

const TRIES_PER_CODE = 5;

/** Makes a code for the address, in place of any earlier one. */
export async function issueCode(
  db: Db,
  secretKey: Buffer,
  email: string,
  now: number,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: keyedHash(secretKey, email, code),
    tries: 0,
    expires_at: new Date(now + CODE_MINUTES * MINUTE_MS),
  };
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', new Date(now)).execute();
  await db
    .insertInto('sign_in_codes')
    .values({ email_hash: keyedHash(secretKey, email), ...fresh })
    .onConflict(conflict => conflict.column('email_hash').doUpdateSet(fresh))
    .execute();
  return code;
}

export async function forgetCode(db: Db, secretKey: Buffer, email: string): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', keyedHash(secretKey, email))
    .execute();
}

/**
 * Spends a try, and the code itself when it is right. Counting the try locks the row, so of two
 * requests with the right code the second waits and then finds none.
 */
export async function redeemCode(
  trx: DbTransaction,
  secretKey: Buffer,
  { email, code }: SignInRequest,
  now: number,
): Promise<boolean> {
  const issued = await trx
    .updateTable('sign_in_codes')
    .set({ tries: eb => eb('tries', '+', 1) })
    .where('email_hash', '=', keyedHash(secretKey, email))
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', new Date(now))
    .returning('code_hash')
    .executeTakeFirst();
  if (!issued || !timingSafeEqual(issued.code_hash, keyedHash(secretKey, email, code))) {
    return false;
  }
  await forgetCode(trx, secretKey, email);
  return true;
}
