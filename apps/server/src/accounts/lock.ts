import type { DbTransaction } from '../database';
import { SignedOutError } from './guard';

/**
 * Makes the account's other writers, and its deletion, wait until this transaction ends. Take it
 * before any other lock. Throws if the account has been deleted meanwhile.
 */
export async function lockAccount(trx: DbTransaction, accountId: string): Promise<void> {
  await trx
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(SignedOutError);
}
