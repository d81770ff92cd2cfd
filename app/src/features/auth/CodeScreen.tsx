import {
  authEndpoints,
  CODE_LIFETIME_MINUTES,
  normalizeCode,
} from '@atobanashi/contract/features/auth';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '../../core/context';
import type { ScreenProps } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { TextInput } from '../../ui/form/TextInput';
import { Column } from '../../ui/Layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SignInError } from './SignInError';

const COMPLETE_CODE_PATTERN = /^(\d{6}|\d{12})$/;

export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactNode {
  const { t } = useLingui();
  const { session, language } = useApp();
  const showToast = useToast();
  const [email] = useState(session.signInEmail);
  const [code, setCode] = useState('');

  const verification = useMutation({
    async mutationFn(typedCode: string) {
      const { token, user } = await session.callApi(authEndpoints.verifyCode, {
        email,
        code: typedCode,
      });
      await session.signIn(token, user);
    },
  });
  const resend = useMutation({
    mutationFn: () => session.callApi(authEndpoints.sendCode, { email, locale: language.locale }),
    onMutate: verification.reset,
    onSuccess() {
      // Autofill would append the new code to the old one.
      setCode('');
      showToast(t`We sent a new code.`);
    },
  });

  // A reload in the browser forgets the address.
  useEffect(() => {
    if (email === '') navigation.popTo('Welcome');
  }, [email, navigation]);

  function verifyCode(typedCode: string): void {
    if (verification.isPending || normalizeCode(typedCode) === '') return;
    resend.reset();
    verification.mutate(typedCode);
  }

  function changeCode(text: string): void {
    setCode(text);
    // Typing never submits by itself, because six digits may be the first half of twelve.
    const isPastedOrAutofilled = Math.abs(text.length - code.length) !== 1;
    if (isPastedOrAutofilled && COMPLETE_CODE_PATTERN.test(normalizeCode(text))) verifyCode(text);
  }

  return (
    <Screen title={t`Enter your code`}>
      <ScrollBody>
        <Column>
          <Text color="textMuted">{t`Enter the code that was sent to:`}</Text>
          <Text variant="heading">{email}</Text>
        </Column>
        <Field
          label={t`Code`}
          hint={t`It works for ${CODE_LIFETIME_MINUTES} minutes. If it hasn't arrived, check your spam folder.`}
        >
          <TextInput
            label={t`Code`}
            value={code}
            onChangeText={changeCode}
            onSubmitEditing={() => verifyCode(code)}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            style={styles.code}
          />
        </Field>
        <Column gap="sm">
          <SignInError error={verification.error ?? resend.error} />
          <Button
            label={t`Sign in`}
            isBusy={verification.isPending}
            isDisabled={code === ''}
            onPress={() => verifyCode(code)}
          />
          <Button
            variant="plain"
            label={t`Send a new code`}
            isBusy={resend.isPending}
            onPress={resend.mutate}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 26,
    letterSpacing: 5,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
