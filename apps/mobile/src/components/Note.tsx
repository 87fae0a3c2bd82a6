import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InfoIcon, type LucideIcon } from './icons';
import { Pictogram } from './Pictogram';
import { TINTS } from './Tag';
import { Text } from './Text';

interface Props {
  message: string;
  icon?: LucideIcon;
  tone?: keyof typeof TINTS;
}

/** A line about how things stand, which stays for as long as it is true. */
export function Note({ message, icon = InfoIcon, tone = 'soft-ink' }: Props): ReactNode {
  return (
    <View className={`flex-row items-center gap-2 rounded-field p-3 ${TINTS[tone]}`}>
      <Pictogram icon={icon} size="small" tone={tone} />
      <Text tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
