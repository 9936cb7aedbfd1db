import type { ReactElement } from 'react';

import { Banner, ConfirmationSheet } from '../../components/ui';
import { useQueueSummary } from '../../hooks/reports/useQueueSummary';
import { useReportDrafts } from '../../hooks/reports/useReportDrafts';
import { useSignOut } from '../../hooks/session/useSignOut';
import { getSignOutWarning } from './describeQueue';

type Props = { isVisible: boolean; onClose: () => void };

export function SignOutSheet(props: Props): ReactElement {
  const signOut = useSignOut();
  const warning = getSignOutWarning(useQueueSummary(), useReportDrafts().length);

  return (
    <ConfirmationSheet
      {...props}
      title="Sign out?"
      message="Alerts stop, and you need signal and your email to sign in again."
      confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive
      onConfirm={signOut}
    >
      {warning && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={warning}
          message="Anything unsent stays on this phone until you sign in here again. Use the radio if it’s urgent."
        />
      )}
    </ConfirmationSheet>
  );
}
