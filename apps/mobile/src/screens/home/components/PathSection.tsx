import type { Path } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UnitRow } from '../../../components/items/UnitRow';
import { Section } from '../../../components/Section';
import { usePathPlace } from '../../../hooks/usePathPlace';

const UNITS_SHOWN = 3;

export function PathSection({ paths }: { paths: Path[] }): ReactNode {
  const navigation = useNavigation();
  const { path, unit } = usePathPlace(paths);
  const start = path.units.indexOf(unit);
  return (
    <Section
      title={path.title}
      action={{ label: 'See all', onPress: () => navigation.navigate('Path', { pathId: path.id }) }}
    >
      {path.units.slice(start, start + UNITS_SHOWN).map(next => (
        <UnitRow key={next.id} unit={next} />
      ))}
    </Section>
  );
}
