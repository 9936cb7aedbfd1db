import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { CameraService, CameraViewProps } from '../services/device';
import { toPermissionState } from './permissionState';
import { resizePhoto } from './resizePhoto';

function RearCameraView({ ref, onReady, onError, style }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto was called while the camera view was not mounted.');
      return resizePhoto(photo);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // Keeps a landscape photo upright although the app is locked to portrait.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  View: RearCameraView,
};
