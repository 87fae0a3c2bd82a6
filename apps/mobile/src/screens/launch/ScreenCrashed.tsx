import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Interruption } from './Interruption';

export function ScreenCrashed(): ReactNode {
  const navigation = useNavigation();
  return (
    <Interruption
      title="This screen ran into a problem"
      message="Everything you have written is saved."
      action={{
        label: 'Go to Home',
        onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
      }}
    />
  );
}
