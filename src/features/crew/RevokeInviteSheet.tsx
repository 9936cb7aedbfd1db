import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ui';
import { useRevokeInvite } from '../../hooks/crew/useCrewActions';
import { getErrorCode } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';

function getRevocationErrorText(error: Error): string {
  return getErrorCode(error) === 'invalid_state'
    ? 'Someone has just joined with this code. Revoke their access under Members.'
    : getErrorText(error);
}

type Props = { code: string; onClose: () => void };

export function RevokeInviteSheet({ code, onClose }: Props): ReactElement {
  const { error, isPending, mutate } = useRevokeInvite(code);

  return (
    <ConfirmationSheet
      isVisible
      title={`Revoke ${code}?`}
      message="Nobody can join with this code any more."
      confirmLabel="Revoke invite"
      isDestructive
      isPending={isPending}
      error={error && getRevocationErrorText(error)}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
