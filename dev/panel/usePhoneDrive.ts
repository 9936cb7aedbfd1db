import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { unwrap } from '../../src/services/api/client';
import type { RoutePoint } from '../../src/services/api/types';
import { createSelection } from '../../src/services/selection';
import type { SimulatedPhone } from '../browser/simulatedPhone';
import { createDirectApi } from '../devApi';
import { getRoutePosition, GOOD_ACCURACY_M } from '../standIns/routePosition';

const STEP_INTERVAL_MS = 1000;
const POOR_ACCURACY_M = 90;

export type GpsQuality = 'good' | 'poor' | 'none';

type DriveSettings = { distanceM: number; speedMps: number; gpsQuality: GpsQuality };

type PhoneDrive = DriveSettings & {
  /** Null until a stage has been opened. */
  routeLengthM: number | null;
  updateDrive: (changes: Partial<DriveSettings>) => void;
};

/** Follows the app's stored selection; a write in the app's frame raises `storage` here. */
function useOpenedStageId(): string | null {
  const [selection] = useState(() => createSelection({ ...AsyncStorage, setItem: async () => {} }));
  useEffect(() => {
    void selection.restore();
    window.addEventListener('storage', selection.restore);
    return () => window.removeEventListener('storage', selection.restore);
  }, [selection]);
  return useStore(selection.store, ({ stageId }) => stageId);
}

/** Returns the route of the stage that the app opened last. */
function useOpenedRoute({ services }: SimulatedPhone): RoutePoint[] | null {
  const stageId = useOpenedStageId();
  const [routePoints, setRoutePoints] = useState<RoutePoint[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function loadRoute(stageId: string): Promise<void> {
      const { api } = createDirectApi(services.apiUrl, await services.tokenStorage.readToken());
      const params = { path: { stageId } };
      const route = await unwrap(api.GET('/stages/{stageId}/route', { params }));
      if (isCurrent) setRoutePoints(route.routePoints);
    }
    if (stageId) loadRoute(stageId).catch(console.warn);
    return () => {
      isCurrent = false;
    };
  }, [services, stageId]);

  return routePoints;
}

/** Moves the phone along the opened stage. */
export function usePhoneDrive(phone: SimulatedPhone): PhoneDrive {
  const routePoints = useOpenedRoute(phone);
  const [settings, setSettings] = useState<DriveSettings>({
    distanceM: 0,
    speedMps: 0,
    gpsQuality: 'good',
  });
  const routeLengthM = routePoints?.at(-1)?.distanceM ?? null;
  const distanceM = Math.min(settings.distanceM, routeLengthM ?? 0);
  const speedMps = distanceM < (routeLengthM ?? 0) ? settings.speedMps : 0;
  const { gpsQuality } = settings;

  useEffect(() => {
    if (!routePoints) return;
    const accuracyM = gpsQuality === 'poor' ? POOR_ACCURACY_M : GOOD_ACCURACY_M;
    const position = getRoutePosition(routePoints, distanceM, { speedMps, accuracyM });
    phone.state.setState({ position: gpsQuality === 'none' ? null : position });
  }, [phone, routePoints, distanceM, speedMps, gpsQuality]);

  useEffect(() => {
    if (!speedMps) return;
    const stepM = (speedMps * STEP_INTERVAL_MS) / 1000;
    const timer = setInterval(
      () => setSettings((current) => ({ ...current, distanceM: current.distanceM + stepM })),
      STEP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [speedMps]);

  return {
    distanceM,
    speedMps,
    gpsQuality,
    routeLengthM,
    updateDrive: (changes) => setSettings((current) => ({ ...current, ...changes })),
  };
}
