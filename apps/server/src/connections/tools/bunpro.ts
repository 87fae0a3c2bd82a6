/** Bunpro has no official API. This reads the one behind its website, which may change any day. */
import { MINUTE_MS } from '@fudemichi/study';
import { z } from 'zod';
import { isRecent, latest, type Standing, type Studied, type Term } from '../studied';
import { orUnfamiliar } from '../unfamiliar';
import { isoTimeSchema, type ProviderClient } from './providerClient';
import type { StudyTool, SyncReport } from './studyTool';

const TYPES = ['Vocab', 'Grammar'] as const;
const LEVELS = ['beginner', 'adept', 'seasoned', 'expert', 'master'] as const;

/** Ids are strings in some places and numbers in others. */
const idSchema = z.union([z.string(), z.number()]).transform(String);
const relationships = z.object({ reviewable: z.object({ data: z.object({ id: idSchema }) }) });

function rowsOf<Row>(row: z.ZodType<Row>): z.ZodType<(Row | null)[]> {
  return z.array(orUnfamiliar(row));
}

const userSchema = z.object({ user: z.object({ data: z.object({}) }) });
const reviewSchema = z.object({
  relationships,
  attributes: z.object({
    times_studied: z.int(),
    next_review: isoTimeSchema.nullish(),
    started_studying_at: isoTimeSchema.nullish(),
  }),
});
const reviewableSchema = z.object({
  id: idSchema,
  attributes: z.object({ title: z.string(), furigana: z.string().nullish() }),
});
const levelPageSchema = z.object({
  reviews: z.object({
    data: rowsOf(reviewSchema),
    included: rowsOf(reviewableSchema).default([]),
  }),
  pagy: z.object({ pages: z.int() }),
});
const ghostsSchema = z.object({
  reviews: z.object({
    data: rowsOf(z.object({ relationships, attributes: z.object({ is_slain: z.boolean() }) })),
  }),
});
const answersSchema = rowsOf(
  z.object({
    time: isoTimeSchema,
    status: z.boolean(),
    reviewable: z.object({ data: z.object({ id: idSchema, type: z.string() }) }),
  }),
);

type ReviewableType = (typeof TYPES)[number];

/** Both are keyed like `Vocab:651`. */
interface Memory {
  /** Each item's latest answer. Bunpro lists only the last few. */
  answers: Partial<Record<string, { time: number; right: boolean }>>;
  /** When we first saw each ghost, the extra review that a miss leaves. Bunpro does not date it. */
  ghosts: Partial<Record<string, number>>;
}

function pathTo(route: string, query: Record<string, string> = {}): string {
  return `${route}?${new URLSearchParams({ ...query, dangerously_authenticate_using_api_token: 'true' })}`;
}

async function readMisses(
  client: ProviderClient,
  known: Memory | null,
  now: number,
): Promise<{ memory: Memory; unfamiliar: number }> {
  const memory: Memory = { answers: { ...known?.answers }, ghosts: {} };
  const answers = await client.get(pathTo('user_stats/last_done_reviews'), answersSchema);
  let unfamiliar = answers.filter(row => row === null).length;
  for (const { time, status, reviewable } of answers.filter(row => row !== null)) {
    const key = `${/grammar/i.test(reviewable.data.type) ? 'Grammar' : 'Vocab'}:${reviewable.data.id}`;
    if (time > (memory.answers[key]?.time ?? 0)) memory.answers[key] = { time, right: status };
  }
  for (const type of TYPES) {
    const path = pathTo('user_stats/srs_ghost_level_details', { reviewable_type: type });
    const ghosts = (await client.get(path, ghostsSchema)).reviews.data;
    unfamiliar += ghosts.filter(row => row === null).length;
    // A ghost that cannot be read may be any of those that we knew.
    if (ghosts.includes(null)) Object.assign(memory.ghosts, known?.ghosts);
    for (const ghost of ghosts.filter(row => row !== null)) {
      const key = `${type}:${ghost.relationships.reviewable.data.id}`;
      if (!ghost.attributes.is_slain) memory.ghosts[key] = known?.ghosts[key] ?? now;
    }
  }
  return { memory, unfamiliar };
}

interface Review {
  key: string;
  level: (typeof LEVELS)[number];
  term: Term;
  attributes: z.infer<typeof reviewSchema>['attributes'];
}

function termOf(type: ReviewableType, { attributes }: z.infer<typeof reviewableSchema>): Term {
  if (type === 'Grammar') return { kind: 'kanji', text: attributes.title };
  // Furigana is written 食（た）べ物（もの）.
  const reading = attributes.furigana?.replace(/\p{Script=Han}+（(.+?)）/gu, '$1');
  return { kind: 'word', text: attributes.title, reading };
}

/** Yields null for a row that we cannot read. */
async function* reviewsAt(
  client: ProviderClient,
  type: ReviewableType,
  level: Review['level'],
): AsyncGenerator<Review | null> {
  for (let page = 1, pages = 1; page <= pages; page += 1) {
    const query = { level, reviewable_type: type, page: String(page) };
    const { reviews, pagy } = await client.get(
      pathTo('user_stats/srs_level_details', query),
      levelPageSchema,
    );
    pages = pagy.pages;
    for (const row of reviews.data) {
      const id = row?.relationships.reviewable.data.id;
      const reviewable = reviews.included.find(included => included?.id === id);
      yield row && reviewable
        ? {
            key: `${type}:${id}`,
            level,
            term: termOf(type, reviewable),
            attributes: row.attributes,
          }
        : null;
    }
  }
}

function standingOf({ key, level, attributes }: Review, memory: Memory, now: number): Standing {
  const answer = memory.answers[key];
  const times = {
    seenAt: answer?.time ?? attributes.started_studying_at ?? undefined,
    dueAt: attributes.next_review ?? undefined,
  };
  const wrongAt = latest(answer?.right === false ? answer.time : undefined, memory.ghosts[key]);
  if (wrongAt && isRecent(wrongAt, now)) return { status: 'wrong_recent', wrongAt, ...times };
  if (level === 'expert' || level === 'master') return { status: 'mastered', ...times };
  const isNew = level === 'beginner' && attributes.times_studied === 0;
  return { status: isNew ? 'new' : 'learning', ...times };
}

async function sync(
  client: ProviderClient,
  known: Memory | null,
  now: number,
): Promise<SyncReport<Memory>> {
  const misses = await readMisses(client, known, now);
  const { memory } = misses;
  const studied: Studied[] = [];
  let { unfamiliar } = misses;
  for (const type of TYPES) {
    for (const level of LEVELS) {
      for await (const review of reviewsAt(client, type, level)) {
        if (review) studied.push({ ...review.term, ...standingOf(review, memory, now) });
        else unfamiliar += 1;
      }
    }
  }
  return { studied, unfamiliar, memory };
}

export const bunpro: StudyTool<Memory> = {
  source: 'grammar',
  api: {
    restMs: 30 * MINUTE_MS,
    headers: token => ({ Authorization: `Token token="${token}"` }),
    checkToken: client => client.get(pathTo('user'), userSchema),
    sync,
  },
};
