import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from '../theme/colors';
import { typeScale, type ColorRole, type TypeStyle } from '../theme/tokens';

interface Props extends Omit<TextProps, 'style'> {
  type?: TypeStyle;
  tone?: ColorRole;
  /** Has a screen reader use its Japanese voice. */
  japanese?: boolean;
}

export function Text({ type = 'body', tone = 'ink', japanese, ...props }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      accessibilityLanguage={japanese ? 'ja' : undefined}
      style={{ ...typeScale[type], color }}
      {...props}
    />
  );
}
