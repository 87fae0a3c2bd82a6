import { readText } from './textFile';

/** The drop positions of a reading. The file names an entry by one of its forms. */
export type PitchOf = (forms: string[], reading: string) => number[];

const ACCENT = /^([^\t\n]+\t[^\t\n]+)\t([\d,]+)/gm;

export async function readPitch(file: string): Promise<PitchOf> {
  const drops = new Map<string, string>();
  for (const [, pair, places] of (await readText(file)).matchAll(ACCENT)) drops.set(pair, places);
  return (forms, reading) => {
    const found = forms.map(form => drops.get(`${form}\t${reading}`)).find(Boolean);
    return found?.split(',').map(Number) ?? [];
  };
}
