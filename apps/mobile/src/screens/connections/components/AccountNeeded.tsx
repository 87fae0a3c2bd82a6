import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { UserRoundIcon } from '../../../components/icons';
import { Note } from '../../../components/Note';

export function AccountNote(): ReactNode {
  return (
    <Note
      icon={UserRoundIcon}
      message="Connecting needs an account, because our server reads the tool for you and keeps its token off this device."
    />
  );
}

export function SignInButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Sign in to connect" onPress={() => navigation.navigate('SignIn')} />;
}
