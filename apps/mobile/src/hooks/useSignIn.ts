import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { revokeToken, verifyCode } from '../api/accounts';
import { reasonFor } from '../api/client';
import { useApi } from '../api/useApi';
import { signedOut, type Account } from '../store/account/account';
import {
  askForCode,
  otherOwner,
  signIn,
  type Admission,
  type DeviceRows,
} from '../store/account/signIn';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Offline, these fail at once and say so. Left to wait, they would act long after the tap. */
const AT_ONCE = { networkMode: 'always', gcTime: 0 } as const;

/** Mails a code to an address. */
export function useAskForCode(): UseMutationResult<void, Error, string> {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: email => dispatch(askForCode(email)), ...AT_ONCE });
}

/** Asked when the device holds the rows of another account than the one signing in. */
export interface OwnerQuestion {
  owner: Account;
  newcomer: Account;
  answer(rows: DeviceRows): void;
  cancel(): void;
}

interface CodeCheck {
  submit(code: string): void;
  isBusy: boolean;
  error: string | null;
  clearError(): void;
  question: OwnerQuestion | null;
}

/** Signs in with the mailed code. */
export function useCodeCheck(email: string): CodeCheck {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<OwnerQuestion | null>(null);

  const entry = useMutation({
    mutationFn: ({ admission, rows }: { admission: Admission; rows: DeviceRows }) =>
      dispatch(signIn(admission, rows)),
    ...AT_ONCE,
  });
  const check = useMutation({
    mutationFn: async (code: string): Promise<Admission> => {
      const { token, account_id } = await verifyCode(api, { email, code });
      return { token, account: { id: account_id, email } };
    },
    ...AT_ONCE,
  });

  function enterOrAsk(admission: Admission): void {
    const answer = (rows: DeviceRows): void => {
      setQuestion(null);
      entry.mutate({ admission, rows });
    };
    const cancel = (): void => {
      setQuestion(null);
      void revokeToken(api, admission.token);
    };
    const owner = dispatch(otherOwner(admission.account));
    if (owner) setQuestion({ owner, newcomer: admission.account, answer, cancel });
    else answer('merge');
  }

  const failure = check.error ?? entry.error;
  return {
    submit: code => check.mutate(code, { onSuccess: enterOrAsk }),
    isBusy: check.isPending || entry.isPending,
    error: failure && reasonFor(failure),
    clearError: () => [check, entry].forEach(step => step.reset()),
    question,
  };
}

/** The one place where a refused token leads to the sign-in screen. */
export function useReturnToSignIn({ paused }: { paused: boolean }): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isRefused = useAppSelector(state => state.account.standing === 'refused');
  useEffect(() => {
    if (!isRefused || paused) return;
    dispatch(signedOut());
    navigation.navigate('SignIn', { refused: true });
  }, [dispatch, navigation, isRefused, paused]);
}
