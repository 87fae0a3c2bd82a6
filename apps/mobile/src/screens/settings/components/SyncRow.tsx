import type { ReactNode } from 'react';
import { CircleAlertIcon, CloudOffIcon, RefreshCwIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useSync } from '../../../hooks/useSync';
import { ago } from '../../../lib/wording';
import { NoteBelowRow } from './NoteBelowRow';

export function SyncRow(): ReactNode {
  const { running, failure, lastSync, syncNow } = useSync();
  const online = useOnline();
  const now = useNow();
  const synced = lastSync ? `Last synced ${ago(lastSync, now)}` : 'Not synced yet';
  return (
    <>
      <Row
        icon={RefreshCwIcon}
        title="Sync now"
        detail={running ? 'Syncing…' : synced}
        busy={running}
        onPress={syncNow}
      />
      {!online && <NoteBelowRow icon={CloudOffIcon} message="Offline, showing last sync" />}
      {online && failure && (
        <NoteBelowRow
          icon={CircleAlertIcon}
          tone="wrong"
          message={`${failure} Your progress is safe on this device.`}
        />
      )}
    </>
  );
}
