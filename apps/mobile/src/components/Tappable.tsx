import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { motion } from '../theme/tokens';

const PRESSED = { opacity: 0.85, transform: [{ scale: motion.pressScale }] };

/** What every control is built on: it has a role, and it shows that it is pressed. */
export function Tappable(props: Omit<PressableProps, 'style'>): ReactNode {
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      style={pressed ? PRESSED : undefined}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
