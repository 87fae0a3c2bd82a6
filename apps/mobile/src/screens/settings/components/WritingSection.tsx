import type { ReactNode } from 'react';
import { HandIcon, LanguagesIcon } from '../../../components/icons';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetting } from '../../../hooks/useAppStore';

export function WritingSection(): ReactNode {
  const [furigana, setFurigana] = useSetting('furigana');
  const [leftHanded, setLeftHanded] = useSetting('left_handed');
  return (
    <Section title="Reading and writing">
      <SwitchRow
        icon={LanguagesIcon}
        title="Furigana"
        detail="Readings above kanji"
        on={furigana}
        onChange={setFurigana}
      />
      <SwitchRow
        icon={HandIcon}
        title="Left-handed"
        detail="Canvas on the left in landscape"
        on={leftHanded}
        onChange={setLeftHanded}
      />
    </Section>
  );
}
