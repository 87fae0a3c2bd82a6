import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Themed } from '../../components/Themed';
import { NewerFormatError } from '../../store/storage/format';
import { Interruption } from './Interruption';

export function LaunchFailed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Themed theme="system">
      {error instanceof NewerFormatError ? (
        <Interruption
          title="Update Fudemichi to go on"
          message="Your progress was saved by a newer version. It is safe, and will open after the update."
        />
      ) : (
        <Interruption
          title="Fudemichi could not start"
          message="Your progress is safe."
          action={{ label: 'Try again', onPress: resetErrorBoundary }}
        />
      )}
    </Themed>
  );
}
