import {
  findCharacters,
  findItems,
  promptWords,
  type Character,
  type Database,
  type Item,
  type Word,
} from '@fudemichi/dictionary';
import { textOf } from './itemWording';

/** One character to write. Punctuation, and characters with no strokes, have none. */
export interface Blank {
  character: Character;
  /** Its place in the item's text, counted in characters. */
  position: number;
  lookAlikes: Character[];
}

/** An item with all that Practice needs, so that nothing is read between strokes. */
export interface Exercise {
  /** The id that its progress is stored under, which for a word may be older than `item.id`. */
  itemId: string;
  item: Item;
  blanks: Blank[];
  /** For a kanji: a word that it is written in. */
  exampleWord: Word | null;
}

const hasStrokes = (item: Item | undefined): item is Character =>
  item?.kind === 'char' && item.strokes.length > 0;

/** `metIn` gives, for a kanji's id, the id of the word that the learner met it in. */
export async function loadExercises(
  db: Database,
  itemIds: string[],
  metIn: Record<string, string>,
): Promise<Exercise[]> {
  const items = await findItems(db, [...itemIds, ...Object.values(metIn)]);
  const asked = itemIds.flatMap(id => items.get(id) ?? []);
  const [characters, commonWords] = await Promise.all([
    findCharacters(db, asked.map(textOf).join('')),
    promptWords(db, asked.filter(hasStrokes).map(textOf)),
  ]);
  const lookAlikes = await findItems(
    db,
    characters.flatMap(character => character.similarIds),
  );

  const blanksOf = (item: Item): Blank[] =>
    [...textOf(item)].flatMap((literal, position) => {
      const character = characters.find(candidate => candidate.literal === literal);
      if (!hasStrokes(character)) return [];
      return {
        character,
        position,
        lookAlikes: character.similarIds.map(id => lookAlikes.get(id)).filter(hasStrokes),
      };
    });

  const exampleFor = (item: Item): Word | null => {
    if (item.kind !== 'char' || item.type !== 'kanji') return null;
    const met = items.get(metIn[item.id]);
    if (met?.kind === 'word' && met.text.includes(item.literal)) return met;
    return commonWords.get(item.literal) ?? null;
  };

  return itemIds.flatMap(itemId => {
    const item = items.get(itemId);
    const blanks = item ? blanksOf(item) : [];
    return item && blanks.length > 0 ? { itemId, item, blanks, exampleWord: exampleFor(item) } : [];
  });
}
