import type { Stroke } from '@fudemichi/handwriting';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePen } from '../../hooks/usePen';
import { AnimatedPath, useBrush } from './Line';
import { Layer, Paper } from './Paper';

interface Props extends PropsWithChildren {
  side: number;
  label: string;
  disabled?: boolean;
  onStroke(stroke: Stroke): void;
}

/** Paper to write on. It draws the stroke under the pen; its children draw all that stays. */
export function InkPad({ side, label, disabled = false, onStroke, children }: Props): ReactNode {
  const { gesture, wetInk } = usePen(side, !disabled, onStroke);
  const brush = useBrush('ink', 'ink');
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <Paper side={side}>
          {children}
          <Layer>
            <AnimatedPath animatedProps={wetInk} {...brush} />
          </Layer>
        </Paper>
      </View>
    </GestureDetector>
  );
}
