import type { ReactNode } from 'react';
import { CircleAlertIcon, CloudOffIcon } from '../../../components/icons';
import { Spinner } from '../../../components/Loaded';
import { Note } from '../../../components/Note';
import { Notice } from '../../../components/Notice';
import { useConnections, useConnectionsFreshness } from '../../../hooks/useConnections';

/** Says so when what the connected tools brought may be out of date. */
export function LastSyncNote(): ReactNode {
  const { offline, failure } = useConnectionsFreshness();
  const hasTools = useConnections()?.some(({ state }) => state !== 'disconnected');
  if (!hasTools) return null;
  if (offline) return <Note icon={CloudOffIcon} message="Offline, showing last sync" />;
  return failure && <Note icon={CircleAlertIcon} message={`Showing last sync. ${failure}`} />;
}

/** Stands in for the tools on a device that has not yet heard which are connected. */
export function AwaitingConnections(): ReactNode {
  const { offline, failure, retry } = useConnectionsFreshness();
  if (!offline && !failure) return <Spinner />;
  return (
    <Notice
      icon={CloudOffIcon}
      title="Your tools could not be shown"
      message={failure ?? 'You are offline. They will appear when you are back online.'}
      action={failure ? { label: 'Try again', onPress: retry } : undefined}
    />
  );
}
