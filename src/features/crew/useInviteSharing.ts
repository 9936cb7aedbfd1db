import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useTimeout } from '../../hooks/useTimeout';
import type { Invite } from '../../services/api/types';
import { formatInvitation } from './invites';

const COPIED_LABEL_DURATION_MS = 2000;

type InviteSharing = {
  isCopied: boolean;
  errorText: string | null;
  shareInvite: () => Promise<void>;
  copyCode: () => Promise<void>;
};

export function useInviteSharing(invite: Invite): InviteSharing {
  const { shareText } = useServices().device;
  const event = useOpenEvent();
  const [isCopied, setIsCopied] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  useTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS, isCopied);

  async function shareInvite(): Promise<void> {
    setErrorText(null);
    await shareText(formatInvitation(invite, event)).catch(() =>
      setErrorText('Can’t share from this phone. Copy the code instead.'),
    );
  }

  async function copyCode(): Promise<void> {
    const isSuccess = await setStringAsync(invite.code).catch(() => false);
    setIsCopied(isSuccess);
    setErrorText(isSuccess ? null : 'Can’t copy on this phone. Share the code instead.');
  }

  return { isCopied, errorText, shareInvite, copyCode };
}
