import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { ResponseRole } from '../../services/api/types';
import { type EventMutation, useEventMutation } from '../useEventMutation';

type IncidentCommand =
  { action: 'mark-seen' | 'ack' | 'resolve' | 'reopen' } | { action: 'assign'; role: ResponseRole };

/** Changes an incident on the server. Nothing changes on screen before the server confirms it. */
export function useIncidentMutation(incidentId: string): EventMutation<IncidentCommand> {
  const { api } = useServices();
  const params = { path: { incidentId } };
  return useEventMutation(async (command: IncidentCommand) => ({
    type: 'incident.updated',
    data: await unwrap(
      command.action === 'assign'
        ? api.POST('/incidents/{incidentId}/assign', { params, body: { role: command.role } })
        : api.POST(`/incidents/{incidentId}/${command.action}`, { params }),
    ),
  }));
}
