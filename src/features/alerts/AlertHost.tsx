import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsUnderDarkBarContext } from '../../components/ui';
import { useCurrentRoute } from '../../hooks/useCurrentRoute';
import { useEventAlerts } from '../../hooks/useEventAlerts';
import { useNotificationTaps } from '../../hooks/useNotificationTaps';
import { ReleaseBanner } from '../clearance/ReleaseBanner';
import { usePendingRelease } from '../clearance/usePendingRelease';
import { AlertBar } from './AlertBar';
import { isReportingRoute, isShownByRoute } from './alertVisibility';

type Props = { children: ReactNode };

/**
 * Shows the open event's alerts on every screen: a bar that pushes `children` down instead of
 * covering them, and the 0 car's full-screen release banner.
 */
export function AlertHost({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const route = useCurrentRoute();
  const { alerts, dismissAlerts } = useEventAlerts();
  const pendingRelease = usePendingRelease();
  useNotificationTaps();

  useEffect(() => {
    dismissAlerts(alerts.filter((alert) => isShownByRoute(alert, route)));
  }, [alerts, dismissAlerts, route]);

  const canInterrupt = route !== undefined && !isReportingRoute(route);
  const barAlerts = canInterrupt ? alerts.filter((alert) => !isShownByRoute(alert, route)) : [];
  const [barAlert] = barAlerts;
  const hasBar = barAlert !== undefined;
  const release = canInterrupt ? pendingRelease : null;
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={release !== null} collapsable={false} style={styles.fill}>
        {hasBar && (
          <AlertBar
            alert={barAlert}
            otherCount={barAlerts.length - 1}
            onDismiss={() => dismissAlerts([barAlert])}
          />
        )}
        <SafeAreaInsetsContext value={contentInsets}>
          <IsUnderDarkBarContext value={hasBar || release !== null}>
            {children}
          </IsUnderDarkBarContext>
        </SafeAreaInsetsContext>
      </View>
      {release && <ReleaseBanner key={release.request.id} {...release} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
