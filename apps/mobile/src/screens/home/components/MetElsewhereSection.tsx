import type { Item } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExposureRow } from '../../../components/items/ExposureRow';
import { Section } from '../../../components/Section';
import { useExposedItems, useExposedKanji } from '../../../hooks/useExposures';
import { useNow } from '../../../hooks/useNow';
import { whereAndWhen } from '../../../lib/exposureWording';

const KANJI_SHOWN = 5;

export function MetElsewhereSection({ listedAbove }: { listedAbove: Item[] }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const exposed = useExposedItems(useExposedKanji(listedAbove), KANJI_SHOWN);
  if (exposed.length === 0) return null;
  return (
    <Section
      title="Met elsewhere"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('Tabs', { screen: 'Exposed' }),
      }}
    >
      {exposed.map(kanji => (
        <ExposureRow
          key={kanji.item.id}
          exposed={kanji}
          detail={whereAndWhen(kanji.exposure, now)}
        />
      ))}
    </Section>
  );
}
