import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useCurrentRoute } from '../../hooks/useCurrentRoute';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs the second half of a double tap that has changed the screen. After Send it would start
 * another report or open an incident, and after Use photo it would land on Send.
 */
export function DoubleTapGuard(): ReactElement | null {
  const lastSentId = useStore(useServices().reportDrafts.store, (state) => state.lastSentId);
  const isOnCamera = useCurrentRoute()?.name === 'Camera';
  const triggerKey = `${lastSentId} ${isOnCamera}`;
  const [expiredKey, setExpiredKey] = useState(triggerKey);
  const isActive = triggerKey !== expiredKey;

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setExpiredKey(triggerKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive, triggerKey]);

  // A collapsable view without content has no native view to receive the touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
