import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { joinPaths, VIEW_BOX } from '../../lib/strokePaths';
import { glyphSizes, type ColorRole } from '../../theme/tokens';
import { Text } from '../Text';
import { Line } from './Line';

export interface Shape {
  literal: string;
  strokes: readonly string[];
}

interface Props {
  shape: Shape;
  size?: keyof typeof glyphSizes;
  tone?: ColorRole;
}

/** A character drawn from its strokes, as the learner will write it. One with none is set in type. */
export const Glyph = memo(
  ({ shape: { literal, strokes }, size = 'row', tone }: Props): ReactNode => {
    const side = glyphSizes[size];
    return (
      <View
        role="img"
        aria-label={literal}
        accessibilityLanguage="ja"
        className="items-center justify-center"
        style={{ width: side, height: side }}
      >
        {strokes.length > 0 ? (
          <Svg width={side} height={side} viewBox={VIEW_BOX}>
            <Line d={joinPaths(strokes)} tone={tone} weight="glyph" />
          </Svg>
        ) : (
          <Text type="display" tone={tone} allowFontScaling={false}>
            {literal}
          </Text>
        )}
      </View>
    );
  },
);
