import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, space } from '../theme/tokens';
import { Row, type RowProps } from './Row';

const KNOB_TRAVEL = space[5];
const SLIDE = { duration: motion.quickMs };

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, which makes a far larger target than the platform's own. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactNode {
  const knob = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? KNOB_TRAVEL : 0, SLIDE) }],
  }));
  const track = (
    <View className={`w-12 flex-row rounded-full p-0.5 ${on ? 'bg-accent' : 'bg-guide'}`}>
      <Animated.View style={knob}>
        <View className="h-6 w-6 rounded-full bg-knob" />
      </Animated.View>
    </View>
  );
  return (
    <Row role="switch" aria-checked={on} trailing={track} onPress={() => onChange(!on)} {...row} />
  );
}
