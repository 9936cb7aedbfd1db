import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { useOverrideBlock } from '../../hooks/clearance/useClearanceActions';
import { getErrorCode } from '../../lib/errors';
import { inputLimits } from '../../services/api/inputLimits';
import { NoteSheet } from './NoteSheet';

const NEW_INCIDENT_TEXT = 'Another Critical incident came in. Cancel and check it first.';

type Props = { stageId: string; blockingIncidentIds: string[] };

export function OverrideAction({ stageId, blockingIncidentIds }: Props): ReactElement {
  // Fixed when the sheet opens, so that an incident arriving behind it is not overridden unseen.
  const [incidentIds, setIncidentIds] = useState<string[] | null>(null);
  const override = useOverrideBlock(stageId);
  const isOutdated = getErrorCode(override.error) === 'clearance_blocked';
  const incidentCount = formatCount(incidentIds?.length ?? 0, 'Critical incident');

  function openSheet(): void {
    override.reset();
    setIncidentIds(blockingIncidentIds);
  }

  return (
    <>
      <Button label="Override the block" variant="secondary" onPress={openSheet} />
      <NoteSheet
        isVisible={incidentIds !== null}
        title="Override the block?"
        message={`The release can then go ahead past ${incidentCount}. A new one blocks it again. Everyone sees your reason.`}
        fieldLabel="Reason"
        maxLength={inputLimits.ClearanceOverrideCreate.reason.maxLength}
        requiredMessage="Type why it is safe to go ahead."
        confirmLabel="Override"
        isDestructive
        mutation={override}
        errorText={isOutdated ? NEW_INCIDENT_TEXT : undefined}
        onConfirm={(reason) =>
          override.mutate({ reason, incidentIds }, { onSuccess: () => setIncidentIds(null) })
        }
        onClose={() => setIncidentIds(null)}
      />
    </>
  );
}
