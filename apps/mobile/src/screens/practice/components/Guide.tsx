import { placementOf } from '@fudemichi/handwriting';
import { LEVEL } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { Line } from '../../../components/drawing/Line';
import { StrokeNumbers } from '../../../components/drawing/StrokeNumbers';
import { BOX, joinPaths, placementTransform } from '../../../lib/strokePaths';
import type { Turn } from '../../../lib/turn';
import { useColors } from '../../../theme/colors';
import { guideMarks } from '../../../theme/tokens';

/** The expected stroke, where the learner's own ink puts it, with a dot at its start. */
function ShownStroke({ turn: { blank, writing } }: { turn: Turn }): ReactNode {
  const colors = useColors();
  const index = writing.ink.length;
  const [x, y] = writing.model.strokes[index][0];
  return (
    <G
      testID={writing.revealed ? 'revealed stroke' : 'first stroke'}
      transform={placementTransform(placementOf(writing))}
    >
      {writing.revealed ? (
        <Line d={blank.character.strokes[index]} tone="accent" opacity={guideMarks.fadedOpacity} />
      ) : (
        <Line d={blank.character.strokes[index]} tone="guide" />
      )}
      <Circle cx={x * BOX} cy={y * BOX} r={guideMarks.dot} fill={colors.accent} />
    </G>
  );
}

/** As much of the model as the item's level allows. */
export function Guide({ turn }: { turn: Turn }): ReactNode {
  const { level, writing } = turn;
  const { character } = turn.blank;
  const unwritten = joinPaths(character.strokes.slice(writing.ink.length));
  const hintsFirstStroke = level === LEVEL.firstStroke && writing.ink.length === 0;
  return (
    <>
      {level === LEVEL.outline && (
        <G testID="full outline">
          <Line d={unwritten} tone="guide" />
          <StrokeNumbers character={character} next={writing.ink.length} />
        </G>
      )}
      {level === LEVEL.faded && (
        <G testID="faded outline">
          <Line d={unwritten} tone="guide" opacity={guideMarks.fadedOpacity} />
        </G>
      )}
      {(writing.revealed || hintsFirstStroke) && <ShownStroke turn={turn} />}
    </>
  );
}
