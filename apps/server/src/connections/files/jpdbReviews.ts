/** jpdb's reviews.json has what its API lacks: the time of each answer, and kanji cards. */
import { DAY_MS } from '@fudemichi/study';
import { z } from 'zod';
import { isRecent, type Report, type Standing, type Term } from '../studied';
import { orUnfamiliar } from '../unfamiliar';
import { MATURE_DAYS } from './ankiCard';
import { checkEntryCount, readText, UnreadableFile } from './fileContents';

const WRONG = ['nothing', 'something', 'fail'];
const RIGHT = ['hard', 'okay', 'easy', 'pass'];
const KNOWN = ['known', 'never-forget'];

const reviews = z.array(z.object({ timestamp: z.number(), grade: z.string() }));
const cardSchema = z.union([
  z.object({ vid: z.int(), spelling: z.string(), reading: z.string(), reviews }),
  z.object({ character: z.string(), reviews }),
]);
const cardsSchema = z.array(orUnfamiliar(cardSchema)).optional();
const exportSchema = z
  .object({
    cards_vocabulary_jp_en: cardsSchema,
    cards_vocabulary_en_jp: cardsSchema,
    cards_kanji_keyword_char: cardsSchema,
    cards_kanji_char_keyword: cardsSchema,
  })
  .refine(lists => Object.keys(lists).length > 0);

type JpdbCard = z.infer<typeof cardSchema>;

function termOf(card: JpdbCard): Term {
  return 'character' in card
    ? { kind: 'kanji', text: card.character }
    : { kind: 'word', text: card.spelling, reading: card.reading, jmdictId: card.vid };
}

/** Null for a card that was never answered, or was given up. */
function standingOf(card: JpdbCard, now: number): Standing | null {
  const answers = [...card.reviews].sort((a, b) => a.timestamp - b.timestamp);
  const last = answers.at(-1);
  if (!last || last.grade === 'abandoned') return null;

  const seenAt = last.timestamp * 1000;
  if (WRONG.includes(last.grade) && isRecent(seenAt, now)) {
    return { status: 'wrong_recent', seenAt, wrongAt: seenAt };
  }
  const gap = seenAt - (answers.at(-2) ?? last).timestamp * 1000;
  if (KNOWN.includes(last.grade) || (RIGHT.includes(last.grade) && gap >= MATURE_DAYS * DAY_MS)) {
    return { status: 'mastered', seenAt };
  }
  // `unknown` is the answer on first sight, not a miss.
  return { status: answers.every(({ grade }) => grade === 'unknown') ? 'new' : 'learning', seenAt };
}

function parseCards(text: string): (JpdbCard | null)[] {
  try {
    return Object.values(exportSchema.parse(JSON.parse(text))).flat();
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? 'is not jpdb’s reviews.json'
        : 'is not valid JSON, or is cut short';
    throw new UnreadableFile(`This file ${cause}. Export your reviews again from jpdb’s settings.`);
  }
}

export async function readJpdbReviews(path: string, now: number): Promise<Report> {
  const rows = parseCards(await readText(path));
  checkEntryCount(rows.length);
  const cards = rows.filter(card => card !== null);
  const studied = cards.flatMap(card => {
    const standing = standingOf(card, now);
    return standing ? [{ ...termOf(card), ...standing }] : [];
  });
  return { studied, unfamiliar: rows.length - cards.length };
}
