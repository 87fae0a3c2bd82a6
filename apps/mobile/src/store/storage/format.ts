import { z } from 'zod';
import type { Cabinet } from './cabinet';

const FORMAT_KEY = 'format';
const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

/** Stamps new storage with its format, and refuses to touch what a later release wrote. */
export function checkFormat(cabinet: Cabinet): void {
  const version = cabinet.read(FORMAT_KEY, z.int().parse);
  if (version === undefined) cabinet.write(FORMAT_KEY, FORMAT_VERSION);
  else if (version > FORMAT_VERSION) throw new NewerFormatError(`Stored in format ${version}`);
}
