import { kanaChart, type KanaScript } from '@fudemichi/japanese';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { LongList } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { KanaTiles } from './components/KanaTiles';

const SCRIPTS = [
  { value: 'hiragana', label: 'Hiragana' },
  { value: 'katakana', label: 'Katakana' },
] as const;

export function KanaChartScreen(): ReactNode {
  const [script, setScript] = useState<KanaScript>('hiragana');
  const { basic, voiced, combinations, small } = kanaChart(script);
  return (
    <Page title="Kana chart">
      <LongList
        data={[
          'Basic',
          ...basic,
          'Voiced',
          ...voiced,
          'Combinations',
          ...combinations,
          'Small kana',
          ...small,
        ]}
        ListHeaderComponent={
          <View className="pt-4">
            <Chips label="Script" options={SCRIPTS} chosen={script} onChoose={setScript} />
          </View>
        }
        getItemType={line => typeof line}
        renderItem={({ item: line }) =>
          typeof line === 'string' ? <Section title={line} /> : <KanaTiles row={line} />
        }
      />
    </Page>
  );
}
