import type { Tool } from '@fudemichi/study';
import { anki } from './anki';
import { bunpro } from './bunpro';
import { jpdb } from './jpdb';
import { list } from './list';
import type { Provider } from './providerClient';
import { renshuu } from './renshuu';
import type { StudyTool } from './studyTool';
import { wanikani } from './wanikani';

export const TOOLS: Record<Tool, StudyTool> = { wanikani, bunpro, anki, jpdb, renshuu, list };

/** The tools that this server may call. One that is left out takes no token. */
export type Providers = Partial<Record<Tool, Provider>>;

const timeoutMs = 20_000;

export const LIVE_PROVIDERS: Providers = {
  wanikani: { url: 'https://api.wanikani.com/v2/', pauseMs: 250, timeoutMs },
  bunpro: { url: 'https://api.bunpro.jp/api/frontend/', pauseMs: 1000, timeoutMs },
  jpdb: { url: 'https://jpdb.io/api/v1/', pauseMs: 350, timeoutMs },
  renshuu: { url: 'https://api.renshuu.org/v1/', pauseMs: 1000, timeoutMs },
};

export function providersWithout(providers: Providers, toolsOff: Tool[]): Providers {
  const left = { ...providers };
  for (const tool of toolsOff) delete left[tool];
  return left;
}
