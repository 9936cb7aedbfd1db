import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { CameraViewProps, DatePickerProps, RouteMapProps } from '../../src/services/device';

const CAPTURED_PHOTO_URI = 'file:///cache/capture.jpg';

/** Renders each pin as a button with the pin's accessibility label. */
export function FakeMapView({ pins = [], onPinPress }: RouteMapProps) {
  return (
    <View testID="map">
      {pins.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPinPress?.([id])}
        />
      ))}
    </View>
  );
}

export function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAPTURED_PHOTO_URI }));
  const notifyReady = useEffectEvent(onReady);
  useEffect(() => notifyReady(), []);
  return <View testID="camera" />;
}

/** Choose a value with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
