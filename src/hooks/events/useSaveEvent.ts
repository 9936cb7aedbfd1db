import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { type ApiClient, unwrap } from '../../services/api/client';
import type { EventCreate, MemberEvent } from '../../services/api/types';
import { type EventMutation, useEventMutation } from '../useEventMutation';
import { useRecoverableCreation } from '../useRecoverableCreation';
import { useEvents } from './useEvents';

function updateEvent(api: ApiClient, eventId: string, body: EventCreate): Promise<MemberEvent> {
  return unwrap(api.PATCH('/events/{eventId}', { params: { path: { eventId } }, body }));
}

export function useCreateEvent(): UseMutationResult<MemberEvent, Error, EventCreate> {
  const { api, eventCache } = useServices();
  const createEvent = useRecoverableCreation<EventCreate, MemberEvent>({
    existingRecords: useEvents().data ?? [],
    fetchRecords: () => unwrap(api.GET('/events')),
    isCreatedFrom: (event, { name }) => event.role === 'HQ' && event.name === name,
    createRecord: (body) => unwrap(api.POST('/events', { body })),
    updateRecord: ({ id }, body) => updateEvent(api, id, body),
  });

  return useMutation({
    mutationFn: createEvent,
    onSuccess: (event) => eventCache.applyMessage({ type: 'event.joined', data: event }),
  });
}

export function useUpdateEvent(eventId: string): EventMutation<EventCreate> {
  const { api } = useServices();
  return useEventMutation(async (body: EventCreate) => ({
    type: 'event.updated',
    data: await updateEvent(api, eventId, body),
  }));
}
