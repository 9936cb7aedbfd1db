import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsUnderDarkBarContext, ScreenTopOffsetContext } from '../../components/ui';
import { useCurrentRoute } from '../../hooks/useCurrentRoute';
import { useEventAlerts } from '../../hooks/useEventAlerts';
import { useNotificationTaps } from '../../hooks/useNotificationTaps';
import type { EventAlert } from '../../services/eventAlerts/types';
import { ReleaseBanner } from '../clearance/ReleaseBanner';
import { usePendingRelease } from '../clearance/usePendingRelease';
import { AlertBar } from './AlertBar';
import { isReportingRoute, isShownByRoute } from './alertVisibility';

type Props = { children: ReactNode };

/**
 * Shows the open event's alerts on every screen: a bar that pushes `children` down instead of
 * covering them, and the 0 car's full-screen release banner. The bar stays above that banner, so
 * that the release of one stage never hides a warning about another.
 */
export function AlertHost({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const route = useCurrentRoute();
  const { alerts, dismissAlerts } = useEventAlerts();
  const pendingRelease = usePendingRelease();
  const [barHeight, setBarHeight] = useState(0);
  useNotificationTaps();

  const canInterrupt = route !== undefined && !isReportingRoute(route);
  const release = canInterrupt ? pendingRelease : null;
  const isCovered = release !== null;

  useEffect(() => {
    if (!isCovered) dismissAlerts(alerts.filter((alert) => isShownByRoute(alert, route)));
  }, [alerts, dismissAlerts, isCovered, route]);

  const isOnScreen = (alert: EventAlert): boolean =>
    release ? alert.stageId === release.stage.id : isShownByRoute(alert, route);
  const [barAlert, ...otherAlerts] = canInterrupt
    ? alerts.filter((alert) => !isOnScreen(alert))
    : [];
  const hasBar = barAlert !== undefined;
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  const bar = hasBar && (
    <AlertBar
      alert={barAlert}
      otherCount={otherAlerts.length}
      onOpen={release?.onMinimize}
      onDismiss={() => dismissAlerts([barAlert])}
    />
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          {!isCovered && bar}
        </View>
        <SafeAreaInsetsContext value={contentInsets}>
          <IsUnderDarkBarContext value={hasBar || isCovered}>
            <ScreenTopOffsetContext value={barHeight}>{children}</ScreenTopOffsetContext>
          </IsUnderDarkBarContext>
        </SafeAreaInsetsContext>
      </View>
      {release && (
        <View style={StyleSheet.absoluteFill}>
          {bar}
          <SafeAreaInsetsContext value={contentInsets}>
            <ReleaseBanner key={release.request.id} {...release} isBelowAlertBar={hasBar} />
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
