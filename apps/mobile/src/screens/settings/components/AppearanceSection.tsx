import type { ReactNode } from 'react';
import { Chips } from '../../../components/Chips';
import { Section } from '../../../components/Section';
import { useSetting } from '../../../hooks/useAppStore';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <Section title="Theme">
      <Chips label="Theme" options={THEMES} chosen={theme} onChoose={setTheme} />
    </Section>
  );
}
