import type { ReactNode } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { PurchaseSection } from './components/PurchaseSection';
import { ReminderSection } from './components/ReminderSection';
import { WritingSection } from './components/WritingSection';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <Scroll>
        <WritingSection />
        <ReminderSection />
        <AppearanceSection />
        <AccountSection />
        <PurchaseSection />
        <DataSection />
        <BelowTheFold>
          <AboutSection />
        </BelowTheFold>
      </Scroll>
    </Page>
  );
}
