import type { ReactNode } from 'react';
import { UnitRow } from '../../components/items/UnitRow';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { LongList } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { usePaths } from '../../hooks/dictionaryReads';
import { groupedBy } from '../../lib/lists';
import type { ScreenProps } from '../../navigation/routes';
import { PathProgress } from './components/PathProgress';

export function PathScreen({ route }: ScreenProps<'Path'>): ReactNode {
  const paths = usePaths();
  const path = paths.data?.find(({ id }) => id === route.params.pathId);
  return (
    <Page title={path?.title ?? 'Path'}>
      <Loaded query={paths}>
        {() =>
          path && (
            <LongList
              data={groupedBy(path.units, unit => unit.section).flat(2)}
              ListHeaderComponent={<PathProgress path={path} />}
              getItemType={line => typeof line}
              renderItem={({ item: line }) =>
                typeof line === 'string' ? <Section title={line} /> : <UnitRow unit={line} />
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
