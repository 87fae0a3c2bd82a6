import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../database';

const TOKEN_BYTES = 32;

/** A token is too long to guess, so its hash needs no key, and a new key signs nobody out. */
function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function issueToken(db: Db, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ token_hash: hashOf(token), account_id: accountId })
    .execute();
  return token;
}

export async function accountIdOf(db: Db, token: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('tokens')
    .select('account_id')
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  return row?.account_id;
}

export async function revokeToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('token_hash', '=', hashOf(token)).execute();
}
