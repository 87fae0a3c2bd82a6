import type { Item } from '@fudemichi/dictionary';
import { memo, type ReactNode } from 'react';
import { ItemRow } from '../../../components/items/ItemRow';
import { SmallMeter } from '../../../components/Meter';
import { Section } from '../../../components/Section';
import { useStrengthOf } from '../../../hooks/useProgress';

const FadingRow = memo(
  ({ item, percent }: { item: Item; percent: number }): ReactNode => (
    <ItemRow item={item} aside={<SmallMeter label="Strength" percent={percent} fading />} />
  ),
  (before, after) => before.item.id === after.item.id && before.percent === after.percent,
);

export function FadingSection({ items }: { items: Item[] }): ReactNode {
  const strengthOf = useStrengthOf();
  return (
    <Section title="Fading">
      {items.map(item => (
        <FadingRow
          key={item.id}
          item={item}
          percent={Math.round(100 * (strengthOf(item.id) ?? 0))}
        />
      ))}
    </Section>
  );
}
