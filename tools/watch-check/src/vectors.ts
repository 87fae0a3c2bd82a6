/** A simulated learner writes kanji, and the phone's judge says what must follow each move. */
import {
  drawStroke,
  HINTS,
  isFinished,
  packStrokes,
  placementOf,
  revealStroke,
  startWriting,
  type Stroke,
  type Writing,
} from '@fudemichi/handwriting';
import { place } from '../../../packages/handwriting/src/judge/placement';
import { modelOfLines } from '../../../packages/handwriting/src/model';
import { STEPS_A_SIDE } from '../../../packages/handwriting/src/packStrokes';
import { line } from '../../../packages/handwriting/test/canvas';
import * as hand from '../../../packages/handwriting/test/hand';
import { commonMistakes, furtherMistakes } from '../../../packages/handwriting/test/mistakes';
import { LITERALS, modelFor } from '../../../packages/handwriting/test/models';

const CHANCE_OF_SHOW_ME = 0.1;

/** A line for a port's runner to read, and the line that it must print in answer. */
export interface Vector {
  literal: string;
  command: string;
  state: string;
}

function expectedStroke(writing: Writing): Stroke {
  return place(writing.model.strokes[writing.ink.length], placementOf(writing));
}

/** Strokes accepted | strokes missed | hint | the revealed stroke, in millionths. */
function stateOf(writing: Writing): string {
  const { ink, missedStrokes, refusal, revealed } = writing;
  const shown = revealed ? expectedStroke(writing).flat() : [];
  const hint = refusal ? HINTS[refusal.reason] : '';
  return [ink.length, missedStrokes, hint, shown.map(value => Math.round(value * 1e6))].join('|');
}

/** Spoilt by any amount, so that tries fall on both sides of every limit. */
function carelessly(stroke: Stroke, random: hand.Random): Stroke {
  const upTo = (most: number): number => random(-most, most) * random(0, 1);
  const turned = hand.turned(stroke, upTo(100));
  const resized = hand.scaled(turned, 2 ** upTo(2.5), hand.middleOf(stroke));
  return hand.shifted(resized, upTo(0.3), upTo(0.3));
}

function vectorsFor(literal: string): Vector[] {
  const random = hand.seeded(literal);
  const packed = packStrokes(modelFor(literal));
  const lines = packed.map(numbers => line(...numbers.map(value => value / STEPS_A_SIDE)));
  const intended = hand.smallAndOffCentre(lines, random);

  const vectors: Vector[] = [];
  const record = (command: string, after: Writing): Writing => {
    vectors.push({ literal, command, state: stateOf(after) });
    return after;
  };
  const nextTry = (writing: Writing): Stroke => {
    const i = writing.ink.length;
    const right = writing.revealed ? expectedStroke(writing) : intended[i];
    const mistakes = [commonMistakes, furtherMistakes].flatMap(kinds =>
      Object.values(kinds(intended, i, random)),
    );
    const anyOf = (strokes: Stroke[]): Stroke => strokes[Math.floor(random(0, strokes.length))];
    return anyOf([hand.byShakyFinger(right, random), carelessly(right, random), anyOf(mistakes)]);
  };

  const blank = startWriting(modelOfLines(literal, lines), 'none');
  let writing = record(`start ${packed.join(' ')}`, blank);
  while (!isFinished(writing)) {
    if (random(0, 1) < CHANCE_OF_SHOW_ME) writing = record('reveal', revealStroke(writing));
    const stroke = nextTry(writing);
    writing = record(`draw ${stroke.join(' ')}`, drawStroke(writing, stroke));
  }
  record('reveal', revealStroke(writing));
  return vectors;
}

export function generateVectors({ oneKanjiIn }: { oneKanjiIn: number }): Vector[] {
  return LITERALS.filter(literal => /\p{Script=Han}/u.test(literal))
    .filter((_, i) => i % oneKanjiIn === 0)
    .flatMap(vectorsFor);
}
