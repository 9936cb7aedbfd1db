import type { ReactElement } from 'react';

import { Button, EmptyState, PageHeader, PermissionSheet, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePermissions } from '../../hooks/device/usePermissions';
import { CameraLayout } from './CameraLayout';

type Props = { onClose: () => void };

/** Explains the permission before the system prompt, and what is left to do after a refusal. */
export function CameraPermissionRequest({ onClose }: Props): ReactElement {
  const { device, permissions } = useServices();
  const { camera } = usePermissions();

  async function showSystemPrompt(): Promise<void> {
    await permissions.request('camera');
    // After a first refusal on Android the state stays `undetermined`.
    if (permissions.store.getState().camera === 'undetermined') onClose();
  }

  if (camera === 'denied') {
    return (
      <Screen
        header={<PageHeader title="Photo" onBack={onClose} />}
        footer={<Button label="Back to the report" size="gloved" onPress={onClose} />}
      >
        <EmptyState
          icon="camera-outline"
          title="The camera isn’t allowed"
          message="Your report doesn’t need a photo. To add one, allow the camera in your phone’s settings."
        >
          <Button label="Open settings" variant="secondary" onPress={device.openSystemSettings} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <CameraLayout title="Take a photo" onClose={onClose}>
      <PermissionSheet
        permission="camera"
        isVisible
        onContinue={showSystemPrompt}
        onClose={onClose}
      />
    </CameraLayout>
  );
}
