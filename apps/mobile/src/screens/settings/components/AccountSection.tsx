import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { LogInIcon, LogOutIcon, UserRoundIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAccount, useHasServer, useSignOut } from '../../../hooks/useAccount';
import { SyncRow } from './SyncRow';

function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  const stay = (): void => setAsking(false);
  return (
    <>
      <Row icon={LogOutIcon} title="Sign out" trailing={null} onPress={() => setAsking(true)} />
      <Sheet
        open={asking}
        title="Sign out?"
        message="Your progress stays on this device. It will sync again when you sign back in."
        onCancel={stay}
      >
        <Button label="Sign out of this device" onPress={signOut} />
        <Button kind="plain" label="Cancel" onPress={stay} />
      </Sheet>
    </>
  );
}

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  if (!useHasServer()) return null;
  return (
    <Section title="Account">
      {account ? (
        <>
          <Row icon={UserRoundIcon} title="Signed in" detail={account.email} />
          <SyncRow />
          <SignOutRow />
        </>
      ) : (
        <Row
          icon={LogInIcon}
          title="Sign in to sync"
          detail="Keep your progress on all your devices"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Section>
  );
}
