import { clamp, resample, type Stroke } from '../geometry';
import type { Model } from '../model';
import { standardise } from '../standardise';

export const SKETCH_POINTS = 5;
const LEVELS = 64;
const FIRST_LETTER = 48;

/** What search by drawing knows of a character. Each number is one letter, so nothing is parsed. */
export interface Sketch {
  literal: string;
  points: string;
  shading: string;
}

function asLetters(values: readonly number[]): string {
  return String.fromCharCode(
    ...values.map(value => FIRST_LETTER + Math.round(clamp(value, 0, 1) * LEVELS)),
  );
}

export function sketchOf({ literal, strokes }: Pick<Model, 'literal' | 'strokes'>): Sketch {
  const few: Stroke[] = standardise(strokes.map(stroke => resample(stroke, SKETCH_POINTS)));
  return { literal, points: asLetters(few.flat(2)), shading: '' };
}
