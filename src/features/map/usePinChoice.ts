import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { sortByUrgency } from '../../helpers/incidents';
import type { Incident } from '../../services/api/types';

export type PinChoice = {
  /** The map's `onPinPress`. */
  handlePinPress: (pinIds: string[]) => void;
  isVisible: boolean;
  incidents: Incident[];
  queuedCount: number;
  openIncident: (incidentId: string) => void;
  openQueue: () => void;
  close: () => void;
};

/**
 * Opens a single pin directly, and offers overlapping pins in a `PinChoiceSheet`. A pin that is
 * not one of `incidents` is a queued report.
 */
export function usePinChoice(incidents: Incident[]): PinChoice {
  const navigation = useNavigation();
  const [pinIds, setPinIds] = useState<Set<string> | null>(null);
  const pinnedIncidents = useMemo(
    // A queued report that is delivered while the sheet is open stays in it under its clientId.
    () =>
      pinIds
        ? sortByUrgency(
            incidents.filter(({ id, clientId }) => pinIds.has(id) || pinIds.has(clientId)),
          )
        : [],
    [incidents, pinIds],
  );

  const openIncident = useCallback(
    (incidentId: string) => {
      setPinIds(null);
      navigation.navigate('IncidentDetail', { incidentId });
    },
    [navigation],
  );

  function openQueue(): void {
    setPinIds(null);
    navigation.navigate('ReportQueue');
  }

  function handlePinPress(pressedIds: string[]): void {
    const incident = incidents.find(({ id }) => pressedIds.includes(id));
    if (!incident) openQueue();
    else if (pressedIds.length === 1) openIncident(incident.id);
    else setPinIds(new Set(pressedIds));
  }

  return {
    handlePinPress,
    isVisible: pinIds !== null,
    incidents: pinnedIncidents,
    queuedCount: (pinIds?.size ?? 0) - pinnedIncidents.length,
    openIncident,
    openQueue,
    close: () => setPinIds(null),
  };
}
