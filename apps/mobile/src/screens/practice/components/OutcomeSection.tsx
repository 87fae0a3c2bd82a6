import { placementOf } from '@fudemichi/handwriting';
import { levelOf, millisUntilFading } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InkLine } from '../../../components/drawing/InkLine';
import { Line } from '../../../components/drawing/Line';
import { Layer, Paper } from '../../../components/drawing/Paper';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { WrittenByAiTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useOpenItem } from '../../../hooks/useOpenItem';
import { useProgressOf } from '../../../hooks/useProgress';
import { meaningOf } from '../../../lib/itemWording';
import type { Outcome } from '../../../lib/outcomes';
import { joinPaths, placementTransform } from '../../../lib/strokePaths';
import type { WrittenCharacter } from '../../../lib/turn';
import { percent, roughly } from '../../../lib/wording';
import { glyphSizes } from '../../../theme/tokens';

const NEXT_TIME = ['full outline', 'faded outline', 'first stroke only', 'from memory'];

function InkOverModel({ character, writing, mistakenFor }: WrittenCharacter): ReactNode {
  return (
    <View role="img" aria-label={character.literal} accessibilityLanguage="ja">
      <Paper side={glyphSizes.thumbnail}>
        <Layer>
          <Line
            d={joinPaths(character.strokes)}
            tone="guide"
            weight="underlay"
            transform={placementTransform(placementOf(writing))}
          />
          {writing.ink.map((stroke, index) => (
            <InkLine
              key={index}
              stroke={stroke}
              tone={mistakenFor || writing.missedStrokes.includes(index) ? 'wrong' : 'ink'}
            />
          ))}
        </Layer>
      </Paper>
    </View>
  );
}

function OutcomeRow({ strengthBefore, turn }: Outcome): ReactNode {
  const open = useOpenItem();
  const { itemId, item } = turn.exercise;
  const progress = useProgressOf()(itemId);
  const pictures = turn.written.map((written, index) => <InkOverModel key={index} {...written} />);
  const before = strengthBefore === null ? 'New' : percent(strengthBefore);
  const fades = progress ? ` · fades in ${roughly(millisUntilFading(progress))}` : '';
  return (
    <View>
      {item.kind !== 'char' && <View className="flex-row flex-wrap gap-1 pt-3">{pictures}</View>}
      <Row
        leading={item.kind === 'char' && pictures}
        title={meaningOf(item)}
        detail={`Next time: ${NEXT_TIME[levelOf(progress)]}`}
        onPress={() => open(itemId)}
      >
        {item.kind === 'phrase' && item.writtenByAi && (
          <View className="flex-row py-1">
            <WrittenByAiTag />
          </View>
        )}
        <Text tone="soft-ink">{`${before} → 100%${fades}`}</Text>
      </Row>
    </View>
  );
}

export function OutcomeSection({
  title,
  outcomes,
}: {
  title: string;
  outcomes: Outcome[];
}): ReactNode {
  if (outcomes.length === 0) return null;
  return (
    <Section title={title}>
      {outcomes.map(outcome => (
        <OutcomeRow key={outcome.turn.exercise.itemId} {...outcome} />
      ))}
    </Section>
  );
}
