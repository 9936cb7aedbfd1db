import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../helpers/format';
import { clamp } from '../../helpers/geometry';
import { sortByUrgency } from '../../helpers/incidents';
import { useTracker } from '../../hooks/tracking/useTracker';
import type { Incident } from '../../services/api/types';
import { colors, radius } from '../../theme';

const MARKER_SIZE_DP = 14;

type Props = { lengthM: number; incidents: Incident[] };

/** The stage from start to finish, with the distance driven and a marker per incident. */
export function StageProgressBar({ lengthM, incidents }: Props): ReactElement {
  // The most urgent marker is drawn last, on top of its neighbours.
  const markers = sortByUrgency(incidents).reverse();
  const countText = incidents.length > 0 ? `, ${formatCount(incidents.length, 'incident')}` : '';

  return (
    <View accessible role="img" aria-label={`Stage progress${countText}`} style={styles.bar}>
      <View style={styles.track}>
        <DrivenDistance lengthM={lengthM} />
      </View>
      {markers.map(
        ({ id, distanceFromStartM, severity, status }) =>
          distanceFromStartM !== null && (
            <View
              key={id}
              style={[
                styles.marker,
                status === 'resolved' ? styles.resolved : severityStyles[severity],
                { left: `${toPercent(distanceFromStartM, lengthM)}%` },
              ]}
            />
          ),
      )}
    </View>
  );
}

function DrivenDistance({ lengthM }: Pick<Props, 'lengthM'>): ReactElement {
  const percent = useTracker(({ position }) =>
    toPercent(position?.isOffRoute ? 0 : (position?.distanceFromStartM ?? 0), lengthM),
  );
  return <View style={[styles.driven, { width: `${percent}%` }]} />;
}

/** Rounds to a tenth of a percent, which is less than 1 dp. */
function toPercent(distanceM: number, lengthM: number): number {
  return Math.round(clamp(distanceM / lengthM, 0, 1) * 1000) / 10;
}

const styles = StyleSheet.create({
  bar: { height: 20, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.panelRaised },
  driven: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.onPanel.accent },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE_DP,
    height: MARKER_SIZE_DP,
    marginLeft: -MARKER_SIZE_DP / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.panel,
  },
  resolved: { backgroundColor: colors.resolved },
});

/** Shape and size repeat the severity, as on the map's pins. */
const severityStyles = StyleSheet.create({
  1: { backgroundColor: colors.severity[1] },
  2: { backgroundColor: colors.severity[2], borderRadius: 3, transform: [{ rotate: '45deg' }] },
  3: { backgroundColor: colors.onPanel.danger, transform: [{ scale: 1.35 }] },
});
