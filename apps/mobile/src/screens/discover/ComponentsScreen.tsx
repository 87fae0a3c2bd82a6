import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useKanjiWithComponents } from '../../hooks/dictionaryReads';
import type { ScreenProps } from '../../navigation/routes';
import { KanjiGrid } from './components/KanjiGrid';

export function ComponentsScreen({ route }: ScreenProps<'Components'>): ReactNode {
  const { chosen } = route.params;
  return (
    <Page title={chosen.length === 1 ? 'With this component' : 'With these components'}>
      <Loaded query={useKanjiWithComponents(chosen)}>
        {({ kanji, total }) => <KanjiGrid kanji={kanji} total={total} />}
      </Loaded>
    </Page>
  );
}
