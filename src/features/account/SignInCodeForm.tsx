import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  ButtonRow,
  CODE_LENGTH,
  CodeField,
  Text,
  useBackButton,
} from '../../components/ui';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/session/useSignIn';
import { getErrorCode } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';

type Props = { email: string; onChangeEmail: () => void };

export function SignInCodeForm({ email, onChangeEmail }: Props): ReactElement {
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const verification = useVerifySignInCode(email);
  const codeRequest = useRequestSignInCode();
  useBackButton(onChangeEmail);

  function submitCode(submittedCode: string): void {
    if (verification.isPending) return;
    if (submittedCode.length < CODE_LENGTH) return setErrorText('Enter all 6 digits.');
    setErrorText(null);
    verification.mutate(submittedCode, {
      onError(error) {
        setErrorText(getErrorText(error));
        // Any other failure keeps the code, so that it can be sent again.
        if (getErrorCode(error) === 'invalid_code') setCode('');
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorText(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    setErrorText(null);
    codeRequest.mutate(email, {
      onSuccess: () => setCode(''),
      onError: (error) => setErrorText(getErrorText(error)),
    });
  }

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          Check your email
        </Text>
        <Text variant="label" tone="secondary" aria-live="polite">
          {codeRequest.isSuccess ? 'We sent a new code to ' : 'We sent a code to '}
          <Text variant="label" isBold>
            {email}
          </Text>
          . It works for 10 minutes.
        </Text>
      </View>
      <CodeField
        label="Sign-in code"
        kind="digits"
        autoFocus
        value={code}
        error={errorText}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <Button label="Sign in" isPending={verification.isPending} onPress={() => submitCode(code)} />
      <ButtonRow>
        <Button label="Change email" variant="link" size="small" onPress={onChangeEmail} />
        <Button
          label="Resend code"
          variant="link"
          size="small"
          isPending={codeRequest.isPending}
          onPress={resendCode}
        />
      </ButtonRow>
    </>
  );
}
