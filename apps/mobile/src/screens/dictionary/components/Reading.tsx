import { pitchPattern } from '@fudemichi/japanese';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/colors';
import { pitchPicture } from '../../../theme/tokens';

/** The particle is what tells 柿 (kaki ga, level) from 垣 (kaki ga, falling). */
const PARTICLE = 'が';

function PitchPicture({ text, drop }: { text: string; drop: number }): ReactNode {
  const { ink, page } = useColors();
  const { morae, particleHigh } = pitchPattern(text, drop);
  const beats = [...morae, { text: PARTICLE, high: particleHigh }];
  const dots = beats.map(({ high }, index) => ({
    x: `${(100 * (index + 0.5)) / beats.length}%`,
    y: high ? pitchPicture.high : pitchPicture.low,
  }));
  const pitch = drop === 0 ? 'the pitch does not fall' : `the pitch falls after beat ${drop}`;
  const pen = { stroke: ink, strokeWidth: pitchPicture.line };

  return (
    <View
      accessible
      role="img"
      aria-label={`${text}: ${pitch}`}
      className="max-w-full"
      style={{ width: beats.length * pitchPicture.beat }}
    >
      <Svg width="100%" height={pitchPicture.height}>
        {dots.slice(1).map(({ x, y }, index) => (
          <Line key={index} x1={dots[index].x} y1={dots[index].y} x2={x} y2={y} {...pen} />
        ))}
        {dots.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={pitchPicture.dot}
            fill={index < morae.length ? ink : page}
            {...pen}
          />
        ))}
      </Svg>
      <View className="flex-row">
        {beats.map((beat, index) => (
          <Text
            key={index}
            tone={index < morae.length ? 'ink' : 'soft-ink'}
            className="flex-1 text-center"
          >
            {beat.text}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A word's reading, with a picture for each accent it has. The furigana setting never hides it. */
export function Reading({ text, pitchDrops }: { text: string; pitchDrops: number[] }): ReactNode {
  if (pitchDrops.length === 0)
    return (
      <Text japanese type="japanese">
        {text}
      </Text>
    );
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-4 gap-y-2">
      {pitchDrops.map(drop => (
        <PitchPicture key={drop} text={text} drop={drop} />
      ))}
    </View>
  );
}
