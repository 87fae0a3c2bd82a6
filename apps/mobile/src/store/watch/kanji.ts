import {
  findCharacters,
  promptWords,
  type Character,
  type Database,
  type Word,
} from '@fudemichi/dictionary';
import { modelOf, packStrokes } from '@fudemichi/handwriting';
import { isKanji } from '@fudemichi/japanese';
import { MAX_WATCH_KANJI, type WatchKanji } from '@fudemichi/protocol';
import { fadingIds, literalOf, millisUntilFading, type ItemProgress } from '@fudemichi/study';
import { meaningOf, readingsOf } from '../../lib/itemWording';

/** What never changes about a kanji. Null for one that this dictionary cannot draw. */
type Card = Omit<WatchKanji, 'fadesAt'> | null;

export type ReadCard = (itemId: string) => Promise<Card>;

function cardOf(character: Character, word: Word | undefined): Card {
  const { id, literal, strokes } = character;
  const blanked = (text: string): string => text.replaceAll(literal, '□');
  return {
    id,
    literal,
    meaning: blanked(meaningOf(character, 2)),
    readings: readingsOf(character),
    word: word ? blanked(`${word.text} ${meaningOf(word)}`) : '',
    strokes: packStrokes(modelOf(literal, strokes)),
  };
}

/** The state is sent again while the learner writes, so each kanji's strokes are packed only once. */
export function cardReader(db: Database): ReadCard {
  const cards = new Map<string, Card>();
  return async itemId => {
    if (!cards.has(itemId)) {
      const literal = literalOf(itemId);
      const [character] = await findCharacters(db, literal);
      const words = await promptWords(db, [literal]);
      cards.set(itemId, character?.strokes.length ? cardOf(character, words.get(literal)) : null);
    }
    return cards.get(itemId) ?? null;
  };
}

/** The fading kanji, and then the next to fade, since the phone may not be opened for days. */
export async function kanjiForWatch(
  progress: readonly ItemProgress[],
  now: number,
  readCard: ReadCard,
): Promise<WatchKanji[]> {
  const rows = progress.filter(row => row.item_kind === 'char' && isKanji(literalOf(row.item_id)));
  const fadesAt: Record<string, number> = {};
  for (const row of rows) {
    if (!row.last_reviewed) continue;
    fadesAt[row.item_id] = Math.ceil(Date.parse(row.last_reviewed) + millisUntilFading(row));
  }
  const soonestFirst = Object.keys(fadesAt).sort((a, b) => fadesAt[a] - fadesAt[b]);

  const kanji: WatchKanji[] = [];
  for (const id of new Set([...fadingIds(rows, now), ...soonestFirst])) {
    const card = await readCard(id);
    if (card) kanji.push({ ...card, fadesAt: fadesAt[id] });
    if (kanji.length === MAX_WATCH_KANJI) break;
  }
  return kanji;
}
