/** Ways to say how unlike two sketches are. These loops run for thousands of characters. */
import { LETTERS_A_STROKE, LEVELS, type Sketch } from './sketch';
import { standardScale } from './standardise';

/** What a stroke costs when it is drawn backwards, out of turn, or has no partner at all. */
const PRICE = { backwards: 0.04, outOfTurn: 0.015, unpaired: 0.25 };

export function strokeCountOf({ points }: Sketch): number {
  return points.length / LETTERS_A_STROKE;
}

export function shadingGap({ shading: a }: Sketch, { shading: b }: Sketch): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    const gap = a.charCodeAt(i) - b.charCodeAt(i);
    sum += gap * gap;
  }
  return Math.sqrt(sum) / LEVELS;
}

function strokesOf({ points }: Sketch): number[][] {
  const strokes: number[][] = [];
  for (let i = 0; i < points.length; i++) {
    if (i % LETTERS_A_STROKE === 0) strokes.push([]);
    strokes[strokes.length - 1].push(points.charCodeAt(i));
  }
  return strokes;
}

function rootMeanSquare(sumOfSquares: number, letters: number): number {
  return Math.sqrt(sumOfSquares / (letters / 2)) / LEVELS;
}

function gapEitherWay(a: number[], b: number[]): number {
  let forwards = 0;
  let backwards = 0;
  for (let i = 0, back = b.length - 2; back >= 0; i += 2, back -= 2) {
    const dx = a[i] - b[i];
    const dy = a[i + 1] - b[i + 1];
    const backX = a[i] - b[back];
    const backY = a[i + 1] - b[back + 1];
    forwards += dx * dx + dy * dy;
    backwards += backX * backX + backY * backY;
  }
  return forwards <= backwards
    ? rootMeanSquare(forwards, a.length)
    : rootMeanSquare(backwards, a.length) + PRICE.backwards;
}

/** The mean gap between strokes, paired closest first, in whatever order they were drawn. */
export function strokesGap(drawn: Sketch, character: Sketch): number {
  const [ink, model] = [strokesOf(drawn), strokesOf(character)];
  const pairs: { a: number[]; b: number[]; gap: number }[] = [];
  ink.forEach((a, i) =>
    model.forEach((b, j) => {
      const gap = gapEitherWay(a, b) + (i === j ? 0 : PRICE.outOfTurn);
      if (gap < PRICE.unpaired) pairs.push({ a, b, gap });
    }),
  );

  const paired = new Set<number[]>();
  let saved = 0;
  for (const { a, b, gap } of pairs.sort((one, other) => one.gap - other.gap)) {
    if (paired.has(a) || paired.has(b)) continue;
    paired.add(a).add(b);
    saved += PRICE.unpaired - gap;
  }
  return PRICE.unpaired - saved / Math.max(ink.length, model.length);
}

/** Along one axis: the variance of each one's points, and how the two vary together. */
function variances(
  ink: string,
  model: string,
  axis: 0 | 1,
): { ofInk: number; ofModel: number; shared: number } {
  let sumA = 0;
  let sumB = 0;
  let sumAA = 0;
  let sumBB = 0;
  let sumAB = 0;
  for (let i = axis; i < ink.length; i += 2) {
    const a = ink.charCodeAt(i);
    const b = model.charCodeAt(i);
    sumA += a;
    sumB += b;
    sumAA += a * a;
    sumBB += b * b;
    sumAB += a * b;
  }
  const count = ink.length / 2;
  const unit = count * LEVELS * LEVELS;
  return {
    ofInk: (sumAA - (sumA * sumA) / count) / unit,
    ofModel: (sumBB - (sumB * sumB) / count) / unit,
    shared: (sumAB - (sumA * sumB) / count) / unit,
  };
}

/** The distance from the ink to as many of the character's first strokes, standardised alone. */
export function beginningGap(drawn: Sketch, character: Sketch): number {
  const x = variances(drawn.points, character.points, 0);
  const y = variances(drawn.points, character.points, 1);
  const scaleX = standardScale(x.ofModel, y.ofModel);
  const scaleY = standardScale(y.ofModel, x.ofModel);
  // The mean of (ink − scale · model)², multiplied out.
  const across = x.ofInk - 2 * scaleX * x.shared + scaleX * scaleX * x.ofModel;
  const down = y.ofInk - 2 * scaleY * y.shared + scaleY * scaleY * y.ofModel;
  return Math.sqrt(Math.abs(across + down));
}
