import { createStore, type StoreApi } from 'zustand/vanilla';

import { SvgRouteMap } from '../../src/features/map/SvgRouteMap';
import type { AlertMessage, DeviceServices } from '../../src/services/device';
import {
  createFakeNotifier,
  createRecordingAlertPlayer,
  type FakeNotifier,
  type RecordingAlertPlayer,
} from '../standIns/alerts';
import { createSimulatedLocation } from '../standIns/location';
import { createSimulatedNetwork } from '../standIns/network';
import { createPermissionService, setPermissions } from '../standIns/permissions';
import type { PhoneStateStore, SimulatedPermissions } from '../standIns/phoneState';
import { BrowserDatePicker } from './BrowserDatePicker';
import { filePicker } from './filePicker';
import { simulateSafeArea } from './safeArea';
import { simulateScreenLock } from './screenLock';
import { SimulatedCameraView } from './SimulatedCameraView';
import { createBrowserSocket } from './socket';
import { playBrowserSound } from './sounds';
import { createPersistedPhoneState, photoStorage, tokenStorage } from './storage';

const FIX_INTERVAL_MS = 1000;

export type PhoneOutput = {
  kind: 'sound' | 'notification' | 'share' | 'systemSettings';
  text: string;
  message?: AlertMessage;
};

type PhoneActivity = {
  isLocked: boolean;
  outputs: PhoneOutput[];
};

export type SimulatedPhone = {
  services: DeviceServices & { alertPlayer: RecordingAlertPlayer; notifier: FakeNotifier };
  state: PhoneStateStore;
  activity: StoreApi<PhoneActivity>;
  setLocked: (isLocked: boolean) => void;
  /** Changes permissions as the user does: in the system settings, then back in the app. */
  changePermissions: (changes: Partial<SimulatedPermissions>) => void;
};

declare global {
  interface Window {
    /** The handle through which the panel and Playwright control the stand-ins. */
    simulatedPhone?: SimulatedPhone;
  }
}

export function createSimulatedPhone(apiUrl: string): SimulatedPhone {
  const state = createPersistedPhoneState();
  const activity = createStore<PhoneActivity>(() => ({
    isLocked: false,
    outputs: [],
  }));
  const location = createSimulatedLocation(state);
  const setScreenLock = simulateScreenLock();
  simulateSafeArea();

  // A moving phone emits a fix with each change of position, so only one at rest needs a timer.
  setInterval(() => {
    if (!state.getState().position?.speedMps) location.emitCurrentFix();
  }, FIX_INTERVAL_MS);

  function recordOutput(output: PhoneOutput): void {
    activity.setState(({ outputs }) => ({ outputs: [...outputs, output] }));
  }

  function setLocked(isLocked: boolean): void {
    activity.setState({ isLocked });
    setScreenLock(isLocked);
  }

  const services: SimulatedPhone['services'] = {
    apiUrl,
    ...createSimulatedNetwork(state, {
      fetch: (request, init) => fetch(request, init),
      createSocket: createBrowserSocket,
    }),
    location,
    camera: { ...createPermissionService(state, 'camera'), View: SimulatedCameraView },
    photoStorage,
    filePicker,
    tokenStorage,
    alertPlayer: createRecordingAlertPlayer((kind) => {
      recordOutput({ kind: 'sound', text: kind });
      playBrowserSound(kind);
    }),
    notifier: createFakeNotifier(state, (message) =>
      recordOutput({ kind: 'notification', text: message.title, message }),
    ),
    MapView: SvgRouteMap,
    DatePicker: BrowserDatePicker,
    shareText: async (text) => recordOutput({ kind: 'share', text }),
    openSystemSettings: async () => recordOutput({ kind: 'systemSettings', text: 'opened' }),
  };

  return {
    services,
    state,
    activity,
    setLocked,
    changePermissions(changes) {
      setLocked(true);
      setPermissions(state, changes);
      setLocked(false);
    },
  };
}
