import type { ReactNode } from 'react';
import { CircleCheckIcon, CircleIcon } from './icons';
import { Pictogram } from './Pictogram';
import { Row, type RowProps } from './Row';

export function ChoiceMark({ chosen }: { chosen: boolean }): ReactNode {
  return (
    <Pictogram
      icon={chosen ? CircleCheckIcon : CircleIcon}
      size="large"
      tone={chosen ? 'accent' : 'soft-ink'}
    />
  );
}

/** One of several rows, of which one is chosen. */
export function ChoiceRow({ chosen, ...row }: RowProps & { chosen: boolean }): ReactNode {
  return (
    <Row role="radio" aria-checked={chosen} trailing={<ChoiceMark chosen={chosen} />} {...row} />
  );
}
