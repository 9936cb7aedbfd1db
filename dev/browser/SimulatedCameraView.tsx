import { Asset } from 'expo-asset';
import { type ReactElement, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '../../src/services/device';

const SCENE_SOURCE = { uri: Asset.fromModule(require('../assets/scene.svg')).uri };
const JPEG_QUALITY = 0.8;

async function renderSceneAsJpeg(): Promise<string> {
  const image = document.createElement('img');
  image.src = SCENE_SOURCE.uri;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export function SimulatedCameraView({
  ref,
  onReady,
  onError,
  style,
}: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: renderSceneAsJpeg }));
  return (
    <View style={style}>
      <Image
        source={SCENE_SOURCE}
        style={StyleSheet.absoluteFill}
        onLoad={onReady}
        onError={onError}
      />
    </View>
  );
}
