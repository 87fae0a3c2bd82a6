import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BOX, VIEW_BOX } from '../../lib/strokePaths';
import { useBrush } from './Line';

const MIDDLE = BOX / 2;
const CROSS = `M4 ${MIDDLE}H${BOX - 4}M${MIDDLE} 4V${BOX - 4}`;

/** One sheet of drawing on the paper. What moves has its own, so the rest is not drawn again. */
export function Layer({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

/** A square of practice paper, for layers to lie on. */
export function Paper({ side, children }: PropsWithChildren<{ side: number }>): ReactNode {
  const rule = useBrush('hairline', 'rule');
  return (
    <View
      testID="paper"
      className="pointer-events-none overflow-hidden rounded-card border border-hairline bg-raised"
      style={{ width: side, height: side }}
    >
      <Layer>
        <Path d={CROSS} strokeDasharray="1.5 2" {...rule} />
      </Layer>
      {children}
    </View>
  );
}
