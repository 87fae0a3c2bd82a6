import type { Item } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { ItemRow } from '../../../components/items/ItemRow';
import { SmallMeter } from '../../../components/Meter';
import { Section } from '../../../components/Section';
import { useStrengthOf } from '../../../hooks/useProgress';

export function FadingSection({ items }: { items: Item[] }): ReactNode {
  const strengthOf = useStrengthOf();
  return (
    <Section title="Fading">
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          aside={<SmallMeter label="Strength" percent={100 * (strengthOf(item.id) ?? 0)} fading />}
        />
      ))}
    </Section>
  );
}
