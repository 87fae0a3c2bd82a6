import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Grid3x3Icon } from '../../../components/icons';
import { GlyphSizedPictogram } from '../../../components/Pictogram';
import { Row } from '../../../components/Row';

export function KanaChartRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      leading={<GlyphSizedPictogram icon={Grid3x3Icon} />}
      title="Kana chart"
      detail="Every kana and its sound"
      onPress={() => navigation.navigate('KanaChart')}
    />
  );
}
