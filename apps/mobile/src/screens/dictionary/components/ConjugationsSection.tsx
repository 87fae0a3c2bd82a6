import { conjugationTable, type WordClass } from '@fudemichi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldedSection } from '../../../components/FoldedSection';
import { Text } from '../../../components/Text';

export function ConjugationsSection({
  word,
  wordClass,
}: {
  word: string;
  wordClass: WordClass;
}): ReactNode {
  const rows = conjugationTable(word, wordClass).map(({ label, plain, polite }) => (
    <View key={label} className="min-h-row justify-center border-b border-hairline py-2">
      <Text type="small" tone="soft-ink">
        {label}
      </Text>
      <View className="flex-row flex-wrap">
        <Text japanese type="prose" className="min-w-[50%] pr-3">
          {plain}
        </Text>
        <Text japanese type="prose">
          {polite}
        </Text>
      </View>
    </View>
  ));
  return <FoldedSection title="Conjugations, plain and polite" rows={rows} shownAtFirst={3} />;
}
