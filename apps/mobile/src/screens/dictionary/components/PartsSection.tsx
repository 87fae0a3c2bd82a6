import type { CharacterPage } from '@fudemichi/dictionary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../../components/drawing/Glyph';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';

export function PartsSection({
  page: { radical, components },
}: {
  page: CharacterPage;
}): ReactNode {
  const navigation = useNavigation();
  if (!radical) return null;
  return (
    <Section title="Radical and components">
      <Row
        leading={<Glyph shape={radical} />}
        title={radical.meaning}
        detail="Radical"
        onPress={() => navigation.navigate('Radical', { id: radical.id })}
      />
      {components
        .filter(({ literal }) => literal !== radical.literal)
        .map(component => (
          <Row
            key={component.literal}
            leading={<Glyph shape={component} />}
            title={component.meaning ?? undefined}
            detail="Component"
            onPress={() => navigation.navigate('Components', { chosen: [component.literal] })}
          />
        ))}
    </Section>
  );
}
