/**
 * Furigana and word links are stored beside a text, without repeating it: each stretch is its length
 * and its label. The furigana of 食べる is "1た,2".
 */
import { joinPlainParts, type FuriganaPart } from '@fudemichi/japanese';

/** Where a word stands in a phrase. */
export interface WordSpan {
  start: number;
  end: number;
  wordNumber: number;
}

export function packFurigana(parts: readonly FuriganaPart[]): string {
  return parts.map(({ text, reading = '' }) => text.length + reading).join();
}

export function unpackFurigana(text: string, packed: string): FuriganaPart[] {
  if (!packed) return [];
  let end = 0;
  return packed.split(',').map(stretch => {
    const length = parseInt(stretch, 10);
    const reading = stretch.slice(String(length).length);
    const start = end;
    end += length;
    return reading ? { text: text.slice(start, end), reading } : { text: text.slice(start, end) };
  });
}

/** The spans must be in order. A stretch between two words has a length and no label. */
export function packWordSpans(spans: readonly WordSpan[]): string {
  return spans
    .map(({ start, end, wordNumber }, index) => {
      const gap = start - (spans[index - 1]?.end ?? 0);
      return `${gap > 0 ? `${gap},` : ''}${end - start}:${wordNumber}`;
    })
    .join();
}

export function unpackWordSpans(packed: string): WordSpan[] {
  let end = 0;
  return packed.split(',').flatMap(stretch => {
    const [length, wordNumber] = stretch.split(':').map(Number);
    const start = end;
    end += length;
    return wordNumber ? [{ start, end, wordNumber }] : [];
  });
}

/** The furigana of one stretch of a text. */
export function furiganaWithin(
  { start, end }: Pick<WordSpan, 'start' | 'end'>,
  parts: FuriganaPart[],
): FuriganaPart[] {
  let offset = 0;
  return joinPlainParts(
    parts.map(part => {
      const text = part.text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
      offset += part.text.length;
      // A reading such as きょう for 今日 cannot be shared out between its kanji.
      return text === part.text ? part : { text };
    }),
  );
}
