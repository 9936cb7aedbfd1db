import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/ui';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useServerNow } from '../../hooks/useServerNow';
import type { Incident } from '../../services/api/types';
import { spacing } from '../../theme';
import { IncidentRow } from '../incidents/IncidentRow';

const EMPTY_STATES = {
  current: {
    icon: 'list-outline',
    title: 'No incidents reported',
    message: 'Reports from every crew on this stage appear here at once.',
  },
  unconfirmed: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Can’t check for incidents',
    message: 'There were none at the last update. Ask HQ by radio before you rely on that.',
  },
} as const;

type Props = { header: ReactElement; incidents: Incident[]; isConnected: boolean };

export function StageIncidentList({ header, incidents, isConnected }: Props): ReactElement {
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const nowMs = useServerNow();
  const sortedIncidents = useMemo(() => sortByDistance(incidents), [incidents]);
  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', { incidentId }),
    [navigation],
  );

  return (
    <FlatList
      data={sortedIncidents}
      renderItem={({ item }) => (
        <IncidentRow incident={item} viewerRole={role} nowMs={nowMs} onPress={openIncident} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState {...EMPTY_STATES[isConnected ? 'current' : 'unconfirmed']} />}
      contentContainerStyle={styles.rows}
    />
  );
}

/** An incident without a km comes first, because the map cannot show it. */
function sortByDistance(incidents: Incident[]): Incident[] {
  return [...incidents].sort(
    (first, second) => (first.distanceFromStartM ?? -1) - (second.distanceFromStartM ?? -1),
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: spacing.sm },
});
