import type { Connection } from '@fudemichi/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EyeIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { lastSyncInWords } from '../../../lib/connectionWording';

function Figure({ count }: { count: number }): ReactNode {
  return <Text type="title">{count.toLocaleString('en')}</Text>;
}

export function LastSyncSection({ connection }: { connection: Connection }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { last_sync, item_count, skipped_count } = connection;
  if (!last_sync && item_count === 0) return null;
  return (
    <Section title={last_sync ? lastSyncInWords(connection, now) : 'So far'}>
      <Row accessible title="Words and kanji" aside={<Figure count={item_count} />} />
      <Row
        accessible
        title="Skipped"
        detail="Not in the dictionary"
        aside={<Figure count={skipped_count} />}
      />
      <Row
        icon={EyeIcon}
        title="See them in Exposed"
        onPress={() => navigation.navigate('Tabs', { screen: 'Exposed' }, { pop: true })}
      />
    </Section>
  );
}
