import type { ReactElement } from 'react';

import { Button, ErrorText } from '../../components/ui';
import { useIncidentMutation } from '../../hooks/incidents/useIncidentMutation';
import { getErrorText } from '../../lib/errorText';

type Props = { incidentId: string; action: keyof typeof ACTIONS };

const ACTIONS = {
  ack: {
    button: { label: 'Acknowledge', icon: 'checkmark', size: 'gloved' },
    failureText: 'Not acknowledged.',
  },
  reopen: {
    button: { label: 'Reopen', icon: 'refresh', variant: 'secondary' },
    failureText: 'Not reopened.',
  },
} as const;

export function IncidentActionButton({ incidentId, action }: Props): ReactElement {
  const { mutate, isPending, error } = useIncidentMutation(incidentId);
  const { button, failureText } = ACTIONS[action];
  return (
    <>
      <ErrorText message={error && `${failureText} ${getErrorText(error)}`} />
      <Button {...button} isPending={isPending} onPress={() => mutate({ action })} />
    </>
  );
}
