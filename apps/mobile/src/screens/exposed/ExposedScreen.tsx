import type { ExposureFilter } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Footer } from '../../components/Footer';
import { EyeIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Scroll } from '../../components/Scroll';
import { TabPage } from '../../components/TabPage';
import { useExposures } from '../../hooks/useExposures';
import { groupedBy } from '../../lib/lists';
import { LastSyncNote } from '../connections/components/Freshness';
import { SourceSection } from './components/SourceSection';
import { ConnectionsSection, FailedToolRows } from './components/ToolRows';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'recent', label: 'Recent' },
  { value: 'weak', label: 'Weak' },
  { value: 'due', label: 'Due' },
] as const;

const WHEN_EMPTY: Record<ExposureFilter, { title: string; message: string }> = {
  all: {
    title: 'Write what you meet elsewhere',
    message: 'Add a word or a sentence that you came across, or connect a study tool.',
  },
  recent: { title: 'Nothing recent', message: 'What you met in the last seven days appears here.' },
  weak: {
    title: 'Nothing is weak',
    message: 'What is fading, or was missed lately in a study tool, appears here.',
  },
  due: {
    title: 'Nothing is due',
    message: 'What a study tool will ask for within a day appears here.',
  },
};

export function ExposedScreen(): ReactNode {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ExposureFilter>('all');
  const exposures = useExposures({ filter });
  const sources = useMemo(() => groupedBy(exposures, ({ exposure }) => exposure.tool), [exposures]);
  const isEmpty = exposures.length === 0;

  return (
    <TabPage title="Exposed">
      <Scroll>
        <View className="gap-3">
          <Chips label="Show" options={FILTERS} chosen={filter} onChoose={setFilter} />
          <LastSyncNote />
        </View>
        <FailedToolRows />
        {isEmpty && <Notice icon={EyeIcon} {...WHEN_EMPTY[filter]} />}
        {sources.map(([tool, own]) => (
          <SourceSection key={tool} tool={tool} filter={filter} exposures={own} />
        ))}
        <ConnectionsSection />
      </Scroll>
      <Footer>
        <ButtonRow>
          <Button
            kind={isEmpty ? 'main' : 'plain'}
            label="Add exposure"
            onPress={() => navigation.navigate('AddExposure')}
          />
          {!isEmpty && (
            <Button
              label="Practice"
              onPress={() => navigation.navigate('SessionSetup', { exposed: { filter } })}
            />
          )}
        </ButtonRow>
      </Footer>
    </TabPage>
  );
}
