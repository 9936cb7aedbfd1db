import { type ReactElement, useState } from 'react';

import { Button, ButtonRow, ErrorText } from '../../components/ui';
import { useDecideRelease } from '../../hooks/clearance/useClearanceActions';
import { getErrorText } from '../../lib/errorText';
import { inputLimits } from '../../services/api/inputLimits';
import type { ClearanceRequest } from '../../services/api/types';
import { NoteSheet } from './NoteSheet';

const REJECTION_TEXTS = {
  title: 'Reject the request?',
  message: 'RACB is told at once and can ask again.',
  confirmLabel: 'Reject request',
};

const WITHDRAWAL_TEXTS = {
  title: 'Withdraw the approval?',
  message: 'The release disappears from the 0 car’s phone. Confirm it by radio too.',
  confirmLabel: 'Withdraw',
};

type Props = { request: ClearanceRequest; isBlocked: boolean };

/** HQ's buttons: Reject and Approve for a pending request, Withdraw for an approved one. */
export function DecisionAction({ request, isBlocked }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const approval = useDecideRelease(request.id);
  const rejection = useDecideRelease(request.id);
  const isApproved = request.state === 'approved';

  return (
    <>
      {!isApproved && approval.error && (
        <ErrorText message={getErrorText(approval.error)} isOnPanel />
      )}
      <ButtonRow>
        <Button
          label={isApproved ? 'Withdraw approval' : 'Reject'}
          variant="onPanel"
          onPress={() => setIsSheetVisible(true)}
        />
        {!isApproved && (
          <Button
            label="Approve"
            isDisabled={isBlocked}
            isPending={approval.isPending}
            onPress={() => approval.mutate({ approved: true })}
          />
        )}
      </ButtonRow>
      <NoteSheet
        {...(isApproved ? WITHDRAWAL_TEXTS : REJECTION_TEXTS)}
        isVisible={isSheetVisible}
        fieldLabel="Reason (optional)"
        maxLength={inputLimits.ClearanceDecision.note.maxLength}
        isDestructive
        mutation={rejection}
        onConfirm={(note) => rejection.mutate({ approved: false, note })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
