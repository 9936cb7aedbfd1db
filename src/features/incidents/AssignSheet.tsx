import { useState, type ReactElement } from 'react';

import { Button, ErrorText, OptionSheet, RoleBadge, type Option } from '../../components/ui';
import { formatIncidentTitle, ROLE_LABELS } from '../../helpers/labels';
import { useIncidentMutation } from '../../hooks/incidents/useIncidentMutation';
import { getErrorText } from '../../lib/errorText';
import type { Incident, ResponseRole } from '../../services/api/types';
import { suggestResponseRole } from './incidentDetailState';

type Props = { incident: Incident; onClose: () => void };

const ROLE_OPTIONS: Option<ResponseRole>[] = (['MED', 'REC'] as const).map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  leading: <RoleBadge role={role} isWide />,
}));

/** Visible while mounted, so each opening starts from the suggested role. */
export function AssignSheet({ incident, onClose }: Props): ReactElement {
  const [role, setRole] = useState(suggestResponseRole(incident));
  const { mutate, isPending, error } = useIncidentMutation(incident.id);

  return (
    <OptionSheet
      isVisible
      title="Assign to"
      subtitle={formatIncidentTitle(incident)}
      options={ROLE_OPTIONS}
      selectedValue={role}
      onSelect={setRole}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error && getErrorText(error)} />
          <Button
            label={`Assign to ${ROLE_LABELS[role]}`}
            isPending={isPending}
            onPress={() => mutate({ action: 'assign', role }, { onSuccess: onClose })}
          />
        </>
      }
    />
  );
}
