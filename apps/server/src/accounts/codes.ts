import { CODE_LENGTH, CODE_MINUTES, type SignInRequest } from '@fudemichi/protocol';
import { MINUTE_MS } from '@fudemichi/study';
import { randomInt } from 'node:crypto';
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

/** False when the address has no live code with a try left. */
export async function spendTry(
  db: Db,
  secretKey: Buffer,
  email: string,
  now: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_codes')
    .set({ tries: eb => eb('tries', '+', 1) })
    .where('email_hash', '=', keyedHash(secretKey, email))
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', new Date(now))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Uses the code up if it is right. Of two requests with the right code, the second finds none. */
export async function redeemCode(
  trx: DbTransaction,
  secretKey: Buffer,
  { email, code }: SignInRequest,
): Promise<boolean> {
  const { numDeletedRows } = await trx
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', keyedHash(secretKey, email))
    .where('code_hash', '=', keyedHash(secretKey, email, code))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
