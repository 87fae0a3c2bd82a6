import type { ReactNode } from 'react';
import { CloudOffIcon, RefreshCwIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useSync } from '../../../hooks/useSync';
import { ago } from '../../../lib/wording';

export function SyncRow(): ReactNode {
  const { running, failure, lastSync, syncNow } = useSync();
  const online = useOnline();
  const now = useNow();
  const synced = lastSync ? `Last synced ${ago(lastSync, now)}` : 'Not synced yet';
  const trouble = online ? failure : 'Offline, showing last sync';
  useAnnouncement(failure);
  return (
    <Row
      icon={online ? RefreshCwIcon : CloudOffIcon}
      title="Sync now"
      detail={running ? 'Syncing…' : synced}
      aria-busy={running}
      trailing={null}
      onPress={syncNow}
    >
      {trouble && <Text tone={online ? 'wrong' : 'soft-ink'}>{trouble}</Text>}
    </Row>
  );
}
