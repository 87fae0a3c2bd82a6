import type { ReactNode } from 'react';
import { reasonFor } from '../../../api/client';
import { Button } from '../../../components/Button';
import { CircleAlertIcon, MailIcon } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAskForCode } from '../../../hooks/useSignIn';

const SENT = 'A new code is on its way. The earlier one no longer works.';

/** Its news is a note, because a toast would be under the keyboard. */
export function ResendButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { mutate, isPending, isSuccess, error } = useAskForCode();
  const failure = error && reasonFor(error);
  useAnnouncement(isSuccess ? SENT : failure);
  return (
    <>
      {isSuccess && <Note icon={MailIcon} tone="accent" message={SENT} />}
      {failure && <Note icon={CircleAlertIcon} tone="wrong" message={failure} />}
      <Button
        kind="plain"
        label="Send a new code"
        busy={isPending}
        onPress={() => mutate(email, { onSuccess: onSent })}
      />
    </>
  );
}
