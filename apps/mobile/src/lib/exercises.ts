import {
  findCharacters,
  findItems,
  promptWords,
  wordPage,
  type Character,
  type Database,
  type Item,
  type Word,
} from '@fudemichi/dictionary';
import { furiganaAligner } from '@fudemichi/japanese';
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

const alignByKana = furiganaAligner(() => []);

/** 逢 is met in the word whose usual spelling is 会う. */
async function speltWith(db: Database, word: Word, kanji: string): Promise<Word | null> {
  if (word.text.includes(kanji)) return word;
  const page = await wordPage(db, word.id);
  const text = page?.otherSpellings.find(spelling => spelling.text.includes(kanji))?.text ?? '';
  const reading = page?.readings.find(({ spellings }) => spellings.includes(text))?.text;
  const furigana = reading && alignByKana(text, reading);
  return furigana ? { ...word, text, reading, furigana } : null;
}

/** `metIn` gives, for a kanji's id, the id of the word that the learner met it in. */
export async function loadExercises(
  db: Database,
  itemIds: string[],
  metIn: Record<string, string>,
): Promise<Exercise[]> {
  const items = await findItems(db, [...itemIds, ...Object.values(metIn)]);
  const asked = [...new Set(itemIds)].flatMap(id => items.get(id) ?? []);
  const [characters, examples] = await Promise.all([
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

  for (const kanji of asked.filter(hasStrokes)) {
    const met = items.get(metIn[kanji.id]);
    const word = met?.kind === 'word' && (await speltWith(db, met, kanji.literal));
    if (word) examples.set(kanji.literal, word);
  }
  const exampleFor = (item: Item): Word | null =>
    (item.kind === 'char' && item.type === 'kanji' && examples.get(item.literal)) || null;

  return itemIds.flatMap(itemId => {
    const item = items.get(itemId);
    const blanks = item ? blanksOf(item) : [];
    return item && blanks.length > 0 ? { itemId, item, blanks, exampleWord: exampleFor(item) } : [];
  });
}
