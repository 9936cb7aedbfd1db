import { useState, type ReactElement } from 'react';

import { Button, CODE_LENGTH, CodeField, Text } from '../../components/ui';
import { useRedeemInvite } from '../../hooks/events/useRedeemInvite';
import { getErrorCode } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import type { MemberEvent } from '../../services/api/types';

type Props = { autoFocus?: boolean; onJoin: (event: MemberEvent) => void };

export function InviteCodeForm({ autoFocus, onJoin }: Props): ReactElement {
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const redemption = useRedeemInvite(onJoin);
  const isInviteInvalid = errorText !== null && getErrorCode(redemption.error) === 'invite_invalid';

  function submitCode(): void {
    if (redemption.isPending) return;
    redemption.reset();
    if (code.length < CODE_LENGTH) return setErrorText('Enter all 6 characters.');
    setErrorText(null);
    redemption.mutate(code, { onError: (error) => setErrorText(getErrorText(error)) });
  }

  return (
    <>
      <CodeField
        label="Invite code"
        kind="alphanumeric"
        autoFocus={autoFocus}
        value={code}
        error={errorText}
        onChangeText={(value) => {
          setCode(value);
          setErrorText(null);
        }}
        onSubmitEditing={submitCode}
      />
      {isInviteInvalid && (
        <Text variant="label" tone="secondary">
          A code works once and can expire. Check it, or ask your organiser for a new one.
        </Text>
      )}
      <Button label="Join event" isPending={redemption.isPending} onPress={submitCode} />
    </>
  );
}
