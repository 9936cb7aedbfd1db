import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState, SkeletonList } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIsConnected } from '../../hooks/useIsConnected';
import { getErrorText } from '../../lib/errorText';
import { NO_FILTERS } from './boardFilters';
import type { Board } from './useBoard';

type Props = { board: Board };

/** Says why the list has no rows. It reports "no incidents" only over a live connection. */
export function BoardPlaceholder({ board }: Props): ReactElement {
  const { incidentsQuery, stages, hiddenCount, setFilters } = board;
  const navigation = useNavigation();
  const { connection } = useServices();
  const { role } = useOpenEvent();
  const isConnected = useIsConnected();

  if (incidentsQuery.data === undefined) {
    if (!incidentsQuery.isError) return <SkeletonList rowCount={3} />;
    return (
      <ErrorState
        title="Can’t load the incidents"
        message={getErrorText(incidentsQuery.error)}
        isRetrying={incidentsQuery.isFetching}
        onRetry={connection.refresh}
      />
    );
  }
  if (hiddenCount > 0) {
    return (
      <EmptyState
        title="Nothing matches"
        message={`The filters hide ${formatCount(hiddenCount, 'incident')}.`}
      >
        <Button label="Show all" variant="secondary" onPress={() => setFilters(NO_FILTERS)} />
      </EmptyState>
    );
  }
  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="The board isn’t live"
        message="New reports may be missing. Use the radio until it reconnects."
      />
    );
  }
  if (stages?.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title="No stages yet"
        message={`Crews can report once ${role === 'HQ' ? 'you add' : 'HQ adds'} a stage.`}
      >
        {role === 'HQ' && (
          <Button
            label="Add stage"
            icon="add"
            onPress={() => navigation.navigate('StageForm', {})}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="pulse"
      title="No incidents reported"
      message="A report appears here the moment a crew sends it."
    />
  );
}
