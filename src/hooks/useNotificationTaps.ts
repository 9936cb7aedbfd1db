import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Opens the incident that a tapped notification is about. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { device, openEvent } = useServices();

  useEffect(
    () =>
      device.notifier.onMessage(({ kind, incidentId }) => {
        // A driver who taps a hazard alert needs the Stage map, which is already open.
        if (!incidentId || kind === 'hazard' || !openEvent.store.getState().event) return;
        navigation.navigate('IncidentDetail', { incidentId });
      }),
    [device, navigation, openEvent],
  );
}
