import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { LucideIcon } from './icons';
import { Pictogram } from './Pictogram';
import { Text } from './Text';

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Stands where content is missing, and says what to do next. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactNode {
  return (
    <View className="w-full max-w-sheet items-center gap-2 self-center px-4 py-10">
      <View className="mb-2 rounded-full bg-sunken p-4">
        <Pictogram icon={icon} size="hero" tone="soft-ink" />
      </View>
      <Text role="heading" type="title" className="text-center">
        {title}
      </Text>
      <Text tone="soft-ink" className="text-center">
        {message}
      </Text>
      {action && (
        <View className="min-w-[60%] max-w-full pt-3">
          <Button kind="plain" {...action} />
        </View>
      )}
    </View>
  );
}
