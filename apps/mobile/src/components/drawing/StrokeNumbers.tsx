import type { Character } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { fonts, guideMarks } from '../../theme/tokens';

interface Props {
  character: Character;
  /** The stroke to write now, from 0. It is green, and those before it have no number. */
  next?: number;
  size?: number;
}

export function StrokeNumbers({
  character,
  next = -1,
  size = guideMarks.number,
}: Props): ReactNode {
  const colors = useColors();
  return character.numberPositions.map(
    ([x, y], index) =>
      index >= next && (
        <SvgText
          key={index}
          x={x}
          y={y}
          fontFamily={fonts.semibold}
          fontSize={size}
          fill={index === next ? colors.accent : colors['soft-ink']}
        >
          {index + 1}
        </SvgText>
      ),
  );
}
