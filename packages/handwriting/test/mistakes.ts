/** Wrong things to draw when stroke `i` of `strokes` is expected, by kind. */
import { boundsOf, distance, lengthOf, type Point, type Stroke } from '../src/geometry';
import { firstPart, middleOf, reversed, shifted, turned, type Random } from './hand';

const LONG = 0.3;
const FAR = 0.3;

type Mistakes = Record<string, Stroke>;

function nudged(stroke: Stroke, most: number, random: Random): Stroke {
  return shifted(stroke, random(-most, most), random(-most, most));
}

function scribbleOver(stroke: Stroke, random: Random): Stroke {
  const { left, top, right, bottom } = boundsOf([stroke]);
  const within = (least: number, most: number): number => {
    // A straight stroke's box has no area.
    const margin = Math.max(0, 0.1 - (most - least)) / 2;
    return random(least - margin, most + margin);
  };
  return Array.from({ length: 8 }, (): Point => [within(left, right), within(top, bottom)]);
}

/** The kinds that other apps' judges were measured on. */
export function commonMistakes(strokes: readonly Stroke[], i: number, random: Random): Mistakes {
  const stroke = strokes[i];
  const middle = middleOf(stroke);
  const mistakes: Mistakes = {
    reversed: reversed(stroke),
    tap: [middle, ...nudged([middle], 0.005, random)],
    scribble: scribbleOver(stroke, random),
  };
  if (i + 1 < strokes.length) mistakes.next = strokes[i + 1];
  if (i + 1 < strokes.length) mistakes.joined = [...stroke, ...strokes[i + 1]];
  if (i + 2 < strokes.length) mistakes.later = strokes[Math.floor(random(i + 2, strokes.length))];
  if (i > 0) mistakes.previous = nudged(strokes[i - 1], 0.02, random);
  if (lengthOf(stroke) >= LONG) mistakes.partial = firstPart(stroke, 0.4);
  return mistakes;
}

export function furtherMistakes(strokes: readonly Stroke[], i: number, random: Random): Mistakes {
  const stroke = strokes[i];
  const mistakes: Mistakes = { turned: turned(stroke, random(0, 1) < 0.5 ? 90 : -90) };

  const heading = random(0, 2 * Math.PI);
  const misplaced = shifted(stroke, FAR * Math.cos(heading), FAR * Math.sin(heading));
  if (misplaced.flat().every(value => value >= 0 && value <= 1)) {
    mistakes[i === 0 ? 'misplaced first' : 'misplaced'] = misplaced;
  }

  const ends = [stroke[0], stroke[stroke.length - 1]] as const;
  if (lengthOf(stroke) >= Math.max(LONG, 1.3 * distance(...ends))) mistakes.straightened = ends;
  return mistakes;
}
