import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text, TextField } from '../../components/ui';
import { useRequestSignInCode } from '../../hooks/session/useSignIn';
import { getErrorCode } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';

const INVALID_EMAIL_TEXT = 'Enter your full email address, like you@example.org.';

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

function getRequestErrorText(error: Error): string {
  return getErrorCode(error) === 'invalid_input' ? INVALID_EMAIL_TEXT : getErrorText(error);
}

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactElement {
  const [text, setText] = useState(initialEmail);
  const [errorText, setErrorText] = useState<string | null>(null);
  const codeRequest = useRequestSignInCode();

  function submitEmail(): void {
    if (codeRequest.isPending) return;
    const email = text.trim();
    // The server validates the address. This check only saves a request that cannot succeed.
    if (!email.includes('@')) return setErrorText(INVALID_EMAIL_TEXT);
    setErrorText(null);
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setErrorText(getRequestErrorText(error)),
    });
  }

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          Sign in
        </Text>
        <Text variant="label" tone="secondary">
          We’ll email you a 6-digit code.
        </Text>
      </View>
      <TextField
        label="Email"
        isLabelHidden
        icon="mail-outline"
        placeholder="you@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={text}
        error={errorText}
        onChangeText={(value) => {
          setText(value);
          setErrorText(null);
        }}
        onSubmitEditing={submitEmail}
      />
      <Button label="Send code" isPending={codeRequest.isPending} onPress={submitEmail} />
    </>
  );
}
