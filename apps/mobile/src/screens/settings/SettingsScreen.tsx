import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { AppearanceSection } from './components/AppearanceSection';
import { WritingSection } from './components/WritingSection';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <Scroll>
        <WritingSection />
        <AppearanceSection />
      </Scroll>
    </Page>
  );
}
