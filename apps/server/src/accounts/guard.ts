import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Db } from '../database';
import { ApiError } from '../errors';
import { accountIdOf } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    accountId: string;
  }
}

/** The API's only 401. The app answers it by asking the learner to sign in. */
export class SignedOutError extends ApiError {
  constructor() {
    super(401, 'signed_out', 'Sign in to continue.', { 'www-authenticate': 'Bearer' });
  }
}

export function bearerTokenOf({ headers }: FastifyRequest): string {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new SignedOutError();
  return token;
}

/** Guards every route of `scope`. It runs before the body is read. */
export function requireSignIn(scope: FastifyInstance, db: Db): void {
  scope.decorateRequest('accountId', '');
  scope.addHook('onRequest', async request => {
    const accountId = await accountIdOf(db, bearerTokenOf(request));
    if (!accountId) throw new SignedOutError();
    request.accountId = accountId;
  });
}
