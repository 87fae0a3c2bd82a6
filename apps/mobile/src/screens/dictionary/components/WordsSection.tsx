import type { Word } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { FoldedSection } from '../../../components/FoldedSection';
import { WordRow } from '../../../components/items/WordRow';

export function WordsSection({ title, words }: { title: string; words: Word[] }): ReactNode {
  return (
    <FoldedSection
      title={title}
      shownAtFirst={4}
      rows={words.map(word => (
        <WordRow key={word.id} word={word} />
      ))}
    />
  );
}
