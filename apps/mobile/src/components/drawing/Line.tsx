import { memo, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { lineWidths, type ColorRole } from '../../theme/tokens';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

type Weight = keyof typeof lineWidths;

/** The props that make a path look written with a round pen. */
export function useBrush(tone: ColorRole, weight: Weight): PathProps {
  return {
    fill: 'none',
    stroke: useColors()[tone],
    strokeWidth: lineWidths[weight],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

interface Props extends Pick<PathProps, 'opacity' | 'transform'> {
  d: string;
  tone?: ColorRole;
  weight?: Weight;
}

export const Line = memo(({ tone = 'ink', weight = 'ink', ...path }: Props): ReactNode => {
  const brush = useBrush(tone, weight);
  return path.d === '' ? null : <Path {...brush} {...path} />;
});
