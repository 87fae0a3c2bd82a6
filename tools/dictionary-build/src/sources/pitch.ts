import { readTable } from './table';

/** The drop positions of a reading. The file names an entry by one of its forms. */
export type PitchOf = (forms: string[], reading: string) => number[];

export async function readPitch(file: string): Promise<PitchOf> {
  const rows = await readTable(file, ['word', 'reading', 'drops']);
  const drops = new Map(rows.map(row => [`${row.word} ${row.reading}`, row.drops]));
  return (forms, reading) => {
    const found = forms.map(form => drops.get(`${form} ${reading}`)).find(Boolean);
    return found?.split(',').map(Number) ?? [];
  };
}
