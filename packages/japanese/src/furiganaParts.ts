/** A run of text, with the reading that stands above it when it has kanji. */
export interface FuriganaPart {
  text: string;
  reading?: string;
}
