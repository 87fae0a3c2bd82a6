import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { ExternalLinkIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Way } from '../toolGuides';

export function StepsSection({ way: { via, name, steps, link } }: { way: Way }): ReactNode {
  return (
    <Section title={`How to get the ${via === 'file' ? 'file' : name}`}>
      <View className="gap-2 pb-2">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <Text type="prose" tone="soft-ink" className="min-w-5 text-center">
              {index + 1}
            </Text>
            <Text type="prose" className="flex-1">
              {step}
            </Text>
          </View>
        ))}
      </View>
      {link && (
        <Row
          role="link"
          icon={ExternalLinkIcon}
          tone="accent"
          title={link.label}
          trailing={null}
          onPress={() => Linking.openURL(link.url)}
        />
      )}
    </Section>
  );
}
