import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { EyeIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { LongList } from '../../components/Scroll';
import { useExposedItems, useExposures } from '../../hooks/useExposures';
import { sourceName } from '../../lib/exposureWording';
import type { ScreenProps } from '../../navigation/routes';
import { RemovableExposure } from './components/RemovableExposure';

const ITEMS_AT_FIRST = 60;

export function ExposureSourceScreen({
  route,
  navigation,
}: ScreenProps<'ExposureSource'>): ReactNode {
  const { tool, filter } = route.params;
  const own = useExposures({ filter, tool });
  const [count, setCount] = useState(ITEMS_AT_FIRST);
  const shown = useExposedItems(own, count);
  return (
    <Page title={filter === 'all' ? sourceName(tool) : `${sourceName(tool)}: ${filter}`}>
      {own.length === 0 && (
        <Notice
          icon={EyeIcon}
          title="Nothing left here"
          message="Go back to see your other sources."
        />
      )}
      <LongList
        data={shown}
        keyExtractor={({ item }) => item.id}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: exposed }) => <RemovableExposure exposed={exposed} />}
        onEndReached={() => shown.length === count && setCount(2 * count)}
      />
      <Footer>
        <Button
          label="Practice"
          disabled={own.length === 0}
          onPress={() => navigation.navigate('SessionSetup', { exposed: { filter, tool } })}
        />
      </Footer>
    </Page>
  );
}
