import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * The folder in which SQLite can open this build's dictionary. On iOS that is the app's bundle.
   * Android's assets lie inside the APK, so there it is a copy, made again when `afresh` is set.
   */
  dictionaryFolder(afresh: boolean): Promise<string>;
  /** Writes a file for the system's save dialog to take, and resolves to its file:// address. */
  writeExport(name: string, text: string): Promise<string>;
  removeExports(): Promise<void>;
}

export const NativeAppFiles = TurboModuleRegistry.getEnforcing<Spec>('AppFiles');
