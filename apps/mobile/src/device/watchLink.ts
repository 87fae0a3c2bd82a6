/** The platform's link to the watch. Both directions carry JSON text. */

export interface WatchArrival {
  /** Names this arrival in the native side's store. */
  key: string;
  json: string;
}

export interface WatchLink {
  /** Replaces the state that the watch will see next. Does nothing when there is no watch. */
  sendState(json: string): Promise<void>;
  /** What the native side has stored, and JavaScript has not yet discarded. */
  arrivals(): Promise<WatchArrival[]>;
  discard(keys: string[]): Promise<void>;
  onArrival(listener: () => void): () => void;
}
