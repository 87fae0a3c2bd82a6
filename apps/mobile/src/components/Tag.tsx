import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The ground that each tone of text stands on. */
export const TINTS = {
  'soft-ink': 'bg-sunken',
  accent: 'bg-accent-tint',
  fading: 'bg-fading-tint',
  wrong: 'bg-wrong-tint',
};

interface Props {
  label: string;
  tone?: keyof typeof TINTS;
}

export function Tag({ label, tone = 'soft-ink' }: Props): ReactNode {
  return (
    <View className={`max-w-full rounded-field px-2 py-0.5 ${TINTS[tone]}`}>
      <Text type="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function WrittenByAiTag(): ReactNode {
  return <Tag label="Written by AI" />;
}
