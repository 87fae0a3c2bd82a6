import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { BuyOutcome, Product, Purchases } from '../device/purchases';
import { followStoreChange, grantUnlock, lookForUnlock } from '../store/entitlement';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useOnOpen } from './useOnOpen';
import { useServices } from './useServices';

export function useIsUnlimited(): boolean {
  return useAppSelector(state => state.entitlement.unlimited);
}

/** Keeps the unlock in step with the store for as long as the app is open. */
export function useUnlockUpkeep(): void {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();
  useOnOpen(useCallback(() => dispatch(lookForUnlock()), [dispatch]));
  useEffect(() => purchases.onChange(() => dispatch(followStoreChange())), [purchases, dispatch]);
}

export function useProduct(): UseQueryResult<Product> {
  const { purchases } = useServices();
  return useQuery({
    queryKey: ['product'],
    queryFn: () => purchases.getProduct(),
    networkMode: 'always',
    retry: false,
  });
}

type Errand = 'buy' | 'restore';
type Outcome = BuyOutcome | { status: 'notOwned' | 'unavailable' };

export const STORE_UNAVAILABLE = 'The store cannot be reached just now. Try again later.';

const NEWS: Record<Outcome['status'], string> = {
  purchased: 'Unlimited practice is yours. Thank you.',
  cancelled: 'Cancelled. Nothing was charged.',
  failed: 'The purchase did not go through. You can try again when you like.',
  pending: 'The store is waiting for payment or approval. The limit lifts as soon as it has that.',
  notOwned: 'There is no purchase to restore on this store account.',
  unavailable: STORE_UNAVAILABLE,
};
const REFUSED = 'That purchase was refunded, or the store does not confirm it.';

async function visitStore(purchases: Purchases, errand: Errand): Promise<Outcome> {
  try {
    if (errand === 'buy') return await purchases.buy();
    const purchase = await purchases.restore();
    return purchase ? { status: 'purchased', purchase } : { status: 'notOwned' };
  } catch {
    return { status: 'unavailable' };
  }
}

interface StoreErrand {
  run(errand: Errand): void;
  running: Errand | null;
  /** How the last one ended. */
  news: string | null;
}

export function useStoreErrand(): StoreErrand {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();
  const unlimited = useIsUnlimited();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: (errand: Errand) => visitStore(purchases, errand),
    onSuccess: outcome => outcome.status === 'purchased' && dispatch(grantUnlock(outcome.purchase)),
    networkMode: 'always',
  });
  const news = data ? NEWS[data.status] : null;
  return {
    run: errand => isPending || mutate(errand),
    running: isPending ? variables : null,
    news: data?.status === 'purchased' && !unlimited ? REFUSED : news,
  };
}
