import { CODE_LENGTH, CODE_MINUTES } from '@fudemichi/protocol';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Footer } from '../../components/Footer';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useCodeCheck } from '../../hooks/useSignIn';
import { codeIn } from '../../lib/typedCode';
import type { ScreenProps } from '../../navigation/routes';
import { OwnerSheet } from './components/OwnerSheet';
import { ResendButton } from './components/ResendButton';

/** This screen and the one that asked for the address. */
const SIGN_IN_SCREENS = 2;

export function CodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const check = useCodeCheck(email);
  const account = useAccount();

  useEffect(() => {
    if (account) navigation.pop(SIGN_IN_SCREENS);
  }, [account, navigation]);

  const change = (text: string): void => {
    const digits = codeIn(text, code);
    if (check.isBusy || digits === code) return;
    setCode(digits);
    check.clearError();
    if (digits.length === CODE_LENGTH) check.submit(digits);
  };

  return (
    <Page title="Your code">
      <Scroll>
        <View className="gap-4 pt-5">
          <Field
            label={`${CODE_LENGTH}-digit code`}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChangeText={change}
            error={check.error}
          />
          <Text type="prose" tone="soft-ink">
            We emailed a code to <Text type="prose">{email}</Text>. It works for {CODE_MINUTES}{' '}
            minutes. If it does not come, look in your spam folder.
          </Text>
          <ResendButton email={email} onSent={() => change('')} />
        </View>
      </Scroll>
      <Footer>
        <Button
          label="Sign in"
          disabled={code.length !== CODE_LENGTH}
          busy={check.isBusy}
          onPress={() => check.submit(code)}
        />
      </Footer>
      {check.question && <OwnerSheet question={check.question} onCancelled={navigation.goBack} />}
    </Page>
  );
}
