import { TOOL_NAMES } from '@fudemichi/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CircleAlertIcon, LinkIcon } from '../../../components/icons';
import { GlyphSizedPictogram } from '../../../components/Pictogram';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useHasServer } from '../../../hooks/useAccount';
import { useConnections } from '../../../hooks/useConnections';

/** A prompt for each tool that has stopped bringing items. */
export function FailedToolRows(): ReactNode {
  const navigation = useNavigation();
  const failed = useConnections()?.filter(({ state }) => state === 'error');
  return failed?.map(({ tool, needs_reconnect }) => (
    <Row
      key={tool}
      icon={CircleAlertIcon}
      tone="wrong"
      title={needs_reconnect ? `Reconnect ${TOOL_NAMES[tool]}` : `${TOOL_NAMES[tool]} did not sync`}
      detail={needs_reconnect ? 'It did not accept your token' : undefined}
      onPress={() => navigation.navigate('Connection', { tool })}
    />
  ));
}

export function ConnectionsSection(): ReactNode {
  const navigation = useNavigation();
  const connected = useConnections()?.filter(({ state }) => state !== 'disconnected') ?? [];
  const names = connected.map(({ tool }) => TOOL_NAMES[tool]).join(', ');
  if (!useHasServer()) return null;
  return (
    <Section title="Study tools">
      <Row
        leading={<GlyphSizedPictogram icon={LinkIcon} />}
        title="Connections"
        detail={names || 'WaniKani, Anki, jpdb and more'}
        onPress={() => navigation.navigate('Connections')}
      />
    </Section>
  );
}
