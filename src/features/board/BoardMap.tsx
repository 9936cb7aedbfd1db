import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useServerNow } from '../../hooks/useServerNow';
import type { Stage } from '../../services/api/types';
import type { MapEdgeInsets } from '../../services/device';
import { colors, spacing } from '../../theme';
import { PinChoiceSheet } from '../map/PinChoiceSheet';
import { toMapPins } from '../map/toMapPins';
import { usePinChoice } from '../map/usePinChoice';
import { BoardReportButton } from './BoardReportButton';
import { StageChoiceSheet } from './StageChoiceSheet';
import type { Board } from './useBoard';
import { useBoardRoutes } from './useBoardRoutes';

type Props = { board: Board; edgeInsets: MapEdgeInsets };

/** Keeps the fitted routes, and so their pins, out from under the Report button. */
const CONTROLS_WIDTH_DP = 88;

export function BoardMap({ board, edgeInsets }: Props): ReactElement {
  const { stages = [], filters, visibleIncidents } = board;
  const { MapView } = useServices().device;
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const nowMs = useServerNow();
  const { routes, missingRouteCount } = useBoardRoutes(board);
  const pins = useMemo(() => toMapPins(visibleIncidents), [visibleIncidents]);
  const pinChoice = usePinChoice(visibleIncidents);
  const [pressedStages, setPressedStages] = useState<Stage[] | null>(null);

  // Another stage filter fits the map to its routes again.
  const [freeCamera, setFreeCamera] = useState<{ stageId: string | null } | null>(null);
  if (freeCamera && freeCamera.stageId !== filters.stageId) setFreeCamera(null);

  function openStage({ id }: Stage): void {
    navigation.navigate('StageMap', { stageId: id });
  }

  function handleRoutePress(routeIds: string[]): void {
    const pressed = stages.filter(({ id }) => routeIds.includes(id));
    if (pressed[0] && pressed.length === 1) openStage(pressed[0]);
    else setPressedStages(pressed);
  }

  return (
    <View style={styles.map}>
      <MapView
        routes={routes}
        routeMarkers="label"
        pins={pins}
        camera={{ mode: freeCamera ? 'free' : 'fitRoutes' }}
        edgeInsets={{
          ...edgeInsets,
          left: edgeInsets.left + spacing.gutter,
          right: edgeInsets.right + CONTROLS_WIDTH_DP,
        }}
        onUserMove={() => setFreeCamera({ stageId: filters.stageId })}
        onPinPress={pinChoice.handlePinPress}
        onRoutePress={handleRoutePress}
      />
      <View style={[styles.controls, edgeInsets]}>
        <View style={styles.topControls}>
          {freeCamera && (
            <IconButton
              icon="scan-outline"
              label="Show the whole map"
              variant="floating"
              color={colors.accent}
              onPress={() => setFreeCamera(null)}
            />
          )}
          {missingRouteCount > 0 && (
            <Chip
              label={`${formatCount(missingRouteCount, 'route')} not loaded yet`}
              tone="panel"
            />
          )}
        </View>
        <BoardReportButton stages={stages} />
      </View>
      <PinChoiceSheet choice={pinChoice} stages={stages} viewerRole={role} nowMs={nowMs} />
      <StageChoiceSheet
        title="Open a stage"
        stages={pressedStages}
        onSelect={openStage}
        onClose={() => setPressedStages(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  topControls: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
