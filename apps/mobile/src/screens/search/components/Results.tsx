import { MAX_QUERY_LENGTH } from '@fudemichi/dictionary';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SearchIcon } from '../../../components/icons';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { LongList } from '../../../components/Scroll';
import { useSearch } from '../../../hooks/dictionaryReads';
import { resultLines, type ResultLine } from '../../../lib/resultLines';
import { ResultRow } from './ResultRow';

const TOO_LONG = {
  title: 'That is too long to search',
  message: `Search takes up to ${MAX_QUERY_LENGTH.toLocaleString('en')} characters. Paste a part at a time.`,
};
const NOTHING_FOUND = {
  title: 'Nothing found',
  message: 'Try a shorter word or another spelling, or draw the kanji.',
};

export function Results({ query }: { query: string }): ReactNode {
  const results = useSearch(query);
  const lines = useMemo(() => (results.data ? resultLines(results.data) : []), [results.data]);

  const list = useRef<FlashListRef<ResultLine>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <LongList
      ref={list}
      data={lines}
      onScrollBeginDrag={Keyboard.dismiss}
      getItemType={line => line.kind}
      renderItem={({ item: line }) => <ResultRow line={line} query={query} />}
      ListEmptyComponent={
        <Loaded query={results}>
          {({ tooLong }) => <Notice icon={SearchIcon} {...(tooLong ? TOO_LONG : NOTHING_FOUND)} />}
        </Loaded>
      }
    />
  );
}
