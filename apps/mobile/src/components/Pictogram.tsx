import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/colors';
import { iconSizes, type ColorRole } from '../theme/tokens';
import type { LucideIcon } from './icons';

interface Props {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  tone?: ColorRole;
}

export const Pictogram = memo(
  ({ icon: Icon, size = 'regular', tone = 'ink' }: Props): ReactNode => {
    return <Icon size={iconSizes[size]} color={useColors()[tone]} />;
  },
);

/** Leads a row that stands among rows led by characters. */
export function GlyphSizedPictogram({ icon }: Pick<Props, 'icon'>): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center">
      <Pictogram icon={icon} size="large" />
    </View>
  );
}
