import type { Encounter } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { CheckIcon } from '../../../components/icons';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useMarkExposed } from '../../../hooks/useExposures';
import { usePractise } from '../../../hooks/useStartSession';
import { selectIsMarkedExposed } from '../../../store/exposures';

interface Props {
  itemId: string;
  /** What "Mark exposed" adds. With none there is no such button. */
  encounters?: Encounter[];
}

export function ItemActions({ itemId, encounters = [] }: Props): ReactNode {
  const practise = usePractise();
  const markExposed = useMarkExposed();
  const marked = useAppSelector(state => selectIsMarkedExposed(state, itemId));
  return (
    <Footer>
      <ButtonRow>
        {encounters.length > 0 && (
          <Button
            kind="plain"
            icon={marked ? CheckIcon : undefined}
            label={marked ? 'Mark again' : 'Mark exposed'}
            onPress={() => markExposed(encounters)}
          />
        )}
        <Button label="Practice" onPress={() => practise('page', [itemId])} />
      </ButtonRow>
    </Footer>
  );
}
