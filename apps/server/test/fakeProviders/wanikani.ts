import type { FastifyRequest } from 'fastify';
import { type Dialect, queryOf } from './fakeProvider';

interface WanikaniItem {
  characters: string;
  /** `kanji` unless told. */
  type?: string;
  reading?: string;
  level?: number;
  /** 0 is a lesson not done. */
  stage?: number;
  hidden?: boolean;
  /** The mistakes ever made in the meaning, and the right answers in a row since. Null if never reviewed. */
  reviews?: { incorrect: number; streak: number } | null;
  updatedAt?: number;
  dueAt?: number;
}

interface WanikaniData {
  items: WanikaniItem[];
  maxLevel?: number;
  /** Replaces every page's `next_url`. */
  nextUrl?: string;
}

const LONG_AGO = Date.UTC(2020, 0);
const PAGE_SIZE = 500;

const withMicroseconds = (time: number) => new Date(time).toISOString().replace('Z', '000Z');

function subject({ characters, reading, level = 1 }: WanikaniItem) {
  return {
    characters,
    level,
    slug: characters,
    hidden_at: null,
    readings: reading && [{ reading, primary: true }],
  };
}

function assignment(
  { type = 'kanji', stage = 2, hidden = false, dueAt }: WanikaniItem,
  id: number,
) {
  return {
    subject_id: id,
    subject_type: type,
    srs_stage: stage,
    hidden,
    started_at: stage > 0 ? withMicroseconds(LONG_AGO) : null,
    available_at: dueAt ? withMicroseconds(dueAt) : null,
  };
}

function statistic(
  { type = 'kanji', reviews = { incorrect: 0, streak: 2 } }: WanikaniItem,
  id: number,
) {
  // Kana vocabulary has no reading question.
  const readings = type === 'kana_vocabulary' ? 0 : reviews?.streak;
  return (
    reviews && {
      subject_id: id,
      subject_type: type,
      meaning_correct: reviews.streak,
      meaning_incorrect: reviews.incorrect,
      meaning_current_streak: reviews.streak,
      reading_correct: readings,
      reading_incorrect: 0,
      reading_current_streak: readings,
    }
  );
}

function collection(
  request: FastifyRequest,
  { items, nextUrl }: WanikaniData,
  dataOf: (item: WanikaniItem, id: number) => object | null,
  object?: string,
) {
  const { types, updated_after = '', page_after_id = 0 } = queryOf(request);
  const matching = items
    .map((item, index) => ({
      id: index + 1,
      object: object ?? item.type ?? 'kanji',
      data_updated_at: withMicroseconds(item.updatedAt ?? LONG_AGO),
      data: dataOf(item, index + 1),
    }))
    .filter(row => row.data && row.data_updated_at > updated_after)
    .filter(row => !types || types.split(',').includes(row.object));
  const rest = matching.filter(({ id }) => id > Number(page_after_id));
  const next = new URL(request.url, `http://${request.host}`);
  next.searchParams.set('page_after_id', String(rest[PAGE_SIZE - 1]?.id));
  return {
    object: 'collection',
    pages: {
      per_page: PAGE_SIZE,
      next_url: nextUrl ?? (rest.length > PAGE_SIZE ? next.href : null),
    },
    total_count: matching.length,
    data_updated_at:
      matching
        .map(row => row.data_updated_at)
        .sort()
        .at(-1) ?? null,
    data: rest.slice(0, PAGE_SIZE),
  };
}

export const wanikaniDialect: Dialect<WanikaniData> = {
  prefix: '/v2',
  errorBody: code => ({ error: code === 429 ? 'Rate limit exceeded' : 'Unauthorized', code }),
  routes(app, accountOf) {
    app.get('/user', async request => {
      const { token, data } = accountOf(request);
      return {
        object: 'user',
        data: {
          id: `user-${token.slice(0, 4)}`,
          subscription: { max_level_granted: data.maxLevel ?? 60 },
        },
      };
    });
    app.get('/subjects', async request => collection(request, accountOf(request).data, subject));
    app.get('/assignments', async request =>
      collection(request, accountOf(request).data, assignment, 'assignment'),
    );
    app.get('/review_statistics', async request =>
      collection(request, accountOf(request).data, statistic, 'review_statistic'),
    );
  },
};
