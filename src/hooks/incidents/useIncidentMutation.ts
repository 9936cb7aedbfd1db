import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { Incident, ResponseRole } from '../../services/api/types';

type IncidentCommand =
  { action: 'mark-seen' | 'ack' | 'resolve' | 'reopen' } | { action: 'assign'; role: ResponseRole };

/** Changes an incident on the server. Nothing changes on screen before the server confirms it. */
export function useIncidentMutation(
  incidentId: string,
): UseMutationResult<Incident, Error, IncidentCommand> {
  const { api, eventCache } = useServices();
  const params = { path: { incidentId } };
  return useMutation({
    mutationFn: (command: IncidentCommand) =>
      command.action === 'assign'
        ? unwrap(
            api.POST('/incidents/{incidentId}/assign', { params, body: { role: command.role } }),
          )
        : unwrap(api.POST(`/incidents/{incidentId}/${command.action}`, { params })),
    onSuccess: (data) => eventCache.applyMessage({ type: 'incident.updated', data }),
  });
}
