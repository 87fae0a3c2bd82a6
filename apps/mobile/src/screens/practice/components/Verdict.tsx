import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Turn } from '../../../lib/turn';
import { statusOf } from '../../../lib/turnWording';

export function Verdict({ turn }: { turn: Turn }): ReactNode {
  const { message, tone } = statusOf(turn);
  useAnnouncement(message);
  return (
    <Text role="status" type="action" tone={tone} className="text-center">
      {message}
    </Text>
  );
}
