import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { writeLaunchState } from '../../dev/launchState';
import type { LiveMessage, Role } from '../../src/services/api/types';
import type { PreferenceValues } from '../../src/services/preferences';
import { type ServerData, setEventRoutes } from './eventRoutes';
import { buildEvent, buildStage, buildUser } from './factories';
import { advanceClock, installFakeClock } from './fakeClock';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './fakeDevice';

// expo-crypto's native module is absent under Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

type AppOptions = FakeDeviceOptions &
  Partial<ServerData> & {
    /** `event` is the event's first tab, and `stageMap` shows the first stage. */
    startScreen?: 'signIn' | 'events' | 'event' | 'stageMap';
    /** The user's role in the default event. */
    role?: Role;
    preferences?: Partial<PreferenceValues>;
    /** Runs before the app starts, for example to replace a route. */
    beforeLaunch?: (device: FakeDevice) => unknown;
  };

/** Advances the fake clock and lets the app finish the work that becomes due. */
export function advanceTime(durationMs = 0) {
  return act(() => advanceClock(durationMs));
}

async function launchApp(device: FakeDevice) {
  render(<App services={device} />);
  await advanceTime();
  await advanceTime();
}

/** Renders the real app with fake timers, an empty storage, a fake phone and a fake server. */
export async function renderApp(options: AppOptions = {}) {
  const {
    startScreen = 'event',
    role = 'CC',
    user = buildUser(),
    stages = [buildStage()],
    events = [buildEvent({ role, stageCount: stages.length })],
    incidents = [],
    clearance = { requests: [], overrides: [] },
    preferences,
    beforeLaunch,
    ...deviceOptions
  } = options;
  installFakeClock();
  const data = { user, events, stages, incidents: [...incidents], clearance };
  const device = createFakeDevice({
    onSocketCreate: (socket) => setTimeout(socket.emitReady),
    ...deviceOptions,
  });
  setEventRoutes(device.server, data);

  await AsyncStorage.clear();
  await writeLaunchState(AsyncStorage, device.tokenStorage, {
    session: startScreen === 'signIn' ? undefined : { token: 'session-token', user },
    event: startScreen === 'event' || startScreen === 'stageMap' ? events[0] : undefined,
    stageId: startScreen === 'stageMap' ? stages[0]?.id : undefined,
    stages,
    preferences: { hasSeenHints: true, ...preferences },
  });
  await beforeLaunch?.(device);
  await launchApp(device);

  return {
    device,
    data,
    /** Sends a live message to the app. It does not change `data`. */
    async emitMessage(message: LiveMessage) {
      act(() => device.getOpenSocket().emitMessage(message));
      await advanceTime();
    },
    /** Ends the app and starts it again on the same storage and phone. */
    async restartApp() {
      screen.unmount();
      await launchApp(device);
    },
  };
}
