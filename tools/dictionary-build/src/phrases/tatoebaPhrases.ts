import {
  hasKanji,
  joinPlainParts,
  type AlignFurigana,
  type FuriganaPart,
} from '@fudemichi/japanese';
import type { Sentence } from '../sources/tatoeba';
import { isCrude, type Headword } from '../words/headwords';
import type { Link, LinkedPhrase } from './linkedPhrase';
import { wordMatcher } from './tatoebaWords';
import { loadTokenizer } from './tokenizer';

const CRUDE_ENGLISH =
  /\b(fuck|shit|bitch|asshole|bastard|cunt|whore|slut|porn|masturbat|rap(e|ed|ist)\b|sex\b|penis|vagina|boobs|tits)/i;

/** A sentence with a kanji that cannot be read is left out, since every phrase has furigana. */
export async function linkTatoeba(
  sentences: readonly Sentence[],
  words: readonly Headword[],
  align: AlignFurigana,
): Promise<LinkedPhrase[]> {
  const matchWord = wordMatcher(words, align);
  const tokenize = await loadTokenizer(align);

  return sentences.flatMap(sentence => {
    const { text, translation } = sentence;
    const links: Link[] = [];
    const parts: FuriganaPart[] = [];
    let end = 0;
    for (const indexed of sentence.words) {
      const start = text.indexOf(indexed.surface, end);
      const match = matchWord(indexed);
      if (start < 0 || !match) continue;
      parts.push({ text: text.slice(end, start) }, ...match.furigana);
      end = start + indexed.surface.length;
      links.push({ start, end, word: match.word, checked: indexed.checked });
    }
    parts.push({ text: text.slice(end) });

    const furigana = joinPlainParts(
      joinPlainParts(parts).flatMap(part => (isUnread(part) ? tokenize(part.text) : part)),
    );
    if (furigana.some(isUnread)) return [];
    const quality = qualityOf(translation, links);
    return { id: `p_t${sentence.id}`, text, translation, furigana, links, quality };
  });
}

function isUnread({ text, reading }: FuriganaPart): boolean {
  return !reading && hasKanji(text);
}

function qualityOf(translation: string, links: Link[]): LinkedPhrase['quality'] {
  if (CRUDE_ENGLISH.test(translation) || links.some(link => isCrude(link.word))) return 'crude';
  return links.some(link => link.checked) ? 'checked' : 'unchecked';
}
