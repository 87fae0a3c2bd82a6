import type { Connection } from '@fudemichi/protocol';
import type { ReactNode } from 'react';
import { Tag } from '../../../components/Tag';
import { isUnderWay } from '../../../lib/connectionWording';

export function StateTag({ connection }: { connection: Connection }): ReactNode {
  switch (connection.state) {
    case 'disconnected':
      return <Tag label="Not connected" />;
    case 'syncing':
      return <Tag label={isUnderWay(connection) ? 'Syncing…' : 'Waiting'} />;
    case 'ok':
      return <Tag label="Connected" tone="accent" />;
    case 'error':
      return <Tag label="Error" tone="wrong" />;
  }
}
