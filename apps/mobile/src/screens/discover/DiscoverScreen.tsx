import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { TabPage } from '../../components/TabPage';
import { useColumn } from '../../hooks/useColumn';
import { ComponentFinder } from './components/ComponentFinder';
import { RadicalGrid } from './components/RadicalGrid';
import { SimilarGroups } from './components/SimilarGroups';

const WAYS = [
  { value: 'radicals', label: 'Radicals' },
  { value: 'components', label: 'Components' },
  { value: 'similar', label: 'Similar' },
] as const;

export function DiscoverScreen(): ReactNode {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('radicals');
  const { margin } = useColumn();
  return (
    <TabPage title="Discover">
      <View className="pb-1" style={{ paddingHorizontal: margin }}>
        <Chips label="Browse by" options={WAYS} chosen={way} onChoose={setWay} />
      </View>
      {way === 'radicals' && <RadicalGrid />}
      {way === 'components' && <ComponentFinder />}
      {way === 'similar' && <SimilarGroups />}
    </TabPage>
  );
}
