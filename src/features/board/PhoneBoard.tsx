import { useMemo, useState, type ReactElement } from 'react';
import { LayoutAnimation, PanResponder, StyleSheet, View } from 'react-native';

import { Touchable, usePrefersReducedMotion } from '../../components/ui';
import { colors, radius, shadows, spacing, touchTarget } from '../../theme';
import { BoardHeader } from './BoardHeader';
import { BoardList } from './BoardList';
import { BoardMap } from './BoardMap';
import type { Board } from './useBoard';

type Props = { board: Board };

const COLLAPSED_HEIGHT = '59%';
const HANDLE_AREA_DP = 20;
/** The handle's touch target extends above the list, over the map. */
const HANDLE_OVERHANG_DP = touchTarget.standard - HANDLE_AREA_DP;
const SWIPE_DISTANCE_DP = 16;
/** The map continues under the rounded corners of the header and the list. */
const MAP_INSETS = { top: radius.panel, right: 0, bottom: radius.sheet, left: 0 };

/** The map above a list that expands over it. */
export function PhoneBoard({ board }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.screen}>
      <BoardHeader incidents={board.incidentsQuery.data} style={styles.header} />
      <View style={styles.body}>
        <View aria-hidden={isExpanded} style={styles.map}>
          <BoardMap board={board} edgeInsets={MAP_INSETS} />
        </View>
        <View style={[styles.drawer, { height: isExpanded ? '100%' : COLLAPSED_HEIGHT }]}>
          <View style={styles.panel}>
            <BoardList board={board} />
          </View>
          <ListHandle isExpanded={isExpanded} onChange={setIsExpanded} />
        </View>
      </View>
    </View>
  );
}

type HandleProps = { isExpanded: boolean; onChange: (isExpanded: boolean) => void };

/** Responds to a tap and to a vertical swipe. */
function ListHandle({ isExpanded, onChange }: HandleProps): ReactElement {
  const isReducedMotion = usePrefersReducedMotion();
  const { setExpanded, panHandlers } = useMemo(() => {
    function setExpanded(value: boolean): void {
      if (!isReducedMotion) LayoutAnimation.easeInEaseOut();
      onChange(value);
    }
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > SWIPE_DISTANCE_DP,
      onPanResponderRelease: (_event, { vy }) => setExpanded(vy < 0),
    });
    return { setExpanded, panHandlers };
  }, [isReducedMotion, onChange]);

  return (
    <View {...panHandlers} style={styles.handle}>
      <Touchable
        aria-label={isExpanded ? 'Show the map' : 'Expand the list'}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.handleTarget}
      >
        <View style={styles.handleBar} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1 },
  body: { flex: 1 },
  map: {
    position: 'absolute',
    top: -radius.panel,
    right: 0,
    left: 0,
    bottom: COLLAPSED_HEIGHT,
    marginBottom: -(HANDLE_OVERHANG_DP + radius.sheet),
  },
  drawer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    marginTop: HANDLE_OVERHANG_DP,
    paddingTop: HANDLE_AREA_DP,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  handle: { position: 'absolute', top: 0, alignSelf: 'center' },
  handleTarget: {
    width: 80,
    height: touchTarget.standard,
    alignItems: 'center',
    paddingTop: HANDLE_OVERHANG_DP + spacing.sm,
  },
  handleBar: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.resolved },
});
