import type { Stroke } from '@fudemichi/handwriting';
import { memo, type ReactNode } from 'react';
import { inkPath } from '../../lib/strokePaths';
import type { ColorRole } from '../../theme/tokens';
import { Line } from './Line';

/** One of the learner's strokes. Its path is worked out once, not again with each new stroke. */
export const InkLine = memo(({ stroke, tone }: { stroke: Stroke; tone?: ColorRole }): ReactNode => (
  <Line d={inkPath(stroke)} tone={tone} />
));
