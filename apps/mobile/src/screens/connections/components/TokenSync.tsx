import type { Connection } from '@fudemichi/protocol';
import type { ReactNode } from 'react';
import { reasonFor } from '../../../api/client';
import { Button } from '../../../components/Button';
import { RefreshCwIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { useSyncTool } from '../../../hooks/useConnectionChanges';
import { useOnline } from '../../../hooks/useOnline';
import { isUnderWay } from '../../../lib/connectionWording';
import { ToolBody } from './ToolBody';

export function TokenSync({ connection }: { connection: Connection }): ReactNode {
  const asking = useSyncTool(connection.tool);
  const online = useOnline();
  return (
    <ToolBody
      connection={connection}
      problem={asking.error ? reasonFor(asking.error) : connection.error}
      actions={
        <Button
          icon={RefreshCwIcon}
          label="Sync now"
          disabled={!online}
          busy={online && (asking.isPending || isUnderWay(connection))}
          onPress={asking.mutate}
        />
      }
    >
      {isUnderWay(connection) && !connection.last_sync && (
        <Text type="prose">The first sync can take a few minutes. It goes on if you leave.</Text>
      )}
    </ToolBody>
  );
}
