import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CircleAlertIcon, DownloadIcon, LinkIcon, UploadIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useHasServer } from '../../../hooks/useAccount';
import { useBackup } from '../../../hooks/useBackup';
import { DeleteAllData } from './DeleteAllData';
import { NoteBelowRow } from './NoteBelowRow';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const hasServer = useHasServer();
  const { run, running, problem } = useBackup();
  return (
    <Section title="Your data">
      {hasServer && (
        <Row
          icon={LinkIcon}
          title="Connections"
          detail="WaniKani, Anki and other study tools"
          onPress={() => navigation.navigate('Connections')}
        />
      )}
      <Row
        icon={UploadIcon}
        title="Export a backup"
        detail="Your progress and settings, in one file"
        busy={running === 'export'}
        onPress={() => run('export')}
      />
      <Row
        icon={DownloadIcon}
        title="Import a backup"
        detail="It is merged with what is here"
        busy={running === 'import'}
        onPress={() => run('import')}
      />
      {problem && <NoteBelowRow tone="wrong" icon={CircleAlertIcon} message={problem} />}
      <DeleteAllData />
    </Section>
  );
}
