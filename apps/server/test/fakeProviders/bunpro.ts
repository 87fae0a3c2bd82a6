import { timestamp } from '@fudemichi/study';
import { type Dialect, pageOf, queryOf } from './fakeProvider';

interface BunproItem {
  /** Vocabulary and grammar count their ids apart. */
  id: number;
  title: string | null;
  type?: 'Vocab' | 'Grammar';
  furigana?: string;
  level?: string;
  timesStudied?: number;
  ghost?: { slain: boolean };
  lastAnswer?: { time: number; right: boolean };
  dueAt?: number;
}

const PAGE_SIZE = 24;
const REVIEWABLE = 'reviewable_base_attribute_mixed';

const snakeType = ({ type }: BunproItem) => (type === 'Grammar' ? 'grammar_point' : 'vocab');

function reviews(items: BunproItem[], attributesOf: (item: BunproItem) => object) {
  return {
    data: items.map(item => ({
      id: String(9000 + item.id),
      attributes: { reviewable_id: item.id, ...attributesOf(item) },
      relationships: { reviewable: { data: { id: String(item.id), type: REVIEWABLE } } },
    })),
    included: items.map(item => ({
      id: String(item.id),
      type: REVIEWABLE,
      attributes: {
        id: item.id,
        title: item.title,
        furigana: item.furigana,
        type_snake: snakeType(item),
      },
    })),
  };
}

export const bunproDialect: Dialect<BunproItem[]> = {
  prefix: '/api/frontend',
  tokenOf: request =>
    queryOf(request).dangerously_authenticate_using_api_token === 'true'
      ? request.headers.authorization?.match(/^Token token="(.+)"$/)?.[1]
      : undefined,
  errorBody: () => ({ errors: [{ code: 'AUTH_USER_DENIED' }] }),
  routes(app, accountOf) {
    app.get('/user', async () => ({ user: { data: { id: '1', attributes: { id: 1 } } } }));

    app.get('/user_stats/srs_level_details', async request => {
      const query = queryOf(request);
      const items = accountOf(request).data.filter(
        ({ type = 'Vocab', level = 'adept' }) =>
          type === query.reviewable_type && level === query.level,
      );
      const page = Number(query.page);
      const { rows, pages } = pageOf(items, page, PAGE_SIZE);
      return {
        reviews: reviews(rows, ({ timesStudied = 3, dueAt }) => ({
          times_studied: timesStudied,
          next_review: dueAt ? timestamp(dueAt) : null,
          started_studying_at: '2020-01-01T09:00:00.000+09:00',
        })),
        pagy: { page, pages, count: items.length, next: page < pages ? page + 1 : null },
      };
    });

    app.get('/user_stats/srs_ghost_level_details', async request => {
      const items = accountOf(request).data.filter(
        ({ type = 'Vocab', ghost }) => ghost && type === queryOf(request).reviewable_type,
      );
      return {
        type: 'ghost',
        reviews: reviews(items, ({ ghost }) => ({ is_slain: ghost?.slain })),
      };
    });

    app.get('/user_stats/last_done_reviews', async request =>
      accountOf(request).data.flatMap(({ lastAnswer, ...item }) => {
        const reviewable = { data: { id: item.id, type: snakeType(item) } };
        return lastAnswer
          ? [{ time: timestamp(lastAnswer.time), status: lastAnswer.right, reviewable }]
          : [];
      }),
    );
  },
};
