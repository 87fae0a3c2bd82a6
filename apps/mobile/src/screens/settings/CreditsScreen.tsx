import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import licences from '../../../assets/licences.json';
import { FoldedSection } from '../../components/FoldedSection';
import { ExternalLinkIcon } from '../../components/icons';
import { Page } from '../../components/Page';
import { Pictogram } from '../../components/Pictogram';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { CREDITS } from './credits';

export function CreditsScreen(): ReactNode {
  return (
    <Page title="Credits">
      <Scroll>
        <Text type="prose" className="pb-2 pt-5">
          Fudemichi stands on these works. Their data was selected and rearranged for the app, and
          stays under its own licences. What is marked “Written by AI” is ours, and may have
          mistakes.
        </Text>
        {CREDITS.map(({ url, ...credit }) => (
          <Row
            key={url}
            role="link"
            trailing={<Pictogram icon={ExternalLinkIcon} size="small" tone="soft-ink" />}
            onPress={() => Linking.openURL(url)}
            {...credit}
          />
        ))}
        {Object.entries(licences).map(([title, paragraphs]) => (
          <FoldedSection
            key={title}
            title={title}
            shownAtFirst={1}
            rows={paragraphs.map((paragraph, index) => (
              <Text key={index} tone="soft-ink" className="pb-2">
                {paragraph}
              </Text>
            ))}
          />
        ))}
      </Scroll>
    </Page>
  );
}
