import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

/** Where a tool's API is, and how gently to call it. */
export interface Provider {
  /** Ends in a slash. */
  url: string;
  pauseMs: number;
  timeoutMs: number;
}

export type Trouble = 'refused' | 'busy' | 'unreachable' | 'changed' | 'allowance_spent';

/** Carries nothing from the request or the reply, so that it is safe to log. */
export class ProviderError extends Error {
  constructor(
    readonly trouble: Trouble,
    readonly status?: number,
  ) {
    super(`A study tool's call failed: ${trouble}`);
  }
}

export interface ProviderClient {
  get<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply>;
  post<Reply>(path: string, body: object, schema: z.ZodType<Reply>): Promise<Reply>;
}

/** Ends a sync whose pages never do. The largest real accounts need a few hundred calls. */
const MAX_CALLS = 1500;

const toolErrorSchema = z.union([
  z.object({ error: z.string() }),
  z.object({ errors: z.array(z.unknown()) }),
]);

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function troubleOf(status: number, json: unknown): Trouble {
  if (status === 401) return 'refused';
  // jpdb and renshuu answer a wrong key with 403. So does a firewall that never saw the key.
  if (status === 403) return toolErrorSchema.safeParse(json).success ? 'refused' : 'unreachable';
  if (status === 429) return 'busy';
  return status >= 500 ? 'unreachable' : 'changed';
}

/** A client for one sync. The headers, which hold the token, go to the provider's origin only. */
export function providerClient(
  provider: Provider,
  headers: Record<string, string>,
): ProviderClient {
  let calls = 0;

  async function call<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    body?: object,
  ): Promise<Reply> {
    const url = new URL(path, provider.url);
    if (url.origin !== new URL(provider.url).origin || calls === MAX_CALLS) {
      throw new ProviderError('changed');
    }
    if (calls > 0) await sleep(provider.pauseMs);
    calls += 1;

    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...headers,
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      redirect: 'manual',
      signal: AbortSignal.timeout(provider.timeoutMs),
    }).catch(unreachable);
    const json = jsonIn(await response.text().catch(unreachable));
    if (!response.ok) throw new ProviderError(troubleOf(response.status, json), response.status);
    const reply = schema.safeParse(json);
    if (json === undefined || !reply.success) throw new ProviderError('changed');
    return reply.data;
  }

  return {
    get: (path, schema) => call(path, schema),
    post: (path, body, schema) => call(path, schema, body),
  };
}

function unreachable(): never {
  throw new ProviderError('unreachable');
}

/** An ISO 8601 time in a reply, as milliseconds. */
export const isoTimeSchema = z.iso.datetime({ offset: true }).transform(text => Date.parse(text));
