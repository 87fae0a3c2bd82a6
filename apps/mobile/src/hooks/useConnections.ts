import type { Connection } from '@fudemichi/protocol';
import type { Tool } from '@fudemichi/study';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { ApiError, reasonFor } from '../api/client';
import { askEachForSync } from '../api/connections';
import { useApi } from '../api/useApi';
import { isUnderWay } from '../lib/connectionWording';
import { refreshConnections, selectConnections } from '../store/connections';
import { useAccount } from './useAccount';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useOnline } from './useOnline';
import { useOnOpen } from './useOnOpen';

const CONNECTIONS_KEY = 'connections';

const POLL_WHILE_SYNCING_MS = 1000;
const POLL_WHILE_WAITING_MS = 20_000;

function useConnectionsQuery(
  options?: Pick<UseQueryOptions<Connection[]>, 'refetchInterval'>,
): UseQueryResult<Connection[]> {
  const dispatch = useAppDispatch();
  const accountId = useAccount()?.id;
  return useQuery({
    queryKey: [CONNECTIONS_KEY, accountId],
    queryFn: accountId
      ? ({ signal }) => dispatch(refreshConnections(accountId, signal))
      : skipToken,
    // `useToolSyncs` asks again on every open and on coming online.
    retry: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    // The store keeps the result.
    gcTime: 0,
    ...options,
  });
}

/** For after a change. A first fetch still under way would be reused, and it predates the change. */
export function useAskAgain(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(async () => {
    await queries.cancelQueries({ queryKey: [CONNECTIONS_KEY] });
    await queries.invalidateQueries({ queryKey: [CONNECTIONS_KEY] });
  }, [queries]);
}

/** The last known connections, one for each tool. Null when none are known. */
export function useConnections(): Connection[] | null {
  return useAppSelector(selectConnections);
}

export function useConnection(tool: Tool | null): Connection | undefined {
  return useConnections()?.find(connection => connection.tool === tool);
}

interface Freshness {
  /** The device has no network, or the server does not answer. */
  offline: boolean;
  /** Any other reason that what is shown may be out of date. */
  failure: string | null;
  retry(): void;
}

/** Asks the server afresh when a screen opens, and tells how that went. */
export function useConnectionsFreshness(): Freshness {
  const { error, refetch } = useConnectionsQuery();
  const online = useOnline();
  const pullFailure = useAppSelector(state => state.sync.failure);
  return {
    offline: !online || (error instanceof ApiError && error.code === 'unreachable'),
    failure: error ? reasonFor(error) : pullFailure,
    retry: () => refetch(),
  };
}

function pollInterval(connections: Connection[] = []): number | false {
  if (connections.some(isUnderWay)) return POLL_WHILE_SYNCING_MS;
  return connections.some(({ state }) => state === 'syncing') && POLL_WHILE_WAITING_MS;
}

/** Asks each tool for a sync on every open, and follows every sync to its end. */
export function useToolSyncs({ paused }: { paused: boolean }): void {
  const api = useApi();
  const account = useAccount();
  const online = useOnline();
  const askAgain = useAskAgain();
  useConnectionsQuery({
    refetchInterval: ({ state }) => !paused && pollInterval(state.data),
  });

  useOnOpen(
    useCallback(async () => {
      if (!account || !online || paused) return;
      // If this fails, so does the query, which the screens show.
      await askEachForSync(api).catch(() => {});
      await askAgain();
    }, [api, account, online, paused, askAgain]),
  );
}
