import { FREE_SESSIONS_A_DAY } from '@fudemichi/study';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { CheckIcon, InfinityIcon, WatchIcon } from '../../components/icons';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { useAllowance, useStartSession } from '../../hooks/useStartSession';
import type { ScreenProps } from '../../navigation/routes';
import { StoreActions } from './components/StoreActions';

function openingFor(freeLeft: number | null): [string, string] {
  if (freeLeft === null) return ['Thank you.', 'You can practise as much as you like.'];
  if (freeLeft === 0) {
    return [
      'That was today’s free practice.',
      `${FREE_SESSIONS_A_DAY} more sessions come at midnight, and the dictionary is always open. To go on now, you can lift the limit.`,
    ];
  }
  return [
    'Write as much as you like.',
    `${FREE_SESSIONS_A_DAY} sessions a day are free, and so is everything else. One purchase lifts the limit.`,
  ];
}

export function UpgradeScreen({ route, navigation }: ScreenProps<'Upgrade'>): ReactNode {
  const { freeLeft } = useAllowance();
  const startSession = useStartSession();
  const askedFor = route.params?.then;
  const unlimited = freeLeft === null;
  const [headline, explanation] = openingFor(freeLeft);

  useEffect(() => {
    if (unlimited && askedFor) startSession(askedFor);
  }, [unlimited, askedFor, startSession]);

  return (
    <Page title="Upgrade">
      <Scroll>
        <View className="gap-2 pb-4 pt-6">
          <Text type="headline">{headline}</Text>
          <Text type="prose" tone="soft-ink">
            {explanation}
          </Text>
        </View>
        <Row icon={InfinityIcon} title="Unlimited practice" detail="No daily limit on sessions" />
        <Row icon={CheckIcon} title="Pay once" detail="No subscription, and no account needed" />
        <Row
          icon={WatchIcon}
          title="Phone, tablet and watch"
          detail="Wherever you use the same store account"
        />
      </Scroll>
      <Footer>
        {unlimited ? <Button label="Done" onPress={navigation.goBack} /> : <StoreActions />}
      </Footer>
    </Page>
  );
}
