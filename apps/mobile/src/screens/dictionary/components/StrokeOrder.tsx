import type { Character } from '@fudemichi/dictionary';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Line } from '../../../components/drawing/Line';
import { Layer, Paper } from '../../../components/drawing/Paper';
import { Replay } from '../../../components/drawing/Replay';
import { StrokeNumbers } from '../../../components/drawing/StrokeNumbers';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { joinPaths } from '../../../lib/strokePaths';
import { glyphSizes, guideMarks } from '../../../theme/tokens';

/** Writes the character once, then rests with its strokes numbered. A tap writes it again. */
export function StrokeOrder({ character }: { character: Character }): ReactNode {
  const [playing, setPlaying] = useState(!useReducedMotion());

  if (character.strokes.length === 0) {
    return (
      <Paper side={glyphSizes.page}>
        <View className="flex-1 items-center justify-center gap-2">
          <Text japanese type="hero" allowFontScaling={false}>
            {character.literal}
          </Text>
          <Text type="small" tone="soft-ink" className="text-center">
            No stroke order
          </Text>
        </View>
      </Paper>
    );
  }

  const outline = joinPaths(character.strokes);
  return (
    <Tappable
      aria-label={`${playing ? 'Stop' : 'Play'} the stroke order of ${character.literal}`}
      onPress={() => setPlaying(!playing)}
    >
      <Paper side={glyphSizes.page}>
        <Layer>
          <Line d={outline} tone={playing ? 'guide' : 'ink'} />
          {!playing && <StrokeNumbers character={character} size={guideMarks.numberOnPage} />}
        </Layer>
        {playing && <Replay shape={character} onEnd={() => setPlaying(false)} />}
      </Paper>
    </Tappable>
  );
}
