import type { WordPage, WordReading } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { FoldedSection } from '../../../components/FoldedSection';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Reading } from './Reading';

function limitsOf({ spellings, senseNumbers, notes }: WordReading, senseCount: number): string {
  return [
    spellings.length > 0 && `Of ${spellings.join('、')}`,
    senseNumbers.length < senseCount && `Only meaning ${senseNumbers.join(', ')}`,
    ...notes,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The other ways that a word is spelt and read. */
export function FormsSections({ page }: { page: WordPage }): ReactNode {
  const spellings = page.otherSpellings.map(({ text, notes }) => (
    <Row key={text} detail={notes.join(' · ')}>
      <Text japanese type="japanese">
        {text}
      </Text>
    </Row>
  ));
  const readings = page.readings
    .filter(({ text }) => text !== page.word.reading)
    .map(reading => (
      <Row key={reading.text} detail={limitsOf(reading, page.senses.length)}>
        <Reading {...reading} />
      </Row>
    ));
  return (
    <>
      <FoldedSection title="Other spellings" rows={spellings} shownAtFirst={3} />
      <FoldedSection title="Other readings" rows={readings} shownAtFirst={3} />
    </>
  );
}
