import type { WordSense } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldedSection } from '../../../components/FoldedSection';
import { Text } from '../../../components/Text';

export function MeaningsSection({ senses }: { senses: WordSense[] }): ReactNode {
  const kinds = senses.map(sense => sense.partsOfSpeech.join(' · '));
  const rows = senses.map(({ glosses, notes }, index) => (
    <View key={index} className="pb-2">
      {kinds[index] !== kinds[index - 1] && (
        <Text type="small" tone="soft-ink" className="pb-1">
          {kinds[index]}
        </Text>
      )}
      <View className="flex-row items-baseline gap-2">
        <Text tone="soft-ink" className="min-w-3">
          {index + 1}
        </Text>
        <View className="flex-1">
          <Text type="prose">{glosses.join('; ')}</Text>
          {notes.length > 0 && <Text tone="soft-ink">{notes.join(' · ')}</Text>}
        </View>
      </View>
    </View>
  ));
  return <FoldedSection title="Meanings" rows={rows} shownAtFirst={5} />;
}
