import type { RatedExposure } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Section } from '../../../components/Section';
import { useConnection } from '../../../hooks/useConnections';
import { useExposedItems } from '../../../hooks/useExposures';
import { useNow } from '../../../hooks/useNow';
import { lastSyncInWords } from '../../../lib/connectionWording';
import { sourceName } from '../../../lib/exposureWording';
import type { Routes } from '../../../navigation/routes';
import { RemovableExposure } from './RemovableExposure';

/** A tool can bring thousands, and the next source has to stay within reach. */
const ITEMS_SHOWN = 6;

export function SourceSection({
  exposures,
  ...source
}: Routes['ExposureSource'] & { exposures: RatedExposure[] }): ReactNode {
  const navigation = useNavigation();
  const shown = useExposedItems(exposures, ITEMS_SHOWN);
  const connection = useConnection(source.tool);
  const now = useNow();
  const name = sourceName(source.tool);
  const seeAll = { label: 'See all', onPress: () => navigation.navigate('ExposureSource', source) };
  if (shown.length === 0) return null;
  return (
    <Section
      title={connection?.last_sync ? `${name} · ${lastSyncInWords(connection, now)}` : name}
      action={exposures.length > ITEMS_SHOWN ? seeAll : undefined}
    >
      {shown.map(exposed => (
        <RemovableExposure key={exposed.item.id} exposed={exposed} />
      ))}
    </Section>
  );
}
