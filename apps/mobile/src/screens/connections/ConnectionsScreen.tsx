import { notConnected } from '@fudemichi/protocol';
import { toolSchema } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from '../../components/Footer';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useConnections } from '../../hooks/useConnections';
import { AccountNote, SignInButton } from './components/AccountNeeded';
import { AwaitingConnections, LastSyncNote } from './components/Freshness';
import { ToolSection } from './components/ToolSection';

const NONE_CONNECTED = toolSchema.options.map(notConnected);

export function ConnectionsScreen(): ReactNode {
  const account = useAccount();
  const known = useConnections();
  const connections = account ? known : NONE_CONNECTED;
  return (
    <Page title="Connections">
      <Scroll>
        <View className="gap-3 pt-5">
          <Text type="prose">
            What you study in other tools becomes your writing practice here.
          </Text>
          {account ? <LastSyncNote /> : <AccountNote />}
        </View>
        {connections ? (
          <>
            <ToolSection
              title="Your tools"
              connections={connections.filter(({ state }) => state !== 'disconnected')}
            />
            <ToolSection
              title="Add a tool"
              connections={connections.filter(({ state }) => state === 'disconnected')}
            />
          </>
        ) : (
          <AwaitingConnections />
        )}
      </Scroll>
      {!account && (
        <Footer>
          <SignInButton />
        </Footer>
      )}
    </Page>
  );
}
