import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Glyph } from '../../components/drawing/Glyph';
import { CheckIcon, LinkIcon } from '../../components/icons';
import { Logo } from '../../components/Logo';
import { Note } from '../../components/Note';
import { BarePage } from '../../components/Page';
import { GlyphSizedPictogram } from '../../components/Pictogram';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCharacters } from '../../hooks/dictionaryReads';
import { useAccount, useHasServer } from '../../hooks/useAccount';
import { useFinishOnboarding } from '../../hooks/useFinishOnboarding';
import type { ScreenProps } from '../../navigation/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const finish = useFinishOnboarding();
  const hasServer = useHasServer();
  const account = useAccount();
  const [kana, kanji] = useCharacters('あ山').data ?? [];
  const startWithTool = (): void => {
    finish();
    navigation.navigate('Connections');
  };
  return (
    <BarePage>
      <Scroll>
        <View className="gap-2 pb-6 pt-10">
          <Logo />
          <Text role="heading" type="hero" maxFontSizeMultiplier={1.5} className="pt-4">
            Learn to write,{'\n'}at your own pace.
          </Text>
          <Text type="prose" tone="soft-ink">
            Trace first. The guide fades as you remember.
          </Text>
        </View>
        {account && (
          <Note icon={CheckIcon} tone="accent" message={`Signed in as ${account.email}`} />
        )}
        <Section title="Where would you like to start?">
          <View className="rounded-card border border-hairline bg-raised px-4">
            <Row
              leading={kana && <Glyph shape={kana} />}
              title="Kana Path"
              detail="Hiragana, then katakana"
              onPress={() => finish('kana')}
            />
            <Row
              leading={kanji && <Glyph shape={kanji} />}
              title="A kanji path"
              detail="By JLPT level or school year"
              hairline={hasServer}
              onPress={() => navigation.navigate('FirstKanjiPath')}
            />
            {hasServer && (
              <Row
                leading={<GlyphSizedPictogram icon={LinkIcon} />}
                title="Connect a study tool"
                detail="Write what you meet there"
                hairline={false}
                onPress={startWithTool}
              />
            )}
          </View>
        </Section>
        <View className="grow justify-end pt-6">
          <ButtonRow>
            {hasServer && !account && (
              <Button
                kind="plain"
                label="Sign in to sync"
                onPress={() => navigation.navigate('SignIn')}
              />
            )}
            {account ? (
              <Button label="Continue" onPress={finish} />
            ) : (
              <Button kind="plain" label="Skip for now" onPress={finish} />
            )}
          </ButtonRow>
        </View>
      </Scroll>
    </BarePage>
  );
}
