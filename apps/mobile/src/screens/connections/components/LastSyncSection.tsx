import type { Connection } from '@fudemichi/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EyeIcon } from '../../../components/icons';
import { Row, type RowProps } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { lastSyncInWords } from '../../../lib/connectionWording';
import { inFigures } from '../../../lib/wording';

function CountRow({ count, ...row }: RowProps & { count: number }): ReactNode {
  const figure = inFigures(count);
  return (
    <Row
      accessible
      aria-label={`${row.title}: ${figure}`}
      trailing={<Text type="title">{figure}</Text>}
      {...row}
    />
  );
}

export function LastSyncSection({ connection }: { connection: Connection }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { last_sync, item_count, skipped_count } = connection;
  if (!last_sync && item_count === 0) return null;
  return (
    <Section title={last_sync ? lastSyncInWords(connection, now) : 'So far'}>
      <CountRow title="Words and kanji" count={item_count} />
      <CountRow title="Skipped" detail="Not in the dictionary" count={skipped_count} />
      <Row
        icon={EyeIcon}
        title="See them in Exposed"
        onPress={() => navigation.navigate('Tabs', { screen: 'Exposed' }, { pop: true })}
      />
    </Section>
  );
}
