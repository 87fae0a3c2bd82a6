import type { Character } from '@fudemichi/dictionary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line } from '../../../components/drawing/Line';
import { Layer, Paper } from '../../../components/drawing/Paper';
import { Text } from '../../../components/Text';
import { meaningOf } from '../../../lib/itemWording';
import { joinPaths } from '../../../lib/strokePaths';
import { space } from '../../../theme/tokens';

interface Props {
  side: number;
  asked: Character;
  lookAlike: Character;
}

/** Takes the canvas's place when a look-alike was written. */
export function Comparison({ side, asked, lookAlike }: Props): ReactNode {
  const halves = [
    { character: asked, title: 'Asked for', tone: 'accent' },
    { character: lookAlike, title: 'You wrote', tone: 'wrong' },
  ] as const;
  return (
    <View className="justify-center" style={{ width: side, height: side }}>
      <View className="flex-row gap-3">
        {halves.map(({ character, title, tone }) => (
          <View
            key={title}
            accessible
            role="img"
            aria-label={`${title} ${character.literal}, ${meaningOf(character)}`}
            className="flex-1 items-center gap-1"
          >
            <Text type="label" tone={tone}>
              {title}
            </Text>
            <Paper side={(side - space[3]) / 2}>
              <Layer>
                <Line d={joinPaths(character.strokes)} tone={tone} />
              </Layer>
            </Paper>
            <Text tone="soft-ink" numberOfLines={2} className="text-center">
              {meaningOf(character)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
