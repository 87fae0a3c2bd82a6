import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  sendState(json: string): Promise<void>;
  arrivals(): Promise<{ key: string; json: string }[]>;
  discard(keys: string[]): Promise<void>;
  readonly onArrival: CodegenTypes.EventEmitter<void>;
}

export const NativeWatchLink = TurboModuleRegistry.getEnforcing<Spec>('WatchLink');
