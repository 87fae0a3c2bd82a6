import { type Dialect, pageOf, queryOf } from './fakeProvider';

export interface RenshuuTerm {
  type: 'kanji' | 'vocab' | 'grammar';
  text: string;
  reading?: string;
  /** Null for a term never studied. */
  mastery?: number | null;
  missed?: number;
  lastQuizzed?: string;
  nextQuiz?: string;
}

interface RenshuuData {
  terms: RenshuuTerm[];
  /** Every call on record counts against it, so a test starts a new day by emptying `calls`. */
  allowance?: number;
}

const PAGE_SIZE = 50;

/** Some numbers are sent as text, as renshuu does. */
function row(term: RenshuuTerm, id: number) {
  const {
    type,
    text,
    reading,
    mastery = 40,
    missed = 0,
    lastQuizzed = 'Not yet',
    nextQuiz = 'Not yet',
  } = term;
  const names = {
    kanji: { kanji: text },
    vocab: { kanji_full: text, hiragana_full: reading },
    grammar: { title_japanese: text },
  };
  const user_data = {
    correct_count: 4,
    missed_count: String(missed),
    mastery_avg_perc: String(mastery),
    study_vectors: { 'Kanji > Kana': { last_quizzed: lastQuizzed, next_quiz: nextQuiz } },
  };
  return { id: String(id), ...names[type], ...(mastery !== null && { user_data }) };
}

export const renshuuDialect: Dialect<RenshuuData> = {
  prefix: '/v1',
  errorBody: () => ({ error: 'Request failed' }),
  routes(app, accountOf) {
    app.get('/profile', async request => {
      const { calls, data } = accountOf(request);
      return {
        id: '7',
        api_usage: { calls_today: String(calls.length), daily_allowance: data.allowance ?? 500 },
      };
    });

    app.get<{ Params: { type: string } }>('/list/all/:type', async request => {
      const terms = accountOf(request)
        .data.terms.filter(({ type }) => type === request.params.type)
        .map(row);
      const pg = Number(queryOf(request).pg);
      const { rows, pages } = pageOf(terms, pg, PAGE_SIZE);
      return {
        contents: {
          pg,
          total_pg: String(pages),
          per_pg: PAGE_SIZE,
          result_count: terms.length,
          terms: rows,
        },
      };
    });
  },
};
