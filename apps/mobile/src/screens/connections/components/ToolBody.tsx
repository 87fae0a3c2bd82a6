import type { Connection } from '@fudemichi/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from '../../../components/Footer';
import { CircleAlertIcon } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { Scroll } from '../../../components/Scroll';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { TOOL_GUIDES, type Way } from '../toolGuides';
import { DisconnectRow } from './DisconnectRow';
import { LastSyncNote } from './Freshness';
import { LastSyncSection } from './LastSyncSection';
import { StateTag } from './StateTag';
import { StepsSection } from './StepsSection';

export interface FormProps extends PropsWithChildren {
  connection: Connection;
  way: Way;
}

interface Props extends PropsWithChildren {
  connection: Connection;
  /** Given when the learner has a token or a file to fetch. */
  way?: Way;
  problem?: string | null;
  actions: ReactNode;
}

/** What every state of a tool's page has. Its children stand below the introduction. */
export function ToolBody({ connection, way, problem, actions, children }: Props): ReactNode {
  const { about, caution } = TOOL_GUIDES[connection.tool];
  const isConnected = connection.state !== 'disconnected';
  useAnnouncement(problem);
  return (
    <>
      {/* A new problem starts the page at its top, where the problem is told. */}
      <Scroll key={problem}>
        <View className="gap-3 pt-5">
          <View className="flex-row flex-wrap gap-2">
            <StateTag connection={connection} />
            {caution && <Tag label="Experimental" />}
          </View>
          {problem && <Note tone="wrong" icon={CircleAlertIcon} message={problem} />}
          <LastSyncNote />
          {connection.notice && <Note message={connection.notice} />}
          {!isConnected && <Text type="prose">{about}</Text>}
          {caution && <Text tone="soft-ink">{caution}</Text>}
          {children}
        </View>
        <LastSyncSection connection={connection} />
        {way && <StepsSection way={way} />}
        {isConnected && (
          <View className="pt-2">
            <DisconnectRow connection={connection} />
          </View>
        )}
      </Scroll>
      <Footer>{actions}</Footer>
    </>
  );
}
