import type { Exposure } from '@fudemichi/study';
import type { Report } from '../studied';
import type { ProviderClient, ProviderError } from './providerClient';

/** Everything that the learner has met in the tool, not only what is new since the last sync. */
export interface SyncReport<Memory> extends Report {
  /** Stored as JSON, and handed to the next sync. */
  memory: Memory;
  /** Some of the tool could not be read, so an item that is missing may still be there. */
  partial?: boolean;
  /** Why the sync ended early. What it read until then is kept. */
  stoppedBy?: ProviderError;
}

/** A tool's web API. Its methods throw a `ProviderError` when they cannot do their work. */
export interface ToolApi<Memory = unknown> {
  /** The least time from one sync to the next, which keeps us within the tool's quota. */
  restMs: number;
  headers(token: string): Record<string, string>;
  checkToken(client: ProviderClient): Promise<unknown>;
  sync(client: ProviderClient, memory: Memory | null, now: number): Promise<SyncReport<Memory>>;
}

export interface StudyTool<Memory = unknown> {
  source: Exposure['source'];
  api?: ToolApi<Memory>;
  /** Throws `UnreadableFile` with the cause. */
  readFile?(path: string, now: number): Promise<Report>;
}
