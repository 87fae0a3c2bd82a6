import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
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
            <PathList paths={paths.filter(path => path.series === 'kana')} onOpen={open} />
            <KanaChartRow />
            <PathList paths={paths.filter(path => path.series === 'jlpt')} onOpen={open} />
            <BelowTheFold>
              <PathList paths={paths.filter(path => path.series === 'school')} onOpen={open} />
            </BelowTheFold>
          </Scroll>
        )}
      </Loaded>
    </TabPage>
  );
}
