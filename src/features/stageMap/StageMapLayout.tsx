import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapEdgeInsets } from '../../services/device';
import { colors, CONTENT_MAX_WIDTH_DP, spacing, touchTarget } from '../../theme';
import { HazardBanner } from '../alerts/HazardBanner';
import { HintTarget } from '../hints/HintTarget';
import { REPORT_BUTTON_MARGIN_DP } from './ReportButton';

/** Under many banners the camera keeps this much height, and the banners overlap it. */
const MIN_MAP_HEIGHT_DP = 160;
const BANNER_GAP_DP = 10;

type Props = {
  renderMap: (edgeInsets: MapEdgeInsets) => ReactNode;
  panel: ReactNode;
  banners: ReactNode;
  /** Fills the space under the banners, in place of the map. */
  card: ReactNode;
  mapButton: ReactNode;
  actions: ReactNode;
};

/**
 * Banners scroll in the space between the panel and the actions, so they never cover Report. The
 * hazard banner stays above them and does not scroll.
 */
export function StageMapLayout(props: Props): ReactElement {
  const { renderMap, panel, banners, card, mapButton, actions } = props;
  const { left, right, bottom } = useSafeAreaInsets();
  const [content, setContent] = useState<LayoutRectangle | null>(null);
  const [uncoveredHeight, setUncoveredHeight] = useState(0);
  const actionsBottom = bottom + REPORT_BUTTON_MARGIN_DP;
  const actionsTop = actionsBottom + touchTarget.report;

  const contentBottom = content ? content.y + content.height : 0;
  const mapHeight = card ? (content?.height ?? 0) : Math.max(uncoveredHeight, MIN_MAP_HEIGHT_DP);
  const mapTop = Math.max(contentBottom - mapHeight, 0);
  const edgeInsets = useMemo(
    () => ({ top: mapTop, right, bottom: actionsTop, left }),
    [mapTop, right, actionsTop, left],
  );

  return (
    <View style={styles.screen}>
      {renderMap(edgeInsets)}
      {panel}
      <View
        onLayout={({ nativeEvent }) => setContent(nativeEvent.layout)}
        style={[styles.content, { marginLeft: left, marginRight: right, marginBottom: actionsTop }]}
      >
        <View style={styles.column}>
          <HazardBanner style={styles.hazard} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.scroller, card ? styles.fill : null]}
          contentContainerStyle={[styles.column, styles.banners]}
        >
          {banners}
          {card ? <View style={styles.card}>{card}</View> : null}
        </ScrollView>
        {!card && (
          <View
            onLayout={({ nativeEvent }) => setUncoveredHeight(nativeEvent.layout.height)}
            style={styles.uncovered}
          >
            {uncoveredHeight >= touchTarget.standard + spacing.md && (
              <View style={styles.mapButton}>{mapButton}</View>
            )}
          </View>
        )}
      </View>
      <HintTarget name="report" style={[styles.actions, { paddingBottom: actionsBottom }]}>
        {actions}
      </HintTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.map },
  content: { flex: 1, pointerEvents: 'box-none' },
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  hazard: { marginTop: BANNER_GAP_DP },
  scroller: { flexGrow: 0 },
  fill: { flexGrow: 1 },
  banners: { flexGrow: 1, paddingVertical: BANNER_GAP_DP, gap: BANNER_GAP_DP },
  card: { flexGrow: 1, justifyContent: 'center', marginHorizontal: spacing.xs },
  uncovered: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  mapButton: { marginRight: spacing.gutter, marginBottom: spacing.md },
  actions: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
