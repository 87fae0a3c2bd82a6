import type { ReactNode } from 'react';
import type { ColorRole } from '../theme/tokens';
import type { LucideIcon } from './icons';
import { Pictogram } from './Pictogram';
import { Tappable } from './Tappable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: ColorRole;
  size?: 'regular' | 'large';
}

export function IconButton({ icon, label, onPress, tone, size = 'large' }: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      className="h-target w-target items-center justify-center"
    >
      <Pictogram icon={icon} size={size} tone={tone} />
    </Tappable>
  );
}
