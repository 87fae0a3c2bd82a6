import type { Item } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { meaningOf, readingsOf } from '../../lib/itemWording';
import { Glyph } from '../drawing/Glyph';
import { Furigana } from '../Furigana';
import { Row, type RowProps } from '../Row';
import { WrittenByAiTag } from '../Tag';
import { Text } from '../Text';

/** A character, word or phrase in a list. It opens the item's page unless told otherwise. */
export function ItemRow({ item, children, ...row }: RowProps & { item: Item }): ReactNode {
  const open = useOpenItem();
  if (item.kind === 'char') {
    return (
      <Row
        testID={item.id}
        leading={<Glyph shape={item} />}
        title={meaningOf(item)}
        detail={readingsOf(item)}
        onPress={() => open(item.id)}
        {...row}
      />
    );
  }
  return (
    <Row testID={item.id} onPress={() => open(item.id)} {...row}>
      {children ?? <Furigana parts={item.furigana} />}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text tone="soft-ink" numberOfLines={3} className="shrink">
          {meaningOf(item, 3)}
        </Text>
        {item.kind === 'phrase' && item.writtenByAi && <WrittenByAiTag />}
      </View>
    </Row>
  );
}
