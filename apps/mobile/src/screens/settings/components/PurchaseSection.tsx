import { FREE_SESSIONS_A_DAY } from '@fudemichi/study';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InfinityIcon, RotateCcwIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useIsUnlimited, useStoreErrand } from '../../../hooks/useUnlock';
import { NoteBelowRow } from './NoteBelowRow';

export function PurchaseSection(): ReactNode {
  const navigation = useNavigation();
  const unlimited = useIsUnlimited();
  const { run, running, news } = useStoreErrand();
  return (
    <Section title="Purchase">
      <Row
        icon={InfinityIcon}
        title="Unlimited practice"
        detail={unlimited ? 'Unlocked' : `${FREE_SESSIONS_A_DAY} sessions a day are free`}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <Row
        icon={RotateCcwIcon}
        title="Restore purchases"
        busy={running !== null}
        onPress={() => run('restore')}
      />
      {news && <NoteBelowRow message={news} />}
    </Section>
  );
}
