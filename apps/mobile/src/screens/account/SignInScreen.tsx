import { emailSchema } from '@fudemichi/protocol';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { reasonFor } from '../../api/client';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { LinkIcon, RefreshCwIcon } from '../../components/icons';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLastEmail } from '../../hooks/useAccount';
import { useAskForCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/routes';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const [typed, setTyped] = useState(useLastEmail() ?? '');
  const [error, setError] = useState<string | null>(null);
  const asking = useAskForCode();

  const change = (text: string): void => {
    setTyped(text);
    setError(null);
  };

  const send = (): void => {
    const { data: email, error: fault } = emailSchema.safeParse(typed);
    setError(fault?.issues[0].message ?? null);
    if (!email || asking.isPending) return;
    asking.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: failure => setError(reasonFor(failure)),
    });
  };

  return (
    <Page title="Sign in">
      <Scroll>
        <View className="gap-4 pt-5">
          {route.params?.refused && (
            <Note message="You were signed out. Your progress is still on this device." />
          )}
          <Field
            label="Email address"
            placeholder="name@example.com"
            autoFocus={!route.params?.refused}
            inputMode="email"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="send"
            submitBehavior="submit"
            value={typed}
            onChangeText={change}
            onSubmitEditing={send}
            error={error}
          />
          <Text tone="soft-ink">No password is needed. A new address gets a new account.</Text>
        </View>
        <Section title="With an account">
          <Row icon={RefreshCwIcon} title="Sync" detail="The same progress on all your devices" />
          <Row
            icon={LinkIcon}
            title="Study tools"
            detail="Write what you meet in other apps"
            hairline={false}
          />
        </Section>
      </Scroll>
      <Footer>
        <Button label="Email me a code" busy={asking.isPending} onPress={send} />
      </Footer>
    </Page>
  );
}
