import { modelOf, sketchOf } from '@fudemichi/handwriting';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';

const SCHEMA = `
  CREATE TABLE sketches (
    number INTEGER PRIMARY KEY,
    literal TEXT NOT NULL,
    points TEXT NOT NULL,
    shading TEXT NOT NULL
  );
`;

/** Sketches every character now, so that search by drawing parses no SVG on the phone. */
export function writeSketches(connection: Connection): void {
  connection.exec(SCHEMA);
  const sketches = connection
    .selectObjects(`SELECT literal, strokes FROM characters WHERE strokes != '[]' ORDER BY number`)
    .map(({ literal, strokes }) => sketchOf(modelOf(String(literal), JSON.parse(String(strokes)))));
  insertRows(connection, 'sketches', sketches);
}
