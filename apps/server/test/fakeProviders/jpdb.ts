import type { Dialect } from './fakeProvider';

interface JpdbCard {
  vid: number;
  spelling: string;
  reading: string;
  card_state: string[] | null;
  /** Unix seconds. */
  due_at?: number;
  /** Deck 1 unless told. */
  decks?: (number | 'never-forget')[];
}

interface Body {
  id: number | 'never-forget';
  list: [vid: number, sid: number][];
  fields: (keyof JpdbCard)[];
}

export const jpdbDialect: Dialect<JpdbCard[]> = {
  prefix: '/api/v1',
  refusedWith: 403,
  errorBody: status => ({
    error: status === 429 ? 'too_many_requests' : 'bad_key',
    error_message: '',
  }),
  routes(app, accountOf) {
    app.post('/ping', async () => ({}));

    app.post('/list-user-decks', async request => {
      const ids = new Set(accountOf(request).data.flatMap(({ decks = [1] }) => decks));
      return { decks: [...ids].filter(id => id !== 'never-forget').map(id => [id]) };
    });

    app.post<{ Body: Body }>('/deck/list-vocabulary', async request => ({
      vocabulary: accountOf(request)
        .data.filter(({ decks = [1] }) => decks.includes(request.body.id))
        .map(({ vid }) => [vid, 1]),
    }));

    app.post<{ Body: Body }>('/lookup-vocabulary', async request => ({
      vocabulary_info: request.body.list.map(([vid]) => {
        const card = accountOf(request).data.find(other => other.vid === vid);
        return card ? request.body.fields.map(field => card[field] ?? null) : null;
      }),
    }));
  },
};
