import { type ReactElement, useState } from 'react';

import { EventForm } from '../features/setup/EventForm';
import { buildNewEventValues } from '../features/setup/eventFormValues';
import { getPhoneTimezone } from '../features/setup/timezones';
import { useEventNavigation } from '../hooks/events/useEventNavigation';
import { useCreateEvent } from '../hooks/events/useSaveEvent';

export function CreateEventScreen(): ReactElement {
  const [defaultValues] = useState(() => buildNewEventValues(Date.now(), getPhoneTimezone()));
  const { openEvent } = useEventNavigation();

  return (
    <EventForm
      title="New event"
      subtitle="Stages and crew come next."
      submitLabel="Create event"
      defaultValues={defaultValues}
      saveEvent={useCreateEvent().mutateAsync}
      onSaved={({ id }) => openEvent(id)}
    />
  );
}
