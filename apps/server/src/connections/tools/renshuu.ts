/**
 * renshuu API v1. It cannot say what changed, and a learner's apps share one daily allowance of
 * calls. So we read every page about once a day, and a pass that is cut short resumes where it was.
 */
import { HOUR_MS } from '@fudemichi/study';
import { z } from 'zod';
import { earliest, isRecent, latest, type Studied, type Term } from '../studied';
import { orUnfamiliar } from '../unfamiliar';
import { ProviderError, type ProviderClient } from './providerClient';
import type { StudyTool, SyncReport } from './studyTool';

const TYPES = ['kanji', 'vocab', 'grammar'] as const;
const MASTERED_PERCENT = 80;
/** The share of the day's allowance that is left for the learner's other apps. */
const RESERVE = 0.2;

/** Numbers arrive as numbers or as text, even within one array. */
const numberSchema = z.coerce.number();
const profileSchema = z.object({
  id: numberSchema.nullish(),
  api_usage: z.object({ calls_today: numberSchema, daily_allowance: numberSchema }).optional(),
});
const vectorSchema = z.object({
  last_quizzed: z.string().catch(''),
  next_quiz: z.string().catch(''),
});
const rowSchema = z.object({
  id: numberSchema,
  kanji: z.string().nullish(),
  kanji_full: z.string().nullish(),
  hiragana_full: z.string().nullish(),
  edict_ent: numberSchema.catch(0),
  title_japanese: z.string().nullish(),
  user_data: z
    .object({
      correct_count: numberSchema.catch(0),
      missed_count: numberSchema.catch(0),
      mastery_avg_perc: numberSchema.catch(0),
      study_vectors: z.record(z.string(), vectorSchema).catch({}),
    })
    .catch({ correct_count: 0, missed_count: 0, mastery_avg_perc: 0, study_vectors: {} }),
});
const pageSchema = z.object({
  contents: z.object({ total_pg: numberSchema, terms: z.array(orUnfamiliar(rowSchema)) }),
});

type TermType = (typeof TYPES)[number];
type Row = z.infer<typeof rowSchema>;

/** Counts are lifetime totals, so a miss shows only as a rise from one sync to the next. */
type Noted = Studied & { missedCount: number };

interface TermList {
  terms: Record<number, Noted>;
  unfamiliar: number;
}

interface Memory {
  /** Each type as it was last read to its end. */
  lists: Partial<Record<TermType, TermList>>;
  /** The type that is being read, with the next page to ask for. */
  reading?: TermList & { type: TermType; page: number };
}

/** How many more calls we may make today. */
async function callsLeft(client: ProviderClient): Promise<number> {
  const { id, api_usage } = await client.get('profile', profileSchema);
  if (!id) throw new ProviderError('refused');
  return api_usage ? api_usage.daily_allowance * (1 - RESERVE) - api_usage.calls_today : Infinity;
}

/** A date is `2024/03/18`, `Now`, or words such as `Not yet`. */
function timeOf(date: string, now: number): number | undefined {
  if (date === 'Now') return now;
  const day = z.iso.date().safeParse(date.replaceAll('/', '-'));
  return day.success ? Date.parse(day.data) : undefined;
}

function termOf(type: TermType, row: Row): Term | null {
  if (type !== 'vocab') {
    const text = type === 'kanji' ? row.kanji : row.title_japanese;
    return text ? { kind: 'kanji', text } : null;
  }
  const reading = row.hiragana_full || undefined;
  const text = row.kanji_full || reading;
  return text ? { kind: 'word', text, reading, jmdictId: row.edict_ent || undefined } : null;
}

function note(term: Term, { user_data }: Row, before: Noted | undefined, now: number): Noted {
  const { correct_count, missed_count, mastery_avg_perc, study_vectors } = user_data;
  const vectors = Object.values(study_vectors);
  const seenAt = latest(...vectors.map(vector => timeOf(vector.last_quizzed, now)));
  const started = mastery_avg_perc >= MASTERED_PERCENT ? 'mastered' : 'learning';
  return {
    ...term,
    status: correct_count + missed_count === 0 ? 'new' : started,
    seenAt,
    wrongAt: before && missed_count > before.missedCount ? (seenAt ?? now) : before?.wrongAt,
    dueAt: earliest(...vectors.map(vector => timeOf(vector.next_quiz, now))),
    missedCount: missed_count,
  };
}

/** Reads on from where `memory` stands, keeping it up to date page by page. Gives the types that failed. */
async function readPass(client: ProviderClient, memory: Memory, now: number): Promise<TermType[]> {
  let allowance = await callsLeft(client);
  const failed: TermType[] = [];
  for (const type of TYPES.slice(TYPES.indexOf(memory.reading?.type ?? TYPES[0]))) {
    const reading = (memory.reading ??= { type, page: 1, terms: {}, unfamiliar: 0 });
    try {
      for (let pages = reading.page; reading.page <= pages; reading.page += 1) {
        if (allowance < 1) throw new ProviderError('allowance_spent');
        allowance -= 1;
        const { contents } = await client.get(`list/all/${type}?pg=${reading.page}`, pageSchema);
        pages = contents.total_pg;
        for (const row of contents.terms) {
          const term = row && termOf(type, row);
          if (term) reading.terms[row.id] = note(term, row, memory.lists[type]?.terms[row.id], now);
          else reading.unfamiliar += 1;
        }
      }
      memory.lists[type] = { terms: reading.terms, unfamiliar: reading.unfamiliar };
    } catch (error) {
      // A type with nothing studied can answer 500, which must not hold up the others.
      const mayBeEmpty =
        error instanceof ProviderError && error.status === 500 && reading.page === 1;
      if (!mayBeEmpty) throw error;
      failed.push(type);
    }
    memory.reading = undefined;
  }
  if (failed.length === TYPES.length) throw new ProviderError('unreachable');
  return failed;
}

function reportOf(memory: Memory, now: number): SyncReport<Memory> {
  const { lists, reading } = memory;
  const studied = TYPES.flatMap(type =>
    Object.values({ ...lists[type]?.terms, ...(reading?.type === type && reading.terms) }),
  ).map((term): Studied =>
    term.wrongAt && isRecent(term.wrongAt, now)
      ? { ...term, status: 'wrong_recent' }
      : { ...term, wrongAt: undefined },
  );
  const unfamiliar = Object.values(lists).reduce((sum, list) => sum + list.unfamiliar, 0);
  return { studied, unfamiliar, memory };
}

async function sync(
  client: ProviderClient,
  known: Memory | null,
  now: number,
): Promise<SyncReport<Memory>> {
  const memory = known ?? { lists: {} };
  try {
    const failed = await readPass(client, memory, now);
    if (failed.length === 0) return reportOf(memory, now);
    const notice = `renshuu gave no ${failed.join(' or ')} list. That is normal if you study none there.`;
    return { ...reportOf(memory, now), partial: true, notice };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    return { ...reportOf(memory, now), partial: true, stoppedBy: error };
  }
}

export const renshuu: StudyTool<Memory> = {
  source: 'other_tool',
  api: {
    // Under a day, so that someone who opens the app each morning gets a sync each morning.
    restMs: 20 * HOUR_MS,
    headers: token => ({ Authorization: `Bearer ${token}` }),
    checkToken: callsLeft,
    sync,
  },
};
