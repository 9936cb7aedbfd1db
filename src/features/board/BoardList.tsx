import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { Button, OfflineNotice } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { isUnseen } from '../../helpers/incidents';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerNow } from '../../hooks/useServerNow';
import type { Incident } from '../../services/api/types';
import { spacing } from '../../theme';
import { ClearanceCards } from '../clearance/ClearanceCards';
import { IncidentRow } from '../incidents/IncidentRow';
import { DeliveryBanners } from '../report/DeliveryBanners';
import { BoardFilterBar } from './BoardFilterBar';
import { NO_FILTERS } from './boardFilters';
import { BoardPlaceholder } from './BoardPlaceholder';
import type { Board } from './useBoard';
import { useCriticalScroll } from './useCriticalScroll';

type Props = { board: Board };

/** Returns the ids in the first loaded list, or null before it loads. */
function useInitialIds(incidents: Incident[] | undefined): Set<string> | null {
  const [initialIds, setInitialIds] = useState<Set<string> | null>(null);
  if (incidents && !initialIds) setInitialIds(new Set(incidents.map(({ id }) => id)));
  return initialIds;
}

export function BoardList({ board }: Props): ReactElement {
  const { incidentsQuery, stages, visibleIncidents, hiddenCount, filters, setFilters } = board;
  const navigation = useNavigation();
  const { connection } = useServices();
  const { role } = useOpenEvent();
  const isOffline = useIsOffline();
  const nowMs = useServerNow();
  const { listRef, handleListLayout, handleHeaderLayout } = useCriticalScroll(visibleIncidents);
  const initialIds = useInitialIds(incidentsQuery.data);
  const stagesById = useMemo(() => new Map(stages?.map((stage) => [stage.id, stage])), [stages]);

  const openIncident = useCallback(
    (incidentId: string) => navigation.navigate('IncidentDetail', { incidentId }),
    [navigation],
  );
  const renderRow: ListRenderItem<Incident> = ({ item }) => (
    <View style={styles.row}>
      <IncidentRow
        incident={item}
        stage={stagesById.get(item.stageId)}
        viewerRole={role}
        nowMs={nowMs}
        isFlashing={isUnseen(item) && initialIds?.has(item.id) === false}
        onPress={openIncident}
      />
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      testID="board-list"
      data={visibleIncidents}
      renderItem={renderRow}
      windowSize={5}
      contentContainerStyle={styles.content}
      onLayout={handleListLayout}
      ListHeaderComponent={
        <View style={styles.header} onLayout={handleHeaderLayout}>
          {isOffline && incidentsQuery.data && (
            <OfflineNotice
              updatedAtMs={incidentsQuery.dataUpdatedAt}
              onRetry={connection.refresh}
            />
          )}
          <DeliveryBanners />
          <ClearanceCards />
          {visibleIncidents.length + hiddenCount > 0 && (
            <BoardFilterBar stages={stages ?? []} filters={filters} onChange={setFilters} />
          )}
        </View>
      }
      ListEmptyComponent={<BoardPlaceholder board={board} />}
      ListFooterComponent={
        hiddenCount > 0 && visibleIncidents.length > 0 ? (
          <Button
            label={`Show ${hiddenCount} hidden by filters`}
            variant="link"
            size="small"
            onPress={() => setFilters(NO_FILTERS)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { paddingBottom: spacing.sm },
});
