import { drawStroke, startWriting, type Guide, type Stroke, type Writing } from '../src';
import { modelFor } from './models';

export const strokesOf = (literal: string): readonly Stroke[] => modelFor(literal).strokes;

export function write(literal: string, ink: readonly Stroke[], guide: Guide = 'none'): Writing {
  return ink.reduce(drawStroke, startWriting(modelFor(literal), guide));
}

/** A character written as its model, up to but without stroke `index`. */
export function writtenUpTo(literal: string, index: number, guide: Guide = 'none'): Writing {
  return write(literal, strokesOf(literal).slice(0, index), guide);
}

export function verdictOn(writing: Writing, stroke: Stroke): string | undefined {
  const after = drawStroke(writing, stroke);
  return after.ink.length > writing.ink.length ? 'accepted' : after.refusal?.reason;
}

/** The stroke through these points, given as x, y, x, y… */
export function line(...numbers: number[]): Stroke {
  return numbers.flatMap((x, i) => (i % 2 === 0 ? [[x, numbers[i + 1]] as const] : []));
}
