import { modelOf, type Stroke } from '@fudemichi/handwriting';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { BOX, joinPaths } from '../../lib/strokePaths';
import type { Shape } from './Glyph';
import { AnimatedPath, Line, useBrush } from './Line';
import { Layer } from './Paper';

const STROKE_MS = 450;
const PAUSE_MS = 150;

/** The points cut a curve's corners, so the path is a little longer than they are. */
function pathLength(stroke: Stroke): number {
  const steps = stroke.slice(1).map(([x, y], i) => Math.hypot(x - stroke[i][0], y - stroke[i][1]));
  return 1.1 * BOX * steps.reduce((sum, step) => sum + step, 0);
}

function GrowingStroke({ path, length }: { path: string; length: number }): ReactNode {
  const brush = useBrush('accent', 'ink');
  const hidden = useSharedValue(length);
  useEffect(() => hidden.set(withTiming(0, { duration: STROKE_MS })), [hidden]);
  const dash = useAnimatedProps(() => ({ strokeDashoffset: hidden.get() }));
  return (
    <AnimatedPath d={path} strokeDasharray={[length, 2 * length]} animatedProps={dash} {...brush} />
  );
}

/** Writes a character once, stroke by stroke. With Reduce Motion each stroke appears whole. */
export function Replay({ shape, onEnd }: { shape: Shape; onEnd(): void }): ReactNode {
  const { literal, strokes } = shape;
  const lengths = useMemo(
    () => modelOf(literal, strokes).strokes.map(pathLength),
    [literal, strokes],
  );
  const [current, setCurrent] = useState(0);
  const step = useEffectEvent(() =>
    current + 1 < strokes.length ? setCurrent(current + 1) : onEnd(),
  );

  useEffect(() => {
    const timer = setInterval(() => step(), STROKE_MS + PAUSE_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Layer>
      <Line d={joinPaths(strokes.slice(0, current))} />
      <GrowingStroke key={current} path={strokes[current]} length={lengths[current]} />
    </Layer>
  );
}
