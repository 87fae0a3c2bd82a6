import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { OwnerQuestion } from '../../../hooks/useSignIn';

function explain({ owner, newcomer }: OwnerQuestion): string {
  // One address has two accounts only when the first was deleted.
  return owner.email === newcomer.email
    ? 'Your earlier account was deleted, but this device still has its progress. You can add it to your new account, or remove it for good.'
    : `This device has progress from ${owner.email}. You can add it to ${newcomer.email}, or remove it from this device. Removing loses anything that was not synced.`;
}

interface Props {
  question: OwnerQuestion;
  onCancelled(): void;
}

export function OwnerSheet({ question, onCancelled }: Props): ReactNode {
  // The number pad has no key to close it, and would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const cancel = (): void => {
    question.cancel();
    onCancelled();
  };

  return (
    <Sheet open title="Keep this device’s progress?" message={explain(question)} onCancel={cancel}>
      <Button label="Add it to this account" onPress={() => question.answer('merge')} />
      <Button
        kind="destructive"
        label="Remove it from this device"
        onPress={() => question.answer('remove')}
      />
      <Button kind="plain" label="Cancel" onPress={cancel} />
    </Sheet>
  );
}
