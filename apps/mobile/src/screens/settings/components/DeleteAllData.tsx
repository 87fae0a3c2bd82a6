import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { CloudOffIcon, TrashIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAccount, useLastEmail } from '../../../hooks/useAccount';
import { useDeleteAllData } from '../../../hooks/useDeleteAllData';
import { NoteBelowRow } from './NoteBelowRow';

const WHAT_STAYS = 'The dictionary, your settings and any purchase stay. This cannot be undone.';
const STILL_OWED =
  'This device is cleared. Your account will be deleted as soon as the app reaches the server, so keep it installed until this note is gone.';

function whatGoes(isSignedIn: boolean, email: string | undefined): string {
  const here = 'Your progress, exposures and past sessions are removed from this device.';
  if (isSignedIn) {
    return `${here} The account ${email} is deleted too, with all that it holds and its connected tools. Your other devices are signed out.`;
  }
  return email ? `${here} The account ${email} keeps its copy, unless you sign in first.` : here;
}

export function DeleteAllData(): ReactNode {
  const [asking, setAsking] = useState(false);
  const { isWaiting, deleteAll } = useDeleteAllData();
  const account = useAccount();
  const email = useLastEmail();

  const keep = (): void => setAsking(false);
  const confirm = (): void => {
    setAsking(false);
    deleteAll();
  };

  return (
    <>
      <Row
        icon={TrashIcon}
        tone="wrong"
        title="Delete all data"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isWaiting && <NoteBelowRow icon={CloudOffIcon} message={STILL_OWED} />}
      <Sheet
        open={asking}
        title="Delete all data?"
        message={`${whatGoes(account !== null, email)}\n\n${WHAT_STAYS}`}
        onCancel={keep}
      >
        <Button kind="destructive" label="Delete everything" onPress={confirm} />
        <Button kind="plain" label="Keep my data" onPress={keep} />
      </Sheet>
    </>
  );
}
