import type { ReactNode } from 'react';
import { PathList } from '../../components/items/PathList';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { usePaths } from '../../hooks/dictionaryReads';
import { useFinishOnboarding } from '../../hooks/useFinishOnboarding';

export function FirstKanjiPathScreen(): ReactNode {
  const finish = useFinishOnboarding();
  return (
    <Page title="Choose a path">
      <Scroll>
        <Loaded query={usePaths()}>
          {paths => (
            <PathList paths={paths.filter(path => path.kind === 'kanji')} onOpen={finish} />
          )}
        </Loaded>
      </Scroll>
    </Page>
  );
}
