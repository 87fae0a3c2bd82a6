import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

const TOPICS = {
  'With no account':
    'Your progress stays on this device, and in the backups that you or your device make. Your searches and your handwriting never leave it, with or without an account.',
  'With an account':
    'Our server keeps your email address, progress, exposures and sessions, so that your devices can share them. The address is used only to send sign-in codes.',
  'With a study tool':
    'The tool’s token is kept encrypted on our server and sent only to that tool. A file that you upload is read for its words and kanji, and then deleted.',
  'With a purchase':
    'The store takes the payment. Our server sees only the store’s proof of purchase, to confirm it.',
  'With a watch':
    'Your phone and watch exchange fading kanji and results. With Wear OS these may pass through Google’s servers, and be backed up there.',
  'Deleting it all':
    '“Delete all data” in Settings empties this device. If you are signed in, it also deletes your account and everything in it.',
};

export function PrivacyScreen(): ReactNode {
  return (
    <Page title="Privacy">
      <Scroll>
        <Text type="headline" className="pt-6">
          No ads, and no tracking.
        </Text>
        {Object.entries(TOPICS).map(([title, text]) => (
          <Section key={title} title={title}>
            <Text type="prose">{text}</Text>
          </Section>
        ))}
      </Scroll>
    </Page>
  );
}
