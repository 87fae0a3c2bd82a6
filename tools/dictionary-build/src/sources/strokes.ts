import { STROKES_FILE } from '../dataFiles';
import { readText } from './textFile';

/** One of KanjiVG's groups of strokes, such as the 彳 of 待. */
export interface Part {
  /** Missing when the strokes belong together but make no character. */
  element?: string;
  /** The full form of a shortened element: 人 for 亻. */
  original?: string;
  position?: string;
  /** Indices into the character's strokes. */
  strokes: number[];
  parts: Part[];
}

export interface Drawing {
  literal: string;
  /** SVG paths in a box of 109 × 109. */
  strokes: string[];
  /** Each stroke's shape as a CJK stroke character, such as ㇒. Empty strings for kana. */
  strokeTypes: string[];
  numberPositions: [x: number, y: number][];
  parts: Part[];
}

export async function readStrokes(file = STROKES_FILE): Promise<Map<string, Drawing>> {
  const lines = (await readText(file)).trimEnd().split('\n');
  const drawings = lines.map((line): Drawing => JSON.parse(line));
  return new Map(drawings.map(drawing => [drawing.literal, drawing]));
}
