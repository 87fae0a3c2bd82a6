import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { WrittenByAiTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFirstItems } from '../../../hooks/dictionaryReads';
import type { SessionSource } from '../../../hooks/useSessionSources';
import { textOf } from '../../../lib/itemWording';

const ITEMS_NAMED = 8;

interface Props {
  source: SessionSource;
  chosen: boolean;
  onPress(): void;
}

export function SourceRow({ source: { title, itemIds }, chosen, onPress }: Props): ReactNode {
  const { data: items = [] } = useFirstItems(itemIds.slice(0, ITEMS_NAMED), ITEMS_NAMED);
  return (
    <ChoiceRow title={title} chosen={chosen} onPress={onPress}>
      <Text japanese tone="soft-ink" numberOfLines={1} className="min-h-5">
        {items.map(textOf).join(' · ')}
        {itemIds.length > ITEMS_NAMED && ' …'}
      </Text>
      {items.some(item => item.kind === 'phrase' && item.writtenByAi) && (
        <View className="flex-row pt-1">
          <WrittenByAiTag />
        </View>
      )}
    </ChoiceRow>
  );
}
