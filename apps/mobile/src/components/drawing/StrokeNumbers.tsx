import type { Character } from '@fudemichi/dictionary';
import { memo, type ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { fonts, guideMarks } from '../../theme/tokens';

interface Props {
  character: Character;
  /** The stroke to write now, from 0. It is green, and those before it have no number. */
  next?: number;
  size?: number;
}

interface NumberProps {
  position: [x: number, y: number];
  number: number;
  size: number;
  isNext: boolean;
}

const StrokeNumber = memo(({ position: [x, y], number, size, isNext }: NumberProps): ReactNode => {
  const fill = useColors()[isNext ? 'accent' : 'soft-ink'];
  return (
    <SvgText x={x} y={y} fontFamily={fonts.semibold} fontSize={size} fill={fill}>
      {number}
    </SvgText>
  );
});

export function StrokeNumbers({
  character,
  next = -1,
  size = guideMarks.number,
}: Props): ReactNode {
  return character.numberPositions.map(
    (position, index) =>
      index >= next && (
        <StrokeNumber
          key={index}
          position={position}
          number={index + 1}
          size={size}
          isNext={index === next}
        />
      ),
  );
}
