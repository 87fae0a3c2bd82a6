import type { z } from 'zod';

/** A row of a shape that we do not know is null, so that it is counted and the rest are read. */
export function orUnfamiliar<Row>(row: z.ZodType<Row>): z.ZodType<Row | null> {
  return row.nullable().catch(null);
}
