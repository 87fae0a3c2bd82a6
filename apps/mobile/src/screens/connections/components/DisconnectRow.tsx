import { TOOL_NAMES, type Connection, type DisconnectQuery } from '@fudemichi/protocol';
import { useState, type ReactNode } from 'react';
import { reasonFor } from '../../../api/client';
import { Button } from '../../../components/Button';
import { UnlinkIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDisconnect } from '../../../hooks/useConnectionChanges';

export function DisconnectRow({
  connection: { tool, via },
}: {
  connection: Connection;
}): ReactNode {
  const [asking, setAsking] = useState(false);
  const disconnecting = useDisconnect(tool);
  const problem = disconnecting.error ? reasonFor(disconnecting.error) : undefined;
  useAnnouncement(problem);

  const cancel = (): void => setAsking(false);
  const disconnect = (exposures: DisconnectQuery['exposures']): void => {
    setAsking(false);
    disconnecting.mutate({ exposures });
  };

  return (
    <>
      <Row
        icon={UnlinkIcon}
        tone="wrong"
        title="Disconnect"
        detail={problem}
        busy={disconnecting.isPending}
        hairline={false}
        onPress={() => setAsking(true)}
      />
      <Sheet
        open={asking}
        title={`Disconnect ${TOOL_NAMES[tool]}?`}
        message={`${via === 'token' ? 'Our server forgets its token. ' : ''}Your writing progress is kept either way.`}
        onCancel={cancel}
      >
        <Button label="Disconnect and keep its items" onPress={() => disconnect('keep')} />
        <Button
          kind="destructive"
          label="Disconnect and remove its items"
          onPress={() => disconnect('remove')}
        />
        <Button kind="plain" label="Cancel" onPress={cancel} />
      </Sheet>
    </>
  );
}
