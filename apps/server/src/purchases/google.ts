import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { readFileSync } from 'node:fs';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { APP_ID, type Store, type StoreAnswer } from './store';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;

/** The status cannot tell: a lapsed service account is a 400 too, and an unknown app a 404. */
const BAD_TOKEN_REASONS = [
  'invalid',
  'purchaseTokenNotFound',
  'purchaseTokenDoesNotMatchPackageName',
];

interface GoogleError {
  code?: string | number;
  response?: { status: number; data?: { error?: { errors?: { reason: string }[] } } };
}

export interface GooglePlay extends Store {
  /** The purchase tokens refunded in the last 30 days, which is as far back as Google tells. */
  recentRefunds(): Promise<string[]>;
}

function judge(purchase: androidpublisher_v3.Schema$ProductPurchaseV2, token: string): StoreAnswer {
  if (!purchase.productLineItem?.some(item => item.productId === UNLOCK_PRODUCT_ID)) {
    return { status: 'refused', reason: 'wrong_product' };
  }
  switch (purchase.purchaseStateContext?.purchaseState) {
    case 'PURCHASED':
      return { status: 'valid', purchaseKey: token };
    case 'CANCELLED':
      return { status: 'refused', reason: 'refunded' };
    default:
      return { status: 'unverified', reason: 'pending' };
  }
}

function reasonsOf({ response }: GoogleError): string[] {
  return (response?.data?.error?.errors ?? []).map(({ reason }) => reason);
}

function blamesTheToken(error: GoogleError): boolean {
  return reasonsOf(error).some(reason => BAD_TOKEN_REASONS.includes(reason));
}

/** The error's message is left out: it may quote the URL, which holds the purchase token. */
function safeToLog(error: GoogleError): object {
  return { cause: error.code, status: error.response?.status, reasons: reasonsOf(error) };
}

export function connectToGooglePlay(
  { GOOGLE_SERVICE_ACCOUNT }: Settings,
  log: Logger,
  fetchImplementation?: typeof fetch,
): GooglePlay | null {
  if (!GOOGLE_SERVICE_ACCOUNT) return null;
  const serviceAccount = new auth.JWT({
    scopes: SCOPE,
    transporterOptions: { timeout: TIMEOUT_MS, fetchImplementation },
  });
  serviceAccount.fromJSON(JSON.parse(readFileSync(GOOGLE_SERVICE_ACCOUNT, 'utf8')));
  // The app asks again by itself, so a retry here would only keep it waiting.
  const { purchases } = androidpublisher({ version: 'v3', auth: serviceAccount, retry: false });

  async function checkAndAcknowledge(token: string): Promise<StoreAnswer> {
    const purchase = { packageName: APP_ID, token };
    const { data } = await purchases.productsv2.getproductpurchasev2(purchase);
    const answer = judge(data, token);
    // The device does this too. Google refunds what nobody acknowledges within three days.
    if (
      answer.status === 'valid' &&
      data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
    ) {
      await purchases.products
        .acknowledge({ ...purchase, productId: UNLOCK_PRODUCT_ID })
        .catch(err => {
          log.warn(safeToLog(err), 'Google Play did not take an acknowledgement');
        });
    }
    return answer;
  }

  return {
    async check(token) {
      try {
        return await checkAndAcknowledge(token);
      } catch (err) {
        if (blamesTheToken(err as GoogleError)) return { status: 'refused', reason: 'not_genuine' };
        log.warn(safeToLog(err as GoogleError), 'Google Play did not verify a purchase');
        return { status: 'unverified', reason: 'store_unavailable' };
      }
    },

    async recentRefunds() {
      const tokens: string[] = [];
      let page: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list({ packageName: APP_ID, token: page });
        tokens.push(...(data.voidedPurchases ?? []).flatMap(voided => voided.purchaseToken ?? []));
        page = data.tokenPagination?.nextPageToken ?? undefined;
      } while (page);
      return tokens;
    },
  };
}
