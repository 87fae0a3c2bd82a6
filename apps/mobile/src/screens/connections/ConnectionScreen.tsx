import { notConnected, TOOL_NAMES, type Connection } from '@fudemichi/protocol';
import { useState, type ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnections';
import type { ScreenProps } from '../../navigation/routes';
import { AccountNote, SignInButton } from './components/AccountNeeded';
import { FileImport } from './components/FileImport';
import { TokenEntry } from './components/TokenEntry';
import { TokenSync } from './components/TokenSync';
import { ToolBody } from './components/ToolBody';
import { TOOL_GUIDES } from './toolGuides';

/** What the learner can do next: sign in, give a token, give a file, or sync. */
function NextStep({ connection }: { connection: Connection }): ReactNode {
  const account = useAccount();
  const { ways } = TOOL_GUIDES[connection.tool];
  const [chosen, setChosen] = useState(ways[0]);
  const inUse = connection.needs_reconnect ? null : connection.via;
  const way = ways.find(({ via }) => via === inUse) ?? chosen;
  const choice = ways.length > 1 && !inUse && (
    <Chips
      label="Connect with"
      options={ways.map(value => ({ value, label: value.name }))}
      chosen={way}
      onChoose={setChosen}
    />
  );

  if (!account) {
    return (
      <ToolBody connection={connection} way={way} actions={<SignInButton />}>
        <AccountNote />
        {choice}
      </ToolBody>
    );
  }
  if (inUse === 'token') return <TokenSync connection={connection} />;
  const Form = way.via === 'file' ? FileImport : TokenEntry;
  return (
    <Form connection={connection} way={way}>
      {choice}
    </Form>
  );
}

export function ConnectionScreen({ route }: ScreenProps<'Connection'>): ReactNode {
  const { tool } = route.params;
  const connection = useConnection(tool) ?? notConnected(tool);
  return (
    <Page title={TOOL_NAMES[tool]}>
      <NextStep connection={connection} />
    </Page>
  );
}
