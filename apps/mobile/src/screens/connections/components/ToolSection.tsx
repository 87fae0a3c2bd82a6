import { TOOL_NAMES, type Connection } from '@fudemichi/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChevronRightIcon } from '../../../components/icons';
import { Pictogram } from '../../../components/Pictogram';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { useNow } from '../../../hooks/useNow';
import { lastSyncInWords } from '../../../lib/connectionWording';
import { TOOL_GUIDES } from '../toolGuides';
import { StateTag } from './StateTag';

function ToolRow({ connection, now }: { connection: Connection; now: number }): ReactNode {
  const navigation = useNavigation();
  const { tool, state, needs_reconnect } = connection;
  const { icon, summary, caution } = TOOL_GUIDES[tool];
  const standing =
    state === 'disconnected'
      ? { detail: summary, aside: caution && <Tag label="Experimental" /> }
      : {
          detail: needs_reconnect ? 'Reconnect to sync' : lastSyncInWords(connection, now),
          aside: <StateTag connection={connection} />,
        };
  return (
    <Row
      icon={icon}
      title={TOOL_NAMES[tool]}
      {...standing}
      trailing={<Pictogram icon={ChevronRightIcon} tone="soft-ink" />}
      onPress={() => navigation.navigate('Connection', { tool })}
    />
  );
}

interface Props {
  title: string;
  connections: Connection[];
}

export function ToolSection({ title, connections }: Props): ReactNode {
  const now = useNow();
  if (connections.length === 0) return null;
  return (
    <Section title={title}>
      {connections.map(connection => (
        <ToolRow key={connection.tool} connection={connection} now={now} />
      ))}
    </Section>
  );
}
