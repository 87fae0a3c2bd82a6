import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { SchemeContext } from '../theme/colors';
import { roles, typeScale, type ColorRole, type Colors, type TypeStyle } from '../theme/tokens';

function tonesOf(colors: Colors): Record<string, TextStyle> {
  const tones = Object.entries(colors).map(([role, color]) => [role, { color }]);
  return StyleSheet.create(Object.fromEntries(tones));
}

const TYPES = StyleSheet.create(typeScale);
const TONES = { light: tonesOf(roles.light), dark: tonesOf(roles.dark) };

interface Props extends Omit<TextProps, 'style'> {
  type?: TypeStyle;
  tone?: ColorRole;
  /** Has a screen reader use its Japanese voice. */
  japanese?: boolean;
}

export function Text({ type = 'body', tone = 'ink', japanese, ...props }: Props): ReactNode {
  return (
    <NativeText
      accessibilityLanguage={japanese ? 'ja' : undefined}
      style={[TYPES[type], TONES[use(SchemeContext)][tone]]}
      {...props}
    />
  );
}
