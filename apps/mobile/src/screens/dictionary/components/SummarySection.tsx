import type { ReactNode } from 'react';
import { Section } from '../../../components/Section';
import { WrittenByAiTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

export function SummarySection({ summary }: { summary: string | null }): ReactNode {
  if (!summary) return null;
  return (
    <Section title="Summary" aside={<WrittenByAiTag />}>
      <Text type="prose">{summary}</Text>
    </Section>
  );
}
