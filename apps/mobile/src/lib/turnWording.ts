import type { Character } from '@fudemichi/dictionary';
import { HINTS, triesLeft } from '@fudemichi/handwriting';
import { kanaPrompt } from '@fudemichi/japanese';
import { isCorrect, isFromMemory, isOver, justMistakenFor, type Turn } from './turn';

interface Status {
  message: string;
  tone: 'soft-ink' | 'accent' | 'wrong';
}

const AFTER_A_REFUSAL = [
  'Trace the stroke shown.',
  'One try left.',
  'Two tries left.',
  'Try again.',
];

/** The verdict in words, since colour is never the only signal. */
export function statusOf(turn: Turn): Status {
  const { refusal, revealed, ink, model } = turn.writing;
  if (justMistakenFor(turn))
    return { message: 'That is its look-alike. Compare the two.', tone: 'wrong' };
  if (isOver(turn)) {
    return isCorrect(turn)
      ? { message: 'Well written.', tone: 'accent' }
      : { message: 'Written, with a little help.', tone: 'soft-ink' };
  }
  if (refusal) {
    return {
      message: `${HINTS[refusal.reason]}. ${AFTER_A_REFUSAL[triesLeft(turn.writing)]}`,
      tone: 'wrong',
    };
  }
  if (revealed) return { message: AFTER_A_REFUSAL[0], tone: 'soft-ink' };

  const stroke = `Stroke ${ink.length + 1}${isFromMemory(turn) ? '' : ` of ${model.strokes.length}`}`;
  const afterARightStroke = ink.length > 0 || turn.written.length > 0;
  return afterARightStroke
    ? { message: `Good. ${stroke}`, tone: 'accent' }
    : { message: stroke, tone: 'soft-ink' };
}

/** Names the next character of a word or phrase without showing it. */
export function cueFor({ type, literal, meanings }: Character): string {
  if (type !== 'kanji') return `Now the ${type} “${kanaPrompt(literal)}”`;
  return meanings.length > 0 ? `Now the kanji for “${meanings[0]}”` : 'Now a kanji';
}

/** A few glosses quote the very character that is asked for. */
export function concealed(text: string, turn: Turn): string {
  if (!isFromMemory(turn) || isOver(turn)) return text;
  return turn.exercise.blanks.reduce(
    (rest, { character }) => rest.replaceAll(character.literal, '…'),
    text,
  );
}
