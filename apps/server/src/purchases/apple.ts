import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
} from '@apple/app-store-server-library';
import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { readFileSync } from 'node:fs';
import { ApiError } from '../errors';
import type { Settings } from '../settings';
import { APP_ID, type Store, type StoreAnswer } from './store';
import type { Refund } from './tables';

/** App Review buys in Sandbox from the live server. The other environments skip the signature. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks judge a certificate as of today, and would refuse a purchase signed years ago.
 * Without them it is judged as of the signing, and no failure is a network fault.
 */
const ONLINE_CHECKS = false;

const REFUND_STANDS = new Map<string | undefined, boolean>([
  [NotificationTypeV2.REFUND, true],
  [NotificationTypeV2.REVOKE, true],
  [NotificationTypeV2.REFUND_REVERSED, false],
]);

export interface AppStore extends Store {
  /** Null for a notification about something else. Throws if Apple did not sign it. */
  refundIn(signedNotification: string): Promise<Refund | null>;
}

function judge(transaction: JWSTransactionDecodedPayload | null): StoreAnswer {
  if (!transaction?.originalTransactionId) return { status: 'refused', reason: 'not_genuine' };
  if (transaction.productId !== UNLOCK_PRODUCT_ID || transaction.type !== Type.NON_CONSUMABLE) {
    return { status: 'refused', reason: 'wrong_product' };
  }
  if (transaction.revocationDate) return { status: 'refused', reason: 'refunded' };
  return { status: 'valid', purchaseKey: transaction.originalTransactionId };
}

export function connectToAppStore(settings: Settings): AppStore | null {
  if (!settings.APPLE_ROOT_CERTIFICATES) return null;
  const roots = settings.APPLE_ROOT_CERTIFICATES.split(',').map(file => readFileSync(file));
  const verifiers = ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(roots, ONLINE_CHECKS, environment, APP_ID, settings.APPLE_APP_ID),
  );

  function verified<Payload>(
    read: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | null> {
    return Promise.any(verifiers.map(read)).catch(() => null);
  }

  function transactionIn(jws: string): Promise<JWSTransactionDecodedPayload | null> {
    return verified(verifier => verifier.verifyAndDecodeTransaction(jws));
  }

  return {
    check: async proof => judge(await transactionIn(proof)),

    async refundIn(jws) {
      const notification = await verified(verifier => verifier.verifyAndDecodeNotification(jws));
      if (!notification) throw new ApiError(400, 'not_genuine', 'Apple did not sign this.');

      const { notificationType, data, signedDate = 0 } = notification;
      const stands = REFUND_STANDS.get(notificationType);
      if (stands === undefined || !data?.signedTransactionInfo) return null;
      const key = (await transactionIn(data.signedTransactionInfo))?.originalTransactionId;
      if (!key) return null;
      return { store: 'apple', purchase_key: key, stands, reported_at: new Date(signedDate) };
    },
  };
}
