import { isFading } from '@fudemichi/study';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useStrengthOf } from '../../../hooks/useProgress';
import { percent } from '../../../lib/wording';

/** The line with an item's memory strength. Its children stand at its end. */
export function Strength({ itemId, children }: PropsWithChildren<{ itemId: string }>): ReactNode {
  const strength = useStrengthOf()(itemId);
  return (
    <View className="min-h-target flex-row flex-wrap items-center gap-x-3">
      <Text tone="soft-ink">
        {strength === null ? 'Not written yet' : `Strength ${percent(strength)}`}
      </Text>
      <View className="min-w-10 flex-1">
        <Meter label="Strength" percent={100 * (strength ?? 0)} fading={isFading(strength)} />
      </View>
      {isFading(strength) && <Tag label="Fading" tone="fading" />}
      {children}
    </View>
  );
}
