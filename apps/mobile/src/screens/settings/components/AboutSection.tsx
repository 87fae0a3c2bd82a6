import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { version } from '../../../../package.json';
import { BookOpenIcon, InfoIcon, ShieldIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <Row icon={BookOpenIcon} title="Credits" onPress={() => navigation.navigate('Credits')} />
      <Row icon={ShieldIcon} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
      <Row icon={InfoIcon} title="Version" aside={<Text tone="soft-ink">{version}</Text>} />
    </Section>
  );
}
