import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Tells TanStack Query, and through it `useOnline`, what the device knows of the network. */
export function useConnectivity(): void {
  const { connectivity } = useServices();
  useEffect(() => connectivity.onChange(online => onlineManager.setOnline(online)), [connectivity]);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
