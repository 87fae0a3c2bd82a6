import type { ReactNode } from 'react';
import { reasonFor } from '../../../api/client';
import { Button } from '../../../components/Button';
import { FileUpIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { useImportFile } from '../../../hooks/useConnectionChanges';
import { uploadInWords } from '../../../lib/connectionWording';
import { ToolBody, type FormProps } from './ToolBody';

export function FileImport({ connection, way, children }: FormProps): ReactNode {
  const { importing, shareSent } = useImportFile(connection.tool);
  const label = connection.last_sync ? 'Import another file' : 'Choose a file';
  return (
    <ToolBody
      connection={connection}
      way={way}
      problem={importing.error && reasonFor(importing.error)}
      actions={
        <Button
          icon={FileUpIcon}
          label={shareSent === null ? label : uploadInWords(shareSent)}
          busy={importing.isPending}
          onPress={importing.mutate}
        />
      }
    >
      {children}
      <Text tone="soft-ink">
        A file is read on our server and then deleted. Each one adds to the last.
      </Text>
    </ToolBody>
  );
}
