import type { FuriganaPart } from '@fudemichi/japanese';

/** Up to four characters, and then whatever may not begin a line. */
const SHORT_RUN = /.{1,4}[、。！？」』）ーっゃゅょッャュョ]*/gsu;

/** A line can break only between parts, so long runs of kana are cut into short ones. */
export function wrappableParts(
  parts: readonly FuriganaPart[],
): (FuriganaPart & { offset: number })[] {
  const short = parts.flatMap(part =>
    part.reading ? [part] : (part.text.match(SHORT_RUN) ?? []).map(text => ({ text })),
  );
  let length = 0;
  return short.map(part => {
    const offset = length;
    length += [...part.text].length;
    return { ...part, offset };
  });
}
