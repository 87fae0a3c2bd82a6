import { LEVEL, levelOf } from './answers';
import type { Level, ProgressOf } from './records';
import { fadingIds } from './strength';

export const SESSION_SIZES = [5, 10, 15, 20, 25, 30] as const;
export const MAX_SIMILAR_ITEMS = 6;

/** Fading items first, weakest first; then what is still being learnt; then the rest. */
export function inPracticeOrder(
  itemIds: readonly string[],
  progressOf: ProgressOf,
  now: number,
): string[] {
  const written = itemIds.flatMap(id => progressOf(id) ?? []);
  const learning = itemIds.filter(id => levelOf(progressOf(id)) < LEVEL.recall);
  return [...new Set([...fadingIds(written, now), ...learning, ...itemIds])];
}

/** The turns of a session. With room to spare, items that still have a guide come round again. */
export function planTurns(
  orderedIds: readonly string[],
  size: number,
  progressOf: ProgressOf,
): string[] {
  const firstRound = [...new Set(orderedIds)].slice(0, size);
  const secondRound = firstRound.filter(id => levelOf(progressOf(id)) < LEVEL.recall);
  const backToBack = secondRound[0] === firstRound.at(-1);
  return backToBack ? firstRound : [...firstRound, ...secondRound].slice(0, size);
}

/** A character with its closest look-alikes, to be practised together. */
export function similarGroupFor(character: { id: string; similarIds: string[] }): string[] {
  return [character.id, ...character.similarIds].slice(0, MAX_SIMILAR_ITEMS);
}

export interface WrittenKanji {
  itemId: string;
  correct: boolean;
}

/**
 * The kanji of a word or phrase that count as answers of their own: once a session, and only
 * when written with no more guide than the kanji would have had alone.
 */
export function kanjiToRecord(
  written: readonly WrittenKanji[],
  writtenAt: Level,
  alreadyRecorded: readonly string[],
  progressOf: ProgressOf,
): WrittenKanji[] {
  return [...new Set(written.map(kanji => kanji.itemId))]
    .filter(id => !alreadyRecorded.includes(id) && writtenAt >= levelOf(progressOf(id)))
    .map(itemId => ({
      itemId,
      correct: written.every(kanji => kanji.itemId !== itemId || kanji.correct),
    }));
}
