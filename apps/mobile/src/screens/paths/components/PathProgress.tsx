import type { Path } from '@fudemichi/dictionary';
import { completionOf } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { useProgressOf } from '../../../hooks/useProgress';
import { counted } from '../../../lib/wording';

export function PathProgress({ path }: { path: Path }): ReactNode {
  const itemIds = path.units.flatMap(unit => unit.itemIds);
  const { percent, fromMemory } = completionOf(itemIds, useProgressOf());
  return (
    <View className="gap-2 pt-5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text type="display">{percent}%</Text>
        <Text tone="soft-ink">From memory: {counted(fromMemory, path.kind, path.kind)}</Text>
      </View>
      <Meter label={`${path.title} progress`} percent={percent} />
    </View>
  );
}
