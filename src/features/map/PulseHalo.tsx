import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { usePrefersReducedMotion } from '../../components/ui';
import { radius } from '../../theme';
import { HALO_SIZE } from './markers';

type Props = { color: string; isAnimated: boolean };

const PULSE_DURATION_MS = 1400;

/** Two rings that mark the pin even when they stand still, and a wave that runs through them. */
export function PulseHalo({ color, isAnimated }: Props): ReactElement {
  const isReducedMotion = usePrefersReducedMotion();
  const fill = { backgroundColor: color };
  return (
    <>
      <View testID="pin-halo" style={[styles.ring, styles.outerRing, fill]} />
      <View style={[styles.ring, styles.innerRing, fill]} />
      {isAnimated && !isReducedMotion && <PulseWave color={color} />}
    </>
  );
}

function PulseWave({ color }: Pick<Props, 'color'>): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 0] });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });
  return (
    <Animated.View
      style={[styles.ring, { backgroundColor: color, opacity, transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { ...HALO_SIZE, position: 'absolute', borderRadius: radius.pill },
  outerRing: { opacity: 0.12 },
  innerRing: { opacity: 0.2, transform: [{ scale: 0.7 }] },
});
