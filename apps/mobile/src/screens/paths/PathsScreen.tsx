import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PathList } from '../../components/items/PathList';
import { Loaded } from '../../components/Loaded';
import { Scroll } from '../../components/Scroll';
import { TabPage } from '../../components/TabPage';
import { usePaths } from '../../hooks/dictionaryReads';
import { KanaChartRow } from './components/KanaChartRow';

export function PathsScreen(): ReactNode {
  const navigation = useNavigation();
  const open = (pathId: string): void => navigation.navigate('Path', { pathId });
  return (
    <TabPage title="Paths">
      <Loaded query={usePaths()}>
        {paths => (
          <Scroll>
            <PathList paths={paths.filter(path => path.kind === 'kana')} onOpen={open} />
            <KanaChartRow />
            <PathList paths={paths.filter(path => path.kind === 'kanji')} onOpen={open} />
          </Scroll>
        )}
      </Loaded>
    </TabPage>
  );
}
