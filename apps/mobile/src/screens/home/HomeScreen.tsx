import type { ReactNode } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Loaded } from '../../components/Loaded';
import { Scroll } from '../../components/Scroll';
import { TabPage } from '../../components/TabPage';
import { useFirstItems, usePaths } from '../../hooks/dictionaryReads';
import { useFadingIds } from '../../hooks/useProgress';
import { FadingSection } from './components/FadingSection';
import { Greeting } from './components/Greeting';
import { MetElsewhereSection } from './components/MetElsewhereSection';
import { PathSection } from './components/PathSection';
import { StartCard } from './components/StartCard';

/** However much is fading, Home never shows a pile. */
const MOST_FADING = 20;

export function HomeScreen(): ReactNode {
  const fading = useFirstItems(useFadingIds(), MOST_FADING);
  const { data: paths } = usePaths();
  return (
    <TabPage title="Fudemichi">
      <Loaded query={fading}>
        {items => (
          <Scroll>
            <Greeting fading={items} />
            <StartCard />
            {items.length > 0 && <FadingSection items={items} />}
            <BelowTheFold>
              <MetElsewhereSection listedAbove={items} />
              {paths && <PathSection paths={paths} />}
            </BelowTheFold>
          </Scroll>
        )}
      </Loaded>
    </TabPage>
  );
}
