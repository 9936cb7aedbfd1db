import type { ReactElement } from 'react';

import { EventForm } from '../features/setup/EventForm';
import { toEventFormValues } from '../features/setup/eventFormValues';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { useUpdateEvent } from '../hooks/events/useSaveEvent';
import { useCloseScreen } from '../hooks/useCloseScreen';

export function EditEventScreen(): ReactElement {
  const event = useOpenEvent();

  return (
    <EventForm
      title="Event details"
      subtitle="Crews see changes at once."
      submitLabel="Save changes"
      defaultValues={toEventFormValues(event)}
      saveEvent={useUpdateEvent(event.id).mutateAsync}
      onSaved={useCloseScreen()}
    />
  );
}
