import {
  Animated,
  Easing,
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type PanResponderGestureState,
} from 'react-native';

import type { Point, Size } from './mercator';
import { applyTouchMove, toTouchSample, type TouchSample } from './touchGesture';
import { panViewport, zoomViewport, type Viewport } from './viewport';

export type GestureContext = {
  viewport: Viewport;
  size: Size;
  isReducedMotion: boolean;
  /** Reports the position of the map's top left corner on the page. */
  measureOrigin: (onMeasure: (origin: Point) => void) => void;
  onChange: (viewport: Viewport) => void;
};

export type MapGestures = {
  handlers: GestureResponderHandlers;
  setContext: (context: GestureContext) => void;
  stopAnimation: () => void;
};

/** A gloved finger in a moving car drifts this far during a tap. */
const TAP_SLOP_DP = 10;
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS_DP = 48;
const ANIMATION_DURATION_MS = 300;
const MIN_FLING_DP_PER_MS = 0.3;

function isBeyondTapSlop({ dx, dy, numberActiveTouches }: PanResponderGestureState): boolean {
  return numberActiveTouches > 1 || Math.hypot(dx, dy) > TAP_SLOP_DP;
}

/** Recognises pan with momentum, pinch and double tap. */
export function createMapGestures(initialContext: GestureContext): MapGestures {
  const progress = new Animated.Value(0);
  let context = initialContext;
  let origin: Point = { x: 0, y: 0 };
  /** Set once the touch has moved. Move events can outpace renders, so it has its own viewport. */
  let drag: { viewport: Viewport; sample: TouchSample } | null = null;
  let lastTap: { point: Point; timestampMs: number } | null = null;

  function toViewPoint({ pageX, pageY }: { pageX: number; pageY: number }): Point {
    return { x: pageX - origin.x, y: pageY - origin.y };
  }

  function stopAnimation(): void {
    progress.removeAllListeners();
    progress.stopAnimation();
  }

  function animateViewport(getViewportAt: (fraction: number) => Viewport): void {
    progress.setValue(0);
    progress.addListener(({ value }) => context.onChange(getViewportAt(value)));
    Animated.timing(progress, {
      toValue: 1,
      duration: context.isReducedMotion ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    }).start();
  }

  function handleGrant(): void {
    stopAnimation();
    drag = null;
    context.measureOrigin((measuredOrigin) => {
      origin = measuredOrigin;
    });
  }

  function handleMove(event: GestureResponderEvent, gesture: PanResponderGestureState): void {
    const sample = toTouchSample(event.nativeEvent.touches.map(toViewPoint));
    if (!sample || (!drag && !isBeyondTapSlop(gesture))) return;
    const viewport = drag
      ? applyTouchMove(drag.viewport, drag.sample, sample, context.size)
      : context.viewport;
    drag = { viewport, sample };
    context.onChange(viewport);
  }

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const point = toViewPoint(nativeEvent);
    const isDoubleTap =
      lastTap !== null &&
      nativeEvent.timestamp - lastTap.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(point.x - lastTap.point.x, point.y - lastTap.point.y) < DOUBLE_TAP_RADIUS_DP;
    lastTap = isDoubleTap ? null : { point, timestampMs: nativeEvent.timestamp };
    if (isDoubleTap) {
      const { viewport, size } = context;
      animateViewport((fraction) => zoomViewport(viewport, fraction, point, size));
    }
  }

  function handleRelease(event: GestureResponderEvent, { vx, vy }: PanResponderGestureState): void {
    if (!drag) return handleTap(event);
    if (context.isReducedMotion || Math.hypot(vx, vy) < MIN_FLING_DP_PER_MS) return;
    const { viewport } = drag;
    // Quadratic easing starts at twice the mean speed, which continues the finger's speed.
    const travelMs = ANIMATION_DURATION_MS / 2;
    animateViewport((fraction) =>
      panViewport(viewport, { x: vx * travelMs * fraction, y: vy * travelMs * fraction }),
    );
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    // Takes the touch over from a pin once it is no longer a tap.
    onMoveShouldSetPanResponderCapture: (_event, gesture) => isBeyondTapSlop(gesture),
    onPanResponderGrant: handleGrant,
    onPanResponderMove: handleMove,
    onPanResponderRelease: handleRelease,
    onPanResponderTerminationRequest: () => false,
  });

  return {
    handlers: panHandlers,
    setContext: (nextContext) => {
      context = nextContext;
    },
    stopAnimation,
  };
}
