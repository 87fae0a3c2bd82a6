import { useMemo, useState, type ReactNode } from 'react';
import { EyeIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { LongList } from '../../components/Scroll';
import { useExposedItems, useExposures } from '../../hooks/useExposures';
import { sourceName } from '../../lib/exposureWording';
import type { ScreenProps } from '../../navigation/routes';
import { RemovableExposure } from './components/RemovableExposure';

const ITEMS_AT_FIRST = 60;

export function ExposureSourceScreen({ route }: ScreenProps<'ExposureSource'>): ReactNode {
  const { tool, filter } = route.params;
  const exposures = useExposures(filter);
  const own = useMemo(
    () => exposures.filter(({ exposure }) => exposure.tool === tool),
    [exposures, tool],
  );
  const [count, setCount] = useState(ITEMS_AT_FIRST);
  return (
    <Page title={sourceName(tool)}>
      {own.length === 0 && (
        <Notice
          icon={EyeIcon}
          title="Nothing left here"
          message="Go back to see your other sources."
        />
      )}
      <LongList
        data={useExposedItems(own, count)}
        keyExtractor={({ item }) => item.id}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: exposed }) => <RemovableExposure exposed={exposed} />}
        onEndReached={() => setCount(2 * count)}
      />
    </Page>
  );
}
