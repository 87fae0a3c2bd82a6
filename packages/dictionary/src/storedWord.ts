/**
 * The JSON that the build writes for a word. It is positional, and leaves out empty lists at the end,
 * because field names repeated for 200,000 words would double its size.
 */
export type StoredSpelling = [text: string, tags?: string[]];

export type StoredReading = [
  text: string,
  pitchDrops?: number[],
  tags?: string[],
  /** The word's spellings that are never read so. */
  notFor?: string[],
];

export type StoredSense = [
  glosses: string[],
  partsOfSpeech?: string[],
  tags?: string[],
  notes?: string[],
  /** The spellings and readings that it is limited to. */
  onlyFor?: string[],
];

/** JMdict lists misspellings so that a search finds them. They are never shown. */
export function isSearchOnly(tags: readonly string[] = []): boolean {
  return tags.includes('sK') || tags.includes('sk');
}
