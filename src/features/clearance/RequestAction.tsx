import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui';
import { formatStageCode } from '../../helpers/labels';
import { useRequestRelease } from '../../hooks/clearance/useClearanceActions';
import { inputLimits } from '../../services/api/inputLimits';
import type { Stage } from '../../services/api/types';
import { NoteSheet } from './NoteSheet';

type Props = { stage: Stage; isBlocked: boolean };

export function RequestAction({ stage, isBlocked }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const request = useRequestRelease(stage.id);

  return (
    <>
      <Button
        label="Request release"
        icon="flag"
        isDisabled={isBlocked}
        onPress={() => setIsSheetVisible(true)}
      />
      <NoteSheet
        isVisible={isSheetVisible}
        title={`Request release of ${formatStageCode(stage)}`}
        message="HQ gets your request at once and approves or rejects it."
        fieldLabel="Note for HQ (optional)"
        maxLength={inputLimits.ClearanceRequestCreate.note.maxLength}
        confirmLabel="Send request"
        mutation={request}
        onConfirm={request.mutate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
