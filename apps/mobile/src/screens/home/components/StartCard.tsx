import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChevronRightIcon } from '../../../components/icons';
import { Pictogram } from '../../../components/Pictogram';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAllowance } from '../../../hooks/useStartSession';
import { allowanceInWords } from '../../../lib/wording';

export function StartCard(): ReactNode {
  const navigation = useNavigation();
  const allowance = useAllowance();
  return (
    <Tappable
      onPress={() => navigation.navigate('SessionSetup')}
      className="flex-row items-center gap-3 rounded-card bg-accent px-4 py-5 active:bg-accent-pressed"
    >
      <View className="flex-1">
        <Text type="title" tone="on-accent">
          Start practice
        </Text>
        <Text tone="on-accent">{allowanceInWords(allowance)}</Text>
      </View>
      <View className="h-target w-target items-center justify-center rounded-full bg-on-accent">
        <Pictogram icon={ChevronRightIcon} tone="accent" />
      </View>
    </Tappable>
  );
}
