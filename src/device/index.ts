import { Linking, Share } from 'react-native';

import type { DeviceServices } from '../services/device';
import { createAlertPlayer } from './alertPlayer';
import { readBuildSettings } from './buildSettings';
import { camera } from './camera';
import { DatePicker } from './datePicker';
import { filePicker } from './filePicker';
import { createLocationService } from './location';
import { createMapView } from './map/createMapView';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { photoStorage } from './photoStorage';
import { createSocket } from './socket';
import { tokenStorage } from './tokenStorage';

/** Call once per process: the services own the location task and the notification handler. */
export function createDeviceServices(): DeviceServices {
  const { apiUrl, hasMapKey } = readBuildSettings();
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    createSocket,
    network: createNetworkMonitor(apiUrl),
    location: createLocationService(),
    camera,
    photoStorage,
    filePicker,
    tokenStorage,
    alertPlayer: createAlertPlayer(),
    notifier: createNotifier(),
    MapView: createMapView({ hasMapKey }),
    DatePicker,
    async shareText(text) {
      await Share.share({ message: text });
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
