import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { EventAlerts } from '../services/eventAlerts/eventAlerts';
import type { EventAlert } from '../services/eventAlerts/types';

export function useEventAlerts(): { alerts: EventAlert[] } & Pick<EventAlerts, 'dismissAlerts'> {
  const { store, dismissAlerts } = useServices().eventAlerts;
  return { alerts: useStore(store, (state) => state.alerts), dismissAlerts };
}
