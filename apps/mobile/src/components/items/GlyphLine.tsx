import { literalOf } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useCharacters } from '../../hooks/dictionaryReads';
import { BOX, joinPaths } from '../../lib/strokePaths';
import { glyphSizes } from '../../theme/tokens';
import { Line } from '../drawing/Line';

const STEP = 1.15 * BOX;

/** A few characters side by side, as one drawing. It shrinks where they do not fit. */
export function GlyphLine({ itemIds }: { itemIds: readonly string[] }): ReactNode {
  const literals = itemIds.map(literalOf);
  const { data: characters } = useCharacters(literals.join(''));
  return (
    <View role="img" aria-label={literals.join(' ')} accessibilityLanguage="ja">
      <Svg
        width="100%"
        height={glyphSizes.inline}
        viewBox={`0 0 ${literals.length * STEP} ${BOX}`}
        preserveAspectRatio="xMinYMid meet"
      >
        {characters?.map(({ strokes }, index) => (
          <Line
            key={index}
            d={joinPaths(strokes)}
            weight="glyph"
            transform={`translate(${index * STEP} 0)`}
          />
        ))}
      </Svg>
    </View>
  );
}
