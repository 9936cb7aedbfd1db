import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { ClearanceDecision, ClearanceOverrideCreate } from '../../services/api/types';
import { type EventMutation, useEventMutation } from '../useEventMutation';

export function useRequestRelease(stageId: string): EventMutation<string> {
  const { api } = useServices();
  return useEventMutation(async (note: string) => ({
    type: 'clearance.updated',
    data: await unwrap(api.POST('/clearance', { body: { stageId, note } })),
  }));
}

export function useDecideRelease(requestId: string): EventMutation<ClearanceDecision> {
  const { api } = useServices();
  const params = { path: { requestId } };
  return useEventMutation(async (body: ClearanceDecision) => ({
    type: 'clearance.updated',
    data: await unwrap(api.POST('/clearance/{requestId}/decide', { params, body })),
  }));
}

export function useAcknowledgeRelease(requestId: string): EventMutation<void> {
  const { api, connection } = useServices();
  const params = { path: { requestId } };
  return useEventMutation(async () => {
    const data = await unwrap(api.POST('/clearance/{requestId}/ack', { params }));
    // The response lacks the cleared stage, and the socket may have failed without closing.
    connection.refresh();
    return { type: 'clearance.updated', data };
  });
}

export function useOverrideBlock(stageId: string): EventMutation<ClearanceOverrideCreate> {
  const { api } = useServices();
  const params = { path: { stageId } };
  return useEventMutation(async (body: ClearanceOverrideCreate) => ({
    type: 'clearance.overridden',
    data: await unwrap(api.POST('/stages/{stageId}/clearance-override', { params, body })),
  }));
}
