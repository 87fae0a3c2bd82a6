import type { SignInReply, SignInRequest } from '@fudemichi/protocol';
import { dropQueuedSyncs } from '../connections/connections';
import type { Db } from '../database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { forgetCode, issueCode, redeemCode } from './codes';
import { issueToken } from './tokens';

/** Never looks at the accounts, so neither its reply nor its timing tells who has one. */
export async function mailCode(
  { db, settings, mailer, now }: Dependencies,
  email: string,
): Promise<void> {
  await mailer.sendCode(email, await issueCode(db, settings.SECRET_KEY, email, now()));
}

async function findOrCreateAccount(db: Db, email: string): Promise<string> {
  const { id } = await db
    .insertInto('accounts')
    .values({ email })
    // "Do nothing" would return no row for an account that exists.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function signIn(
  { db, settings, now }: Dependencies,
  request: SignInRequest,
): Promise<SignInReply> {
  const reply = await db.transaction().execute(async trx => {
    // Throwing here would roll back the count of tries.
    if (!(await redeemCode(trx, settings.SECRET_KEY, request, now()))) return null;
    const accountId = await findOrCreateAccount(trx, request.email);
    return { token: await issueToken(trx, accountId), account_id: accountId };
  });
  if (reply) return reply;
  throw new ApiError(
    400,
    'wrong_code',
    'That code is wrong or no longer works. Check it, or ask for a new one.',
  );
}

/** Every table of an account's data refers to `accounts` and goes with it. */
export async function deleteAccount(
  { db, settings, syncQueue }: Dependencies,
  accountId: string,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await dropQueuedSyncs(syncQueue, trx, accountId);
    const deleted = await trx
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirst();
    if (deleted) await forgetCode(trx, settings.SECRET_KEY, deleted.email);
  });
}
