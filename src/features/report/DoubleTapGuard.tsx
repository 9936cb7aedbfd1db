import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs the second half of a double tap on Send. The form has closed by then, and the tap would
 * start another report or open an incident, which marks it as seen.
 */
export function DoubleTapGuard(): ReactElement | null {
  const lastSentId = useStore(useServices().reportDrafts.store, (state) => state.lastSentId);
  const [expiredId, setExpiredId] = useState(lastSentId);
  const isActive = lastSentId !== expiredId;

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setExpiredId(lastSentId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive, lastSentId]);

  // A collapsable view without content has no native view to receive the touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
