import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { GlyphLine } from '../../components/items/GlyphLine';
import { BarePage } from '../../components/Page';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useHasLasted } from '../../hooks/useHasLasted';
import { usePractise } from '../../hooks/useStartSession';
import { confusedIds, outcomesOf } from '../../lib/outcomes';
import type { ScreenProps } from '../../navigation/routes';
import { motion } from '../../theme/tokens';
import { OutcomeSection } from './components/OutcomeSection';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const practise = usePractise();
  // Done lies where Finish did, and a double tap there must not close this screen unseen.
  const settled = useHasLasted(motion.doubleTapMs);
  const outcomes = outcomesOf(route.params.turns);
  const correct = outcomes.filter(outcome => outcome.correct);
  const confused = confusedIds(route.params.turns);

  return (
    <BarePage>
      <Scroll>
        <View className="gap-1 pt-6">
          <Text role="heading" type="display">
            {correct.length > 0
              ? `${correct.length} of ${outcomes.length} written well`
              : 'It comes with practice'}
          </Text>
          <Text type="prose" tone="soft-ink">
            Your writing is shown over the model.
          </Text>
        </View>
        <OutcomeSection title="Missed" outcomes={outcomes.filter(outcome => !outcome.correct)} />
        {confused.length > 0 && (
          <Section title="Easily confused">
            <Row detail="Practise them together" onPress={() => practise('similar', confused)}>
              <GlyphLine itemIds={confused} />
            </Row>
          </Section>
        )}
        <OutcomeSection title="Correct" outcomes={correct} />
      </Scroll>
      <Footer>
        <Button label="Done" disabled={!settled} onPress={navigation.goBack} />
      </Footer>
    </BarePage>
  );
}
