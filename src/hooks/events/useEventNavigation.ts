import { useServices } from '../../context/ServicesContext';
import type { Selection } from '../../services/selection';

/** The navigator follows the open event, so these also show and remove the event's screens. */
export function useEventNavigation(): Pick<Selection, 'openEvent' | 'closeEvent'> {
  return useServices().selection;
}
