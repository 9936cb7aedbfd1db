import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, ConfirmationSheet, ErrorText } from '../../components/ui';
import { useIncidentMutation } from '../../hooks/incidents/useIncidentMutation';
import { getErrorText } from '../../lib/errorText';
import type { Incident } from '../../services/api/types';
import { AssignSheet } from './AssignSheet';

type Props = { incident: Incident };

/** HQ's actions on an unresolved incident. */
export function ControlActions({ incident }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'assign' | 'resolve' | null>(null);
  const { mutate, isPending, error } = useIncidentMutation(incident.id);
  const errorText = error && `Not resolved. ${getErrorText(error)}`;
  const closeSheet = (): void => setOpenSheet(null);
  const resolveIncident = (): void => mutate({ action: 'resolve' }, { onSuccess: closeSheet });

  return (
    <>
      {openSheet === null && <ErrorText message={errorText} />}
      <ButtonRow>
        <Button
          label={incident.assignedRole ? 'Reassign' : 'Assign'}
          variant="secondary"
          isDisabled={isPending}
          onPress={() => setOpenSheet('assign')}
        />
        <Button
          label="Resolve"
          icon="checkmark"
          isPending={isPending}
          // Resolving a Critical incident can let cars start, so a stray tap must not do it.
          onPress={incident.severity === 3 ? () => setOpenSheet('resolve') : resolveIncident}
        />
      </ButtonRow>
      {openSheet === 'assign' && <AssignSheet incident={incident} onClose={closeSheet} />}
      <ConfirmationSheet
        isVisible={openSheet === 'resolve'}
        title="Resolve this Critical incident?"
        message="Crews stop getting alerts for it, and it no longer blocks the stage’s release."
        confirmLabel="Resolve incident"
        isPending={isPending}
        error={errorText}
        onConfirm={resolveIncident}
        onClose={closeSheet}
      />
    </>
  );
}
