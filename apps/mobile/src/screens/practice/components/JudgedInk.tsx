import type { Stroke } from '@fudemichi/handwriting';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { InkLine } from '../../../components/drawing/InkLine';
import { Layer } from '../../../components/drawing/Paper';
import { isCorrect, isOver, type Turn } from '../../../lib/turn';
import { motion } from '../../../theme/tokens';

interface PassingInkProps {
  strokes: Stroke[];
  tone: 'accent' | 'wrong';
  staysMs: number;
}

/** Ink that shows its verdict and then clears the paper, while the pen is free to go on. */
function PassingInk({ strokes, tone, staysMs }: PassingInkProps): ReactNode {
  const opacity = useSharedValue(1);
  const [firstStroke] = strokes;
  useEffect(() => {
    opacity.set(1);
    // Reduce Motion drops the fade, but must not drop the time to see the verdict.
    opacity.set(withDelay(staysMs, withTiming(0, { duration: motion.calmMs }), ReduceMotion.Never));
  }, [opacity, staysMs, firstStroke]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View testID={`${tone} ink`} style={[StyleSheet.absoluteFill, fade]}>
      <Layer>
        {strokes.map((stroke, index) => (
          <InkLine key={index} stroke={stroke} tone={tone} />
        ))}
      </Layer>
    </Animated.View>
  );
}

/** The learner's own ink: the last right stroke green, a refused one red for a moment. */
export function JudgedInk({ turn }: { turn: Turn }): ReactNode {
  const { ink, refusal } = turn.writing;
  const allGreen = isOver(turn) && isCorrect(turn);
  const characterBefore = ink.length === 0 ? turn.written.at(-1) : undefined;
  return (
    <>
      <Layer>
        {ink.map((stroke, index) => (
          <InkLine
            key={index}
            stroke={stroke}
            tone={allGreen || (index === ink.length - 1 && !refusal) ? 'accent' : 'ink'}
          />
        ))}
      </Layer>
      {characterBefore && (
        <PassingInk strokes={characterBefore.writing.ink} tone="accent" staysMs={motion.quickMs} />
      )}
      {refusal && <PassingInk strokes={[refusal.stroke]} tone="wrong" staysMs={motion.verdictMs} />}
    </>
  );
}
