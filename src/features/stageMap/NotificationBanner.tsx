import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePermissions } from '../../hooks/device/usePermissions';

/** The system prompt appears only after a tap on this explanation. */
export function NotificationBanner(): ReactElement | null {
  const { device } = useServices();
  const { notifications, requestPermission } = usePermissions();
  const [isDismissed, setIsDismissed] = useState(false);
  if (notifications === 'granted' || isDismissed) return null;

  const bannerProps = { isFloating: true, onDismiss: () => setIsDismissed(true) };
  return notifications === 'undetermined' ? (
    <Banner
      {...bannerProps}
      tone="info"
      icon="notifications"
      title="Allow notifications"
      message="Tap for alerts on a locked screen"
      onPress={() => void requestPermission('notifications')}
    />
  ) : (
    <Banner
      {...bannerProps}
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="Keep the screen on to get alerts"
      onPress={() => void device.openSystemSettings()}
    />
  );
}
