import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useKanjiWithRadical, useRadicals } from '../../hooks/dictionaryReads';
import type { ScreenProps } from '../../navigation/routes';
import { KanjiGrid } from './components/KanjiGrid';

export function RadicalScreen({ route }: ScreenProps<'Radical'>): ReactNode {
  const radical = useRadicals().data?.find(({ id }) => id === route.params.id);
  return (
    <Page title={radical ? `Radical: ${radical.meaning}` : 'Radical'}>
      <Loaded query={useKanjiWithRadical(route.params.id)}>
        {kanji => <KanjiGrid kanji={kanji} />}
      </Loaded>
    </Page>
  );
}
