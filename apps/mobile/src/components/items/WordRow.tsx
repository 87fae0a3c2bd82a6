import type { Word } from '@fudemichi/dictionary';
import { memo, type ReactNode } from 'react';
import { Tag } from '../Tag';
import { ItemRow } from './ItemRow';

interface Props {
  word: Word;
  /** The name of the form that was searched for, such as "polite past". */
  conjugation?: string | null;
}

export const WordRow = memo(
  ({ word, conjugation }: Props): ReactNode => {
    if (conjugation) {
      return (
        <ItemRow
          item={word}
          detail={`Form: ${conjugation}`}
          aside={<Tag label="conjugated form" tone="accent" />}
        />
      );
    }
    return <ItemRow item={word} aside={word.common && <Tag label="Common" />} />;
  },
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);
