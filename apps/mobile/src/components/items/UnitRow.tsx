import type { PathUnit } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePercentComplete } from '../../hooks/useProgress';
import { ChevronRightIcon, CircleCheckIcon } from '../icons';
import { Pictogram } from '../Pictogram';
import { Row } from '../Row';
import { Text } from '../Text';
import { GlyphLine } from './GlyphLine';

export function UnitRow({ unit }: { unit: PathUnit }): ReactNode {
  const navigation = useNavigation();
  const percent = usePercentComplete(unit.itemIds);
  const standing = (
    <View className="flex-row items-center gap-3">
      {percent > 0 && percent < 100 && <Text tone="soft-ink">{percent}%</Text>}
      {percent === 100 && (
        <View role="img" aria-label="Complete">
          <Pictogram icon={CircleCheckIcon} size="large" tone="accent" />
        </View>
      )}
      <Pictogram icon={ChevronRightIcon} tone="soft-ink" />
    </View>
  );
  return (
    <Row
      trailing={standing}
      onPress={() => navigation.navigate('SessionSetup', { unitId: unit.id })}
    >
      <Text tone="soft-ink" className="pb-1">
        {unit.title}
      </Text>
      <GlyphLine itemIds={unit.itemIds} />
    </Row>
  );
}
