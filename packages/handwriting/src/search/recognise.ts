import type { Stroke } from '../geometry';
import { beginningGap, shadingGap, strokeCountOf, strokesGap } from './gaps';
import { sketchOf, type Sketch } from './sketch';

const MOST_CANDIDATES = 12;
/** People join, split and forget strokes, so the count may be out by this many. */
const MISCOUNT = 2;
/** Only the characters whose shading is closest are compared stroke by stroke. */
const SHORTLIST = 40;
const SHADING_WEIGHT = 0.25;
/** Unfinished ink is matched with this many of the commonest, and counts for less than finished. */
const UNFINISHED = { among: 2500, weight: 1.5, price: 0.06 };
/** Dozens of kanji begin alike. Each costs this more than the last, or they would crowd out こ. */
const CROWDING_PRICE = 0.025;
/** What the rarest character costs more than the commonest. */
const RARITY_PRICE = 0.03;

interface Match {
  sketch: Sketch;
  gap: number;
}

function closest(matches: Match[], count: number): Match[] {
  return matches.sort((a, b) => a.gap - b.gap).slice(0, count);
}

function wholeMatches(index: readonly Sketch[], drawn: Sketch): Match[] {
  const count = strokeCountOf(drawn);
  const byShading: Match[] = [];
  index.forEach((sketch, rank) => {
    if (Math.abs(strokeCountOf(sketch) - count) > MISCOUNT) return;
    const rarity = (RARITY_PRICE * rank) / index.length;
    byShading.push({ sketch, gap: SHADING_WEIGHT * shadingGap(drawn, sketch) + rarity });
  });
  return closest(byShading, SHORTLIST).map(({ sketch, gap }) => ({
    sketch,
    gap: gap + strokesGap(drawn, sketch),
  }));
}

function unfinishedMatches(index: readonly Sketch[], drawn: Sketch): Match[] {
  const matches = index
    .slice(0, UNFINISHED.among)
    .filter(sketch => sketch.points.length > drawn.points.length)
    .map(sketch => ({
      sketch,
      gap: UNFINISHED.weight * beginningGap(drawn, sketch) + UNFINISHED.price,
    }));
  return closest(matches, MOST_CANDIDATES).map(({ sketch, gap }, place) => ({
    sketch,
    gap: gap + place * CROWDING_PRICE,
  }));
}

/** The characters that the ink is, or is the beginning of, likeliest first. */
export function recognise(index: readonly Sketch[], ink: readonly Stroke[]): string[] {
  const strokes = ink.filter(stroke => stroke.length > 0);
  if (strokes.length === 0) return [];
  const drawn = sketchOf({ literal: '', strokes });
  const matches = [...wholeMatches(index, drawn), ...unfinishedMatches(index, drawn)];
  // A character may match in both ways.
  const literals = closest(matches, 2 * MOST_CANDIDATES).map(({ sketch }) => sketch.literal);
  return [...new Set(literals)].slice(0, MOST_CANDIDATES);
}
