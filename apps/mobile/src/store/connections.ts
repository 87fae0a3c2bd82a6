/** The connections as the server last told them. They are kept, to be shown offline. */
import { connectionSchema, type Connection } from '@fudemichi/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { fetchConnections } from '../api/connections';
import { selectAccount } from './account/account';
import { learnerCleared } from './learner';
import type { AppState, AppThunk } from './store';
import { syncNow } from './sync/sync';

export const knownConnectionsSchema = z
  .object({ accountId: z.string(), connections: z.array(connectionSchema) })
  .nullable();

type KnownConnections = z.infer<typeof knownConnectionsSchema>;

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState: null as KnownConnections,
  reducers: { connectionsHeard: (_known, { payload }: PayloadAction<KnownConnections>) => payload },
  extraReducers: builder => builder.addCase(learnerCleared, () => null),
});

/** One for each tool. Null with no account, and until this device has heard the account's own. */
export function selectConnections(state: AppState): Connection[] | null {
  const known = state.connections;
  return known && known.accountId === selectAccount(state)?.id ? known.connections : null;
}

/** Differs whenever a tool has brought exposures, or taken them away. */
function deliveriesOf(connections: Connection[] | null): string {
  const delivered = (connections ?? []).filter(one => one.last_sync || one.item_count > 0);
  return delivered.map(one => [one.tool, one.last_sync, one.item_count]).join();
}

/** Pulls what the tools have brought first, so that "Synced" shows once the items are here. */
export function refreshConnections(
  accountId: string,
  signal: AbortSignal,
): AppThunk<Promise<Connection[]>> {
  return async (dispatch, getState, { api }) => {
    const connections = await fetchConnections(api, signal);
    if (deliveriesOf(connections) !== deliveriesOf(selectConnections(getState()))) {
      await dispatch(syncNow());
    }
    const isStillWanted = !signal.aborted && selectAccount(getState())?.id === accountId;
    if (isStillWanted)
      dispatch(connectionsSlice.actions.connectionsHeard({ accountId, connections }));
    return connections;
  };
}
