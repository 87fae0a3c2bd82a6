import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { glyphSizes, roles } from '../theme/tokens';

/** The app's icon, as in assets/logo.svg. It keeps its colours in the dark. */
export function Logo(): ReactNode {
  return (
    <Svg width={glyphSizes.thumbnail} height={glyphSizes.thumbnail} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={roles.light.accent} />
      <Path
        d="M24 68C42 68 32 48 48 48S54 28 72 28"
        fill="none"
        stroke={roles.light['on-accent']}
        strokeWidth={9}
        strokeLinecap="round"
      />
    </Svg>
  );
}
