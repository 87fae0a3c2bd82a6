import type { Sketch } from '@fudemichi/handwriting';
import type { Database } from './database';

/** All that search by drawing needs: kana first, then kanji, common first. */
export function drawingIndex(db: Database): Promise<Sketch[]> {
  return db.select<Sketch>('SELECT literal, points, shading FROM sketches ORDER BY number');
}
