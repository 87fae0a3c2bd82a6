import type { SignInReply, SignInRequest } from '@fudemichi/protocol';
import { DAY_MS } from '@fudemichi/study';
import { dropQueuedSyncs } from '../connections/connections';
import type { Db } from '../database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { enforceLimit } from '../limits/rateLimit';
import { forgetCode, issueCode, redeemCode, spendTry } from './codes';
import { issueToken } from './tokens';

const GUESSES_PER_ADDRESS = { name: 'guesses per address', max: 30, windowMs: DAY_MS };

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

function wrongCode(): ApiError {
  return new ApiError(
    400,
    'wrong_code',
    'That code is wrong or no longer works. Check it, or ask for a new one.',
  );
}

export async function signIn(
  dependencies: Dependencies,
  request: SignInRequest,
): Promise<SignInReply> {
  const { db, settings, now } = dependencies;
  if (!(await spendTry(db, settings.SECRET_KEY, request.email, now()))) throw wrongCode();
  // Only a guess that could be right counts, or anyone could lock an address out unnoticed.
  await enforceLimit(dependencies, GUESSES_PER_ADDRESS, request.email);
  return db.transaction().execute(async trx => {
    if (!(await redeemCode(trx, settings.SECRET_KEY, request))) throw wrongCode();
    const accountId = await findOrCreateAccount(trx, request.email);
    return { token: await issueToken(trx, accountId), account_id: accountId };
  });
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
