/** WaniKani API v2. Of a subject we keep only what finds it in our own dictionary. */
import { MINUTE_MS } from '@fudemichi/study';
import { z } from 'zod';
import { isRecent, type Standing, type Studied, type Term } from '../studied';
import { orUnfamiliar } from '../unfamiliar';
import { isoTimeSchema, ProviderError, type ProviderClient } from './providerClient';
import type { StudyTool, SyncReport } from './studyTool';

const MASTER_STAGE = 7;
const KINDS = new Map<string, Term['kind']>([
  ['kanji', 'kanji'],
  ['vocabulary', 'word'],
  ['kana_vocabulary', 'word'],
]);

const userSchema = z.object({
  data: z.object({ id: z.string(), subscription: z.object({ max_level_granted: z.int() }) }),
});
const subjectSchema = z.object({
  characters: z.string(),
  level: z.int(),
  readings: z.array(z.object({ reading: z.string(), primary: z.boolean() })).default([]),
});
const assignmentSchema = z.object({
  subject_id: z.int(),
  subject_type: z.string(),
  srs_stage: z.int(),
  hidden: z.boolean(),
  started_at: isoTimeSchema.nullable(),
  available_at: isoTimeSchema.nullable(),
});
const statisticSchema = z.object({
  subject_id: z.int(),
  meaning_correct: z.int(),
  meaning_incorrect: z.int(),
  meaning_current_streak: z.int(),
  reading_incorrect: z.int(),
  reading_current_streak: z.int(),
});

type Assignment = z.infer<typeof assignmentSchema>;
type Statistic = z.infer<typeof statisticSchema>;
type Dated<Row> = Row & { updatedAt: number };

/** Our copy of one of WaniKani's collections, by id, as of `cursor`. */
interface Copy<Row> {
  cursor: string | null;
  /** Null for a row of a shape that we do not know. */
  rows: Record<number, Dated<Row> | null>;
}

interface Memory {
  /** The user and the levels that they pay for. The copies hold for no other. */
  account: string;
  subjects: Copy<z.infer<typeof subjectSchema>>;
  assignments: Copy<Assignment>;
  statistics: Copy<Statistic>;
}

function hasUnreadRows(rows: Copy<unknown>['rows']): boolean {
  return Object.values(rows).includes(null);
}

async function catchUp<Row>(
  client: ProviderClient,
  collection: { path: string; filters?: Record<string, string>; row: z.ZodType<Row> },
  copy: Copy<Row> = { cursor: null, rows: {} },
): Promise<Copy<Row>> {
  const pageSchema = z.object({
    pages: z.object({ next_url: z.url().nullable() }),
    data_updated_at: z.string().nullable(),
    data: z.array(
      z.object({
        id: z.int(),
        data_updated_at: isoTimeSchema,
        data: orUnfamiliar(collection.row),
      }),
    ),
  });
  const query = new URLSearchParams(collection.filters);
  if (copy.cursor) query.set('updated_after', copy.cursor);

  const rows = { ...copy.rows };
  const visited = new Set<string>();
  let cursor: string | null = null;
  let next: string | null = `${collection.path}?${query}`;
  while (next) {
    if (visited.has(next)) throw new ProviderError('changed');
    visited.add(next);
    const page: z.infer<typeof pageSchema> = await client.get(next, pageSchema);
    for (const { id, data, data_updated_at } of page.data) {
      rows[id] = data ? { ...data, updatedAt: data_updated_at } : null;
    }
    // The first page's time, or a review done while we page could fall behind the cursor.
    cursor ??= page.data_updated_at;
    next = page.pages.next_url;
  }
  // The cursor waits behind a row that could not be read, so that it is asked for again.
  return { cursor: hasUnreadRows(rows) ? copy.cursor : (cursor ?? copy.cursor), rows };
}

/** A review always ends on a right answer, so a miss leaves the streak at 1 and not at 0. */
function wasMissedLastTime(statistic: Statistic): boolean {
  return (
    (statistic.meaning_incorrect > 0 && statistic.meaning_current_streak <= 1) ||
    (statistic.reading_incorrect > 0 && statistic.reading_current_streak <= 1)
  );
}

function standingOf(
  assignment: Assignment,
  statistic: Dated<Statistic> | undefined,
  now: number,
): Standing {
  const times = {
    seenAt: statistic?.updatedAt ?? assignment.started_at ?? undefined,
    dueAt: assignment.available_at ?? undefined,
  };
  if (statistic && wasMissedLastTime(statistic) && isRecent(statistic.updatedAt, now)) {
    return { status: 'wrong_recent', wrongAt: statistic.updatedAt, ...times };
  }
  if (assignment.srs_stage >= MASTER_STAGE) return { status: 'mastered', ...times };
  const answered = statistic && statistic.meaning_correct + statistic.meaning_incorrect > 0;
  return { status: answered ? 'learning' : 'new', ...times };
}

async function sync(
  client: ProviderClient,
  stored: Memory | null,
  now: number,
): Promise<SyncReport<Memory>> {
  const { id, subscription } = (await client.get('user', userSchema)).data;
  const account = `${id}:${subscription.max_level_granted}`;
  const known = stored?.account === account ? stored : undefined;
  const filters = { types: [...KINDS.keys()].join() };
  const subjects = await catchUp(
    client,
    { path: 'subjects', filters, row: subjectSchema },
    known?.subjects,
  );
  const assignments = await catchUp(
    client,
    { path: 'assignments', row: assignmentSchema },
    known?.assignments,
  );
  const statistics = await catchUp(
    client,
    { path: 'review_statistics', row: statisticSchema },
    known?.statistics,
  );

  const statisticOf = new Map(
    Object.values(statistics.rows).flatMap(row => (row ? [[row.subject_id, row]] : [])),
  );
  // An item with no statistic was never reviewed, unless one that we cannot read is its own.
  const lacksStatistics = hasUnreadRows(statistics.rows);
  const studied: Studied[] = [];
  let unfamiliar = 0;
  for (const assignment of Object.values(assignments.rows)) {
    if (!assignment) {
      unfamiliar += 1;
      continue;
    }
    const { subject_id, subject_type, hidden, started_at } = assignment;
    if (subject_type === 'radical' || hidden || started_at === null) continue;
    const kind = KINDS.get(subject_type);
    const subject = subjects.rows[subject_id];
    if (!kind || !subject || (lacksStatistics && !statisticOf.has(subject_id))) {
      unfamiliar += 1;
    } else if (subject.level <= subscription.max_level_granted) {
      studied.push({
        kind,
        text: subject.characters.replaceAll('〜', ''),
        reading: subject.readings.find(({ primary }) => primary)?.reading,
        ...standingOf(assignment, statisticOf.get(subject_id), now),
      });
    }
  }
  return { studied, unfamiliar, memory: { account, subjects, assignments, statistics } };
}

export const wanikani: StudyTool<Memory> = {
  source: 'srs_kanji',
  api: {
    restMs: MINUTE_MS,
    headers: token => ({ Authorization: `Bearer ${token}`, 'Wanikani-Revision': '20170710' }),
    checkToken: client => client.get('user', userSchema),
    sync,
  },
};
