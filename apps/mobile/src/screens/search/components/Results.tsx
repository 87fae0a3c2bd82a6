import { MAX_QUERY_LENGTH } from '@fudemichi/dictionary';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchIcon } from '../../../components/icons';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { LongList } from '../../../components/Scroll';
import { useSearch } from '../../../hooks/dictionaryReads';
import { useHasLasted } from '../../../hooks/useHasLasted';
import type { Answer, ResultLine } from '../../../lib/resultLines';
import { inFigures } from '../../../lib/wording';
import { motion, sizes } from '../../../theme/tokens';
import { ResultRow } from './ResultRow';

const TOO_LONG = {
  title: 'That is too long to search',
  message: `Search takes up to ${inFigures(MAX_QUERY_LENGTH)} characters. Paste a part at a time.`,
};
const NOTHING_FOUND = {
  title: 'Nothing found',
  message: 'Try a shorter word or another spelling, or draw the kanji.',
};

const kindOf = (line: ResultLine): string => line.kind;
const renderLine = ({ item }: { item: ResultLine }): ReactElement => <ResultRow line={item} />;

const ResultList = memo(({ answer }: { answer: Answer }): ReactNode => {
  const list = useRef<FlashListRef<ResultLine>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [answer]);

  return (
    <LongList
      ref={list}
      data={answer.lines}
      // Rows out of view would be drawn again at each keystroke.
      drawDistance={sizes.row}
      getItemType={kindOf}
      renderItem={renderLine}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={
        <Notice icon={SearchIcon} {...(answer.tooLong ? TOO_LONG : NOTHING_FOUND)} />
      }
    />
  );
});

/**
 * While an answer is read, the rows of the last one stay mounted to be used again. They cannot be
 * tapped or heard, and are hidden if the wait is long enough to notice.
 */
export function Results({ query }: { query: string }): ReactNode {
  const search = useSearch(query);
  const waiting = search.isPlaceholderData;
  return (
    <View aria-hidden={waiting} className="flex-1">
      <Loaded query={search}>{answer => <ResultList answer={answer} />}</Loaded>
      {waiting && <Cover />}
    </View>
  );
}

function Cover(): ReactNode {
  const noticeable = useHasLasted(motion.glimpseMs);
  return <View className={`absolute inset-0 bg-page ${noticeable ? '' : 'opacity-0'}`} />;
}
