import type { WordExample } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { Furigana } from '../../../components/Furigana';
import { ItemRow } from '../../../components/items/ItemRow';
import { Text } from '../../../components/Text';

/** An example phrase, with the word that it is an example of in bold. */
export function ExampleRow({ phrase, start, end }: WordExample): ReactNode {
  const renderRun = (run: string, offset: number): ReactNode => {
    const before = [...phrase.text].slice(0, offset).join('').length;
    const [from, to] = [Math.max(0, start - before), Math.max(0, end - before)];
    return (
      <Text type="japanese">
        {run.slice(0, from)}
        <Text type="title">{run.slice(from, to)}</Text>
        {run.slice(to)}
      </Text>
    );
  };
  return (
    <ItemRow item={phrase}>
      <Furigana parts={phrase.furigana} renderRun={renderRun} />
    </ItemRow>
  );
}
