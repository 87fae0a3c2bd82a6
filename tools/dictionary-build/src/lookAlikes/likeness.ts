import { distance, inkMapOf, modelOf, resample, type Stroke } from '@fudemichi/handwriting';
import type { Drawing, Part } from '../sources/strokes';

const MAP_CELLS = 12;
const POINTS_COMPARED = 4;
/** Two strokes this far apart have nothing in common. */
const UNRELATED_DISTANCE = 0.2;

/** What the eye takes in of a character. */
export interface Look {
  literal: string;
  inkMap: Float32Array;
  strokes: Stroke[];
  strokeTypes: string[];
  /** Each named part of two strokes or more, the whole character included. */
  parts: Part[];
}

function withInnerParts(part: Part): Part[] {
  return [part, ...part.parts.flatMap(withInnerParts)];
}

export function lookOf({ literal, strokes: paths, strokeTypes, parts }: Drawing): Look {
  const { strokes } = modelOf(literal, paths);
  const whole = { element: literal, strokes: [...paths.keys()], parts };
  return {
    literal,
    inkMap: inkMapOf(strokes, MAP_CELLS),
    strokes: strokes.map(stroke => resample(stroke, POINTS_COMPARED)),
    // ㇑a is a ㇑ that touches another stroke.
    strokeTypes: strokeTypes.map(type => type.charAt(0)),
    parts: withInnerParts(whole).filter(part => part.element && part.strokes.length > 1),
  };
}

/** The cosine of the two ink maps: 1 when they are the same. */
export function inkOverlap({ inkMap: a }: Look, { inkMap: b }: Look): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** The share of both characters' strokes that `countIn` finds in the other. */
function shareOfStrokes(a: Look, b: Look, countIn: (look: Look, other: Look) => number): number {
  return (countIn(a, b) + countIn(b, a)) / (a.strokes.length + b.strokes.length);
}

function strokesInSamePlace(look: Look, other: Look): number {
  const apart = (a: Stroke, b: Stroke): number =>
    a.reduce((sum, point, i) => sum + distance(point, b[i]), 0) / POINTS_COMPARED;
  return look.strokes
    .map(stroke => Math.min(...other.strokes.map(otherStroke => apart(stroke, otherStroke))))
    .reduce((count, nearest) => count + Math.max(0, 1 - nearest / UNRELATED_DISTANCE), 0);
}

function strokesInSameParts(look: Look, other: Look): number {
  const shared = look.parts.filter(part => other.parts.some(it => it.element === part.element));
  return new Set(shared.flatMap(part => part.strokes)).size;
}

/** How alike the two feel to write: 1 less the edit distance of their strokes' types, per stroke. */
function sameMovements({ strokeTypes: a }: Look, { strokeTypes: b }: Look): number {
  let above = Array.from({ length: b.length + 1 }, (_, edits) => edits);
  a.forEach((type, i) => {
    const row = [i + 1];
    b.forEach((otherType, j) => {
      row.push(Math.min(above[j + 1] + 1, row[j] + 1, above[j] + (type === otherType ? 0 : 1)));
    });
    above = row;
  });
  return 1 - above[b.length] / Math.max(a.length, b.length);
}

/** From 0 to 1. */
export function kanjiLikeness(a: Look, b: Look): number {
  return (
    0.45 * inkOverlap(a, b) +
    0.225 * shareOfStrokes(a, b, strokesInSamePlace) +
    0.225 * sameMovements(a, b) +
    0.1 * shareOfStrokes(a, b, strokesInSameParts)
  );
}

/** From 0 to 1. KanjiVG gives kana no stroke types or parts. */
export function kanaLikeness(a: Look, b: Look): number {
  return 0.8 * inkOverlap(a, b) + 0.2 * shareOfStrokes(a, b, strokesInSamePlace);
}
