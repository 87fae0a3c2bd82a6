/** One item of a session, written a character at a time. */
import type { Character } from '@fudemichi/dictionary';
import {
  drawStroke,
  findLookAlike,
  isFinished,
  modelOf,
  revealStroke,
  startWriting,
  type Guide,
  type Model,
  type Stroke,
  type Writing,
} from '@fudemichi/handwriting';
import {
  LEVEL,
  levelOf,
  strengthAt,
  type ItemProgress,
  type Level,
  type WrittenKanji,
} from '@fudemichi/study';
import type { Blank, Exercise } from './exercises';

export interface WrittenCharacter {
  character: Character;
  writing: Writing;
  /** The look-alike that the ink fits better. */
  mistakenFor: Character | null;
}

export interface Turn {
  exercise: Exercise;
  level: Level;
  strengthBefore: number | null;
  written: WrittenCharacter[];
  /** The character on the canvas. */
  blank: Blank;
  writing: Writing;
}

const GUIDES: Record<Level, Guide> = { 0: 'outline', 1: 'outline', 2: 'firstStroke', 3: 'none' };

const modelFor = ({ literal, strokes }: Character): Model => modelOf(literal, strokes);

export function startTurn(
  exercise: Exercise,
  progress: ItemProgress | undefined,
  now: number,
): Turn {
  const level = levelOf(progress);
  const [blank] = exercise.blanks;
  const writing = startWriting(modelFor(blank.character), GUIDES[level]);
  return {
    exercise,
    level,
    strengthBefore: strengthAt(progress, now),
    written: [],
    blank,
    writing,
  };
}

/** From here on nothing on the screen may give the answer away. */
export function isFromMemory({ level }: Turn): boolean {
  return level >= LEVEL.firstStroke;
}

export function isOver({ exercise, written }: Turn): boolean {
  return written.length === exercise.blanks.length;
}

/** The look-alike that has just been written. The turn waits while the two are compared. */
export function justMistakenFor({ writing, written }: Turn): Character | null {
  return isFinished(writing) ? written[written.length - 1].mistakenFor : null;
}

function isWellWritten({ writing, mistakenFor }: WrittenCharacter): boolean {
  return writing.missedStrokes.length === 0 && !mistakenFor;
}

export function isCorrect({ written, writing }: Turn): boolean {
  return written.every(isWellWritten) && writing.missedStrokes.length === 0;
}

/** A miss settles the answer there and then, though the writing goes on. */
export function isSettled(turn: Turn): boolean {
  return isOver(turn) || !isCorrect(turn);
}

export function kanjiInside({ exercise, written }: Turn): WrittenKanji[] {
  if (exercise.item.kind === 'char') return [];
  return written
    .filter(({ character }) => character.type === 'kanji')
    .map(kanji => ({ itemId: kanji.character.id, correct: isWellWritten(kanji) }));
}

export function toNextCharacter(turn: Turn): Turn {
  if (isOver(turn) || !isFinished(turn.writing)) return turn;
  const blank = turn.exercise.blanks[turn.written.length];
  return { ...turn, blank, writing: startWriting(modelFor(blank.character), turn.writing.guide) };
}

function lookAlikeIn({ blank }: Turn, writing: Writing): Character | null {
  const better = findLookAlike(writing, blank.lookAlikes.map(modelFor));
  return blank.lookAlikes.find(({ literal }) => literal === better?.literal) ?? null;
}

export function withStroke(turn: Turn, stroke: Stroke): Turn {
  if (isFinished(turn.writing)) return turn;
  const writing = drawStroke(turn.writing, stroke);
  if (!isFinished(writing)) return { ...turn, writing };

  const mistakenFor = isFromMemory(turn) ? lookAlikeIn(turn, writing) : null;
  const written = [...turn.written, { character: turn.blank.character, writing, mistakenFor }];
  const finished = { ...turn, writing, written };
  return mistakenFor ? finished : toNextCharacter(finished);
}

export function withStrokeShown(turn: Turn): Turn {
  return { ...turn, writing: revealStroke(turn.writing) };
}
