/** Everything that the app asks of the device. An entry point hands these in. */
import type { Database } from '@fudemichi/dictionary';
import type { Settings } from '@fudemichi/study';
import type { ComponentType } from 'react';
import type { Purchases } from './purchases';
import type { WatchLink } from './watchLink';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** The device's zone at this moment, such as "Asia/Tokyo". */
  timeZone(): string;
}

export interface Lifecycle {
  hideSplash(): void;
  onForeground(listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  keys(): string[];
  get(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DictionaryFile {
  /** Opens the device's copy, which is made first when there is none. It may be cut short. */
  open(): Promise<Database>;
  /** Makes the copy again from the app's asset, and opens it. */
  replace(): Promise<Database>;
}

export interface Reminder {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question if it has not been answered yet. */
  askPermission(): Promise<boolean>;
  /** Replaces any earlier schedule. `time` is "HH:mm" on the device's own clock. */
  schedule(time: string, message: { title: string; body: string }): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface TimePickerProps {
  /** "HH:mm" */
  time: string;
  label: string;
  onChange(time: string): void;
}

export interface Speech {
  /** Reads Japanese aloud. Rejects when the device has no Japanese voice. */
  say(text: string): Promise<void>;
}

export interface Haptics {
  play(feel: 'right' | 'wrong'): void;
}

export interface Connectivity {
  /** Reports the present state soon after it is called, and then each change. */
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  /** In bytes, when the system tells. */
  size: number | null;
  readText(): Promise<string>;
  /** Adds the file to an upload without passing it through JavaScript. */
  appendTo(form: FormData, field: string): void;
}

export interface Files {
  /** Opens the system's file dialog. Null when the learner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Saves JSON through the system's file dialog. False when the learner cancels. */
  save(name: string, json: string): Promise<boolean>;
}

export interface Services {
  /** Null in a build that has no server. */
  apiUrl: string | null;
  deviceKind: 'phone' | 'tablet';
  newUuid(): string;
  /** Has the system's own parts (keyboard, pickers, dialogs) follow the learner's theme. */
  applyTheme(theme: Settings['theme']): void;
  clock: Clock;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  dictionaryFile: DictionaryFile;
  reminder: Reminder;
  /** A compact control for the end of a row: it shows the time, and a tap opens the picker. */
  TimePicker: ComponentType<TimePickerProps>;
  purchases: Purchases;
  speech: Speech;
  haptics: Haptics;
  connectivity: Connectivity;
  files: Files;
  watch: WatchLink;
}
