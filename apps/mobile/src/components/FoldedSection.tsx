import { useState, type ReactNode } from 'react';
import { Section } from './Section';

interface Props {
  title: string;
  rows: ReactNode[];
  shownAtFirst: number;
}

/** A section that starts with its first few rows. With no rows it is left out. */
export function FoldedSection({ title, rows, shownAtFirst }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  if (rows.length === 0) return null;
  const fold = { label: open ? 'See fewer' : 'See all', onPress: () => setOpen(!open) };
  return (
    <Section title={title} action={rows.length > shownAtFirst ? fold : undefined}>
      {open ? rows : rows.slice(0, shownAtFirst)}
    </Section>
  );
}
