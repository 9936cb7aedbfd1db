import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { type AppServices, createAppServices } from '../services/appServices';
import type { DeviceServices } from '../services/device';

/** Runs the app's services while mounted. Returns null until their stored state is restored. */
export function useAppServices(device: DeviceServices): AppServices | null {
  const [restoredServices, setRestoredServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const services = createAppServices(device, AsyncStorage);
    let isMounted = true;
    void services.restore().then(() => {
      if (isMounted) setRestoredServices(services);
    });
    return () => {
      isMounted = false;
      services.dispose();
    };
  }, [device]);

  return restoredServices;
}
