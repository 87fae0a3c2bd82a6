/** What a learner can do to a connection. */
import { TOOL_NAMES, type DisconnectQuery } from '@fudemichi/protocol';
import type { Tool } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { reasonFor } from '../api/client';
import { askForSync, disconnect, sendFile, sendToken } from '../api/connections';
import { useApi } from '../api/useApi';
import { counted, roughly } from '../lib/wording';
import { syncNow } from '../store/sync/sync';
import { useAppDispatch } from './useAppStore';
import { useAskAgain } from './useConnections';
import { useServices } from './useServices';
import { useToast } from './useToast';

type Change<Input> = UseMutationResult<unknown, Error, Input>;

/** A change is pending until the screens can show its result. */
function useChange<Input = void>(change: (input: Input) => Promise<unknown>): Change<Input> {
  const askAgain = useAskAgain();
  const navigation = useNavigation();
  const toast = useToast();
  return useMutation({
    mutationFn: change,
    onSuccess: askAgain,
    onError(error) {
      // A long upload goes on after the learner has left its screen.
      if (!navigation.isFocused()) toast(reasonFor(error));
    },
    networkMode: 'always',
    // A token must not linger in the cache.
    gcTime: 0,
  });
}

export function useConnectToken(tool: Tool): Change<string> {
  const api = useApi();
  return useChange((token: string) => sendToken(api, tool, token));
}

/** Opens the file dialog and imports what is picked. `shareSent` is null until then. */
export function useImportFile(tool: Tool): { importing: Change<void>; shareSent: number | null } {
  const api = useApi();
  const { files } = useServices();
  const toast = useToast();
  const [shareSent, setShareSent] = useState<number | null>(null);
  const importing = useChange(async () => {
    setShareSent(null);
    const file = await files.pick();
    if (!file) return;
    setShareSent(0);
    const { item_count } = await sendFile(api, tool, file, setShareSent);
    toast(`Imported ${counted(item_count, 'item')}`);
  });
  return { importing, shareSent: importing.isPending ? shareSent : null };
}

export function useSyncTool(tool: Tool): Change<void> {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const toast = useToast();
  return useChange(async () => {
    const { next_sync } = await askForSync(api, tool);
    if (next_sync) {
      const wait = roughly(Date.parse(next_sync) - clock.now());
      toast(`${TOOL_NAMES[tool]} can be asked again in ${wait}`);
    }
    // An earlier sync's items may not have reached this device yet.
    await dispatch(syncNow());
  });
}

export function useDisconnect(tool: Tool): Change<DisconnectQuery> {
  const api = useApi();
  const toast = useToast();
  return useChange(async (query: DisconnectQuery) => {
    await disconnect(api, tool, query);
    toast(`Disconnected ${TOOL_NAMES[tool]}`);
  });
}
