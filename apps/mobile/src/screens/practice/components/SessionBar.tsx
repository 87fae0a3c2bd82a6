import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { XIcon } from '../../../components/icons';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';

interface Props {
  position: number;
  answered: number;
  total: number;
}

export const SessionBar = memo(({ position, answered, total }: Props): ReactNode => {
  const navigation = useNavigation();
  return (
    <View className="-ml-3 min-h-row flex-row items-center gap-2">
      <IconButton icon={XIcon} label="Leave the session" onPress={navigation.goBack} />
      <View className="flex-1">
        <Meter label="Session progress" percent={(100 * answered) / total} />
      </View>
      <Text aria-label={`Item ${position} of ${total}`} tone="soft-ink" className="pl-1">
        {position} / {total}
      </Text>
    </View>
  );
});
