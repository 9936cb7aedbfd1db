import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { usePrefersReducedMotion } from '../../components/ui';

type Props = { color: string };

/** Three flashes in this time stay well below the three per second that can cause seizures. */
const FLASH_DURATION_MS = 2400;
const PEAK_OPACITY = 0.25;

/** Tints the row behind its content. With reduced motion the tint fades once. */
export function RowFlash({ color }: Props): ReactElement {
  const isReducedMotion = usePrefersReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: FLASH_DURATION_MS,
      useNativeDriver: true,
      isInteraction: false,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate(
    isReducedMotion
      ? { inputRange: [0, 1], outputRange: [PEAK_OPACITY, 0] }
      : {
          inputRange: [0, 0.15, 0.35, 0.55, 0.75, 1],
          outputRange: [PEAK_OPACITY, 0, PEAK_OPACITY, 0, PEAK_OPACITY, 0],
        },
  );
  return (
    <Animated.View
      testID="row-flash"
      style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity }]}
    />
  );
}
