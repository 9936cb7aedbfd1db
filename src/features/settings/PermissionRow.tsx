import { useState, type ReactElement } from 'react';

import { Chip, PermissionSheet, Row, type IconName } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePermissions } from '../../hooks/device/usePermissions';
import type { LocationPermissionState } from '../../services/device';
import type { PermissionName } from '../../services/permissions';
import type { Tone } from '../../theme';

/** `consequence` is what the user loses while the permission is refused. */
const PERMISSIONS: Record<PermissionName, { title: string; icon: IconName; consequence: string }> =
  {
    location: {
      title: 'Location',
      icon: 'location-outline',
      consequence: 'No km or hazard alerts',
    },
    notifications: {
      title: 'Notifications',
      icon: 'notifications-outline',
      consequence: 'Keep the app on screen',
    },
    camera: { title: 'Camera', icon: 'camera-outline', consequence: 'No photos in reports' },
  };

const STATE_CHIPS: Record<LocationPermissionState, { label: string; tone: Tone }> = {
  granted: { label: 'Allowed', tone: 'success' },
  undetermined: { label: 'Set up', tone: 'info' },
  approximate: { label: 'Not precise', tone: 'warning' },
  denied: { label: 'Off', tone: 'danger' },
};

type Props = { name: PermissionName };

export function PermissionRow({ name }: Props): ReactElement {
  const { device } = useServices();
  const { requestPermission, [name]: state } = usePermissions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, icon, consequence } = PERMISSIONS[name];
  const isRefused = state === 'denied' || state === 'approximate';

  function changePermission(): void {
    // Once the prompt has been answered, only the system settings can change the permission.
    if (state === 'undetermined') setIsSheetVisible(true);
    else void device.openSystemSettings();
  }

  function showSystemPrompt(): void {
    setIsSheetVisible(false);
    void requestPermission(name);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={isRefused ? consequence : undefined}
        trailing={<Chip {...STATE_CHIPS[state]} />}
        onPress={changePermission}
      />
      <PermissionSheet
        permission={name}
        isVisible={isSheetVisible}
        onContinue={showSystemPrompt}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
