/** jpdb's public API. The same key can change decks, so only its read actions are called. */
import { MINUTE_MS } from '@fudemichi/study';
import { z } from 'zod';
import { readJpdbReviews } from '../files/jpdbReviews';
import { isRecent, type Standing, type Studied } from '../studied';
import { orUnfamiliar } from '../unfamiliar';
import type { ProviderClient } from './providerClient';
import type { StudyTool, SyncReport } from './studyTool';

const LOOKUP_BATCH = 200;

/**
 * A card has several states, and the first one listed here decides. Null is a word that was set
 * aside or never met: a deck can hold a whole novel's words.
 */
const STATES: [state: string, status: Standing['status'] | null][] = [
  ['blacklisted', null],
  ['suspended', null],
  ['failed', 'wrong_recent'],
  ['known', 'mastered'],
  ['never-forget', 'mastered'],
  ['learning', 'learning'],
  ['due', 'learning'],
  ['new', null],
  ['locked', null],
  ['redundant', null],
];

/** A row is an array of the fields asked for, in their order. */
const CARD_FIELDS = ['spelling', 'reading', 'card_state', 'due_at'];
const cardSchema = z.tuple([
  z.string(),
  z.string(),
  z.array(z.string()).nullable(),
  z.number().nullable(),
]);
const lookupSchema = z.object({ vocabulary_info: z.array(orUnfamiliar(cardSchema)) });
const decksSchema = z.object({ decks: z.array(z.tuple([z.int()])) });
const deckSchema = z.object({ vocabulary: z.array(z.tuple([z.int(), z.int()])) });

/** A word and one of its spellings. */
type Pair = [vid: number, sid: number];

/** The API gives no time of study, so we note the sync at which each card was found changed. */
interface Noted {
  status: Standing['status'];
  dueAt?: number;
  seenAt?: number;
  notedAt: number;
}

/** Keyed by `vid,sid`. */
type Memory = Partial<Record<string, Noted>>;

async function pairsInDecks(client: ProviderClient): Promise<Pair[]> {
  const { decks } = await client.post('list-user-decks', { fields: ['id'] }, decksSchema);
  const pairs = new Map<string, Pair>();
  for (const id of [...decks.flat(), 'never-forget']) {
    const { vocabulary } = await client.post('deck/list-vocabulary', { id }, deckSchema);
    for (const pair of vocabulary) pairs.set(pair.join(), pair);
  }
  return [...pairs.values()];
}

async function* cardsInDecks(
  client: ProviderClient,
): AsyncGenerator<[Pair, z.infer<typeof cardSchema> | null]> {
  const pairs = await pairsInDecks(client);
  for (let start = 0; start < pairs.length; start += LOOKUP_BATCH) {
    const list = pairs.slice(start, start + LOOKUP_BATCH);
    const reply = await client.post(
      'lookup-vocabulary',
      { list, fields: CARD_FIELDS },
      lookupSchema,
    );
    for (const [index, pair] of list.entries()) yield [pair, reply.vocabulary_info[index] ?? null];
  }
}

function standingOf({ status, dueAt, seenAt, notedAt }: Noted, now: number): Standing {
  if (status !== 'wrong_recent') return { status, seenAt, dueAt };
  return isRecent(notedAt, now)
    ? { status, seenAt, dueAt, wrongAt: notedAt }
    : { status: 'learning', seenAt, dueAt };
}

async function sync(
  client: ProviderClient,
  known: Memory | null,
  now: number,
): Promise<SyncReport<Memory>> {
  const memory: Memory = {};
  const studied: Studied[] = [];
  let unfamiliar = 0;
  for await (const [pair, card] of cardsInDecks(client)) {
    const states = card?.[2] ?? [];
    const status = STATES.find(([state]) => states.includes(state))?.[1];
    if (!card || (status === undefined && states.length > 0)) unfamiliar += 1;
    if (!card || !status) continue;

    const [text, reading, , dueSeconds] = card;
    const dueAt = dueSeconds ? dueSeconds * 1000 : undefined;
    const before = known?.[pair.join()];
    // A card turns `due` by itself as time passes. Any other change is the learner's doing.
    const untouched =
      before && before.dueAt === dueAt && (before.status === status || states.includes('due'));
    const noted = untouched
      ? { ...before, status }
      : { status, dueAt, seenAt: known ? now : undefined, notedAt: now };
    memory[pair.join()] = noted;
    studied.push({ kind: 'word', text, reading, jmdictId: pair[0], ...standingOf(noted, now) });
  }
  return { studied, unfamiliar, memory };
}

export const jpdb: StudyTool<Memory> = {
  source: 'flashcards',
  api: {
    restMs: 15 * MINUTE_MS,
    headers: token => ({ Authorization: `Bearer ${token}` }),
    checkToken: client => client.post('ping', {}, z.unknown()),
    sync,
  },
  readFile: readJpdbReviews,
};
