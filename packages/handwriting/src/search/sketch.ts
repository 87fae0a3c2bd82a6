import { clamp, resample, type Stroke } from '../geometry';
import { inkMapOf } from './inkMap';
import { standardise } from './standardise';

const POINTS_KEPT = 7;
const SHADING_CELLS = 4;
const FIRST_LETTER = '0'.charCodeAt(0);

/** A value of 1 is this many letters on from a value of 0. */
export const LEVELS = 64;
export const LETTERS_A_STROKE = 2 * POINTS_KEPT;

/** What search by drawing knows of a character. Each number is one letter, so nothing is parsed. */
export interface Sketch {
  literal: string;
  /** x and y of a few points of each stroke, with the character centred and at a standard size. */
  points: string;
  /** A coarse ink map. */
  shading: string;
}

function asLetters(values: readonly number[]): string {
  return String.fromCharCode(
    ...values.map(value => FIRST_LETTER + Math.round(clamp(value, 0, 1) * LEVELS)),
  );
}

export function sketchOf(character: { literal: string; strokes: readonly Stroke[] }): Sketch {
  const strokes = standardise(character.strokes.map(stroke => resample(stroke, POINTS_KEPT)));
  return {
    literal: character.literal,
    points: strokes.map(stroke => asLetters(stroke.flat())).join(''),
    shading: asLetters([...inkMapOf(strokes, SHADING_CELLS)]),
  };
}
