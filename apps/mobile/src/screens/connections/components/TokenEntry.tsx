import { connectRequestSchema } from '@fudemichi/protocol';
import { useState, type ReactNode } from 'react';
import { reasonFor } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { useConnectToken } from '../../../hooks/useConnectionChanges';
import { ToolBody, type FormProps } from './ToolBody';

export function TokenEntry({ connection, way, children }: FormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  const connecting = useConnectToken(connection.tool);

  const change = (text: string): void => {
    setTyped(text);
    setError(null);
  };

  const connect = (): void => {
    const request = connectRequestSchema.safeParse({ token: typed });
    setError(request.error?.issues[0].message ?? null);
    if (!request.success || connecting.isPending) return;
    connecting.mutate(request.data.token, { onError: failure => setError(reasonFor(failure)) });
  };

  const label = connection.needs_reconnect ? 'Reconnect' : 'Connect';
  return (
    <ToolBody
      connection={connection}
      way={way}
      actions={<Button label={label} busy={connecting.isPending} onPress={connect} />}
    >
      {children}
      <Field
        label={way.name}
        placeholder="Paste it here"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        value={typed}
        onChangeText={change}
        onSubmitEditing={connect}
        error={connecting.isPending ? null : (error ?? connection.error)}
      />
      <Text tone="soft-ink">It is kept encrypted on our server, and only used to read.</Text>
    </ToolBody>
  );
}
