import type { ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { useRevocationNotice } from '../../hooks/events/useRevocationNotice';

export function RevocationBanner(): ReactElement | null {
  const { revokedEventName, dismissNotice } = useRevocationNotice();
  if (revokedEventName === null) return null;

  return (
    <Banner
      tone="warning"
      title={`You’re no longer in ${revokedEventName}`}
      message="HQ removed your access, so you get no alerts from it. Ask them if this is a mistake."
      onDismiss={dismissNotice}
    />
  );
}
