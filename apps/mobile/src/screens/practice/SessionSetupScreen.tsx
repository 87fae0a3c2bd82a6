import type { Path } from '@fudemichi/dictionary';
import { SESSION_SIZES } from '@fudemichi/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Footer } from '../../components/Footer';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePaths } from '../../hooks/dictionaryReads';
import { useSessionSetup } from '../../hooks/useSessionSetup';
import { useAllowance } from '../../hooks/useStartSession';
import { counted } from '../../lib/wording';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { SourceRow } from './components/SourceRow';

const SIZES = SESSION_SIZES.map(size => ({ value: size, label: String(size) }));

function SetupForm({
  paths,
  preset,
}: {
  paths: Path[];
  preset: Routes['SessionSetup'];
}): ReactNode {
  const { sources, chosen, choose, size, setSize, start } = useSessionSetup(paths, preset);
  const { freeLeft } = useAllowance();
  return (
    <>
      <Scroll>
        <Section title="What to write">
          <View role="radiogroup" aria-label="What to write">
            {sources.map(source => (
              <SourceRow
                key={source.key}
                source={source}
                chosen={source === chosen}
                onPress={() => choose(source.key)}
              />
            ))}
          </View>
        </Section>
        <Section title="How many, at most">
          <Chips<number> label="How many" options={SIZES} chosen={size} onChoose={setSize} />
        </Section>
      </Scroll>
      <Footer>
        {freeLeft !== null && (
          <Text tone="soft-ink" className="text-center">
            {counted(freeLeft, 'free session')} left today
          </Text>
        )}
        <Button label="Start" onPress={start} />
      </Footer>
    </>
  );
}

export function SessionSetupScreen({ route }: ScreenProps<'SessionSetup'>): ReactNode {
  return (
    <Page title="New session">
      <Loaded query={usePaths()}>
        {paths => <SetupForm paths={paths} preset={route.params} />}
      </Loaded>
    </Page>
  );
}
