import type { Store } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { Cabinet } from './cabinet';

export type SliceSchemas<State> = { [Name in keyof State]?: z.ZodType<State[Name]> };

/** A slice that was never stored, or cannot be read, is left to start from its initial state. */
export function readSlices<State>(cabinet: Cabinet, schemas: SliceSchemas<State>): Partial<State> {
  const named = Object.entries(schemas) as [string, z.ZodType][];
  return Object.fromEntries(
    named.map(([name, schema]) => [name, cabinet.read(name, schema.parse)]),
  ) as Partial<State>;
}

export function keepSlices<State>(
  store: Store<State>,
  cabinet: Cabinet,
  schemas: SliceSchemas<State>,
): void {
  for (const name of Object.keys(schemas) as (keyof State & string)[]) {
    let kept = store.getState()[name];
    store.subscribe(() => {
      if (store.getState()[name] === kept) return;
      kept = store.getState()[name];
      cabinet.write(name, kept);
    });
  }
}
