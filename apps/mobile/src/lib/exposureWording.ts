import { TOOL_NAMES } from '@fudemichi/protocol';
import {
  itemKindOf,
  SEEN_AT_UNKNOWN,
  type Encounter,
  type Exposure,
  type Tool,
} from '@fudemichi/study';
import { ago, counted } from './wording';

export function sourceName(tool: Tool | null): string {
  return tool ? TOOL_NAMES[tool] : 'Added by you';
}

export function whereAndWhen({ tool, seen_at }: Exposure, now: number): string {
  return seen_at === SEEN_AT_UNKNOWN
    ? sourceName(tool)
    : `${sourceName(tool)} · ${ago(seen_at, now)}`;
}

/** "2 words and 3 kanji". */
export function encountersInWords(encounters: readonly Encounter[]): string {
  const words = encounters.filter(({ itemId }) => itemKindOf(itemId) === 'word').length;
  const kanji = encounters.length - words;
  return [words > 0 && counted(words, 'word'), kanji > 0 && `${kanji} kanji`]
    .filter(Boolean)
    .join(' and ');
}
