import type { Path } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CircleCheckIcon } from '../../../components/icons';
import { UnitRow } from '../../../components/items/UnitRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { usePathPlace } from '../../../hooks/usePathPlace';
import { usePercentComplete } from '../../../hooks/useProgress';

const UNITS_SHOWN = 3;

export function PathSection({ paths }: { paths: Path[] }): ReactNode {
  const navigation = useNavigation();
  const { path, unit } = usePathPlace(paths);
  const isComplete = usePercentComplete(unit.itemIds) === 100;
  const start = path.units.indexOf(unit);
  return (
    <Section
      title={path.title}
      action={{ label: 'See all', onPress: () => navigation.navigate('Path', { pathId: path.id }) }}
    >
      {isComplete ? (
        <Row
          icon={CircleCheckIcon}
          title="You can write all of it from memory"
          detail="Choose another path"
          onPress={() => navigation.navigate('Tabs', { screen: 'Paths' })}
        />
      ) : (
        path.units
          .slice(start, start + UNITS_SHOWN)
          .map(next => <UnitRow key={next.id} unit={next} />)
      )}
    </Section>
  );
}
